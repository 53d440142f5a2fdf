import { createScratchDatabase } from '../../../dev/harness/postgres';
import { exitOnSetupError } from '../../../dev/harness/setupError';

export default async function setUpDatabase(project) {
  const scratchDatabase = await createScratchDatabase().catch(exitOnSetupError);
  project.provide('databaseUrl', scratchDatabase.url);
  return scratchDatabase.drop;
}
