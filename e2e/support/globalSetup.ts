import { getLaunchOptions } from '../../dev/harness/chromium';
import { createScratchDatabase } from '../../dev/harness/postgres';
import { createSeededDatabase } from '../../dev/harness/scenes';
import { exitOnSetupError } from '../../dev/harness/setupError';
import { startWebApp } from '../../dev/harness/webApp';

async function startEnvironment() {
  process.env.CHROMIUM_PATH = getLaunchOptions().executablePath;
  const webAppUrl = await startWebApp();
  const scratchDatabase = await createScratchDatabase();
  const seededDatabase = await createSeededDatabase();
  // Workers inherit the environment.
  process.env.E2E_WEB_APP_URL = webAppUrl;
  process.env.E2E_DATABASE_URL = scratchDatabase.url;
  process.env.E2E_SEEDED_DATABASE_URL = seededDatabase.url;

  return () => Promise.all([scratchDatabase.drop(), seededDatabase.drop()]);
}

export default function runGlobalSetup() {
  return startEnvironment().catch(exitOnSetupError);
}
