import { createScratchDatabase } from '../../../dev/harness/postgres';
import { runMaintenance } from '../../src/services/maintenance/maintenanceService';
import { it as baseIt } from './fixtures';

/** Maintenance changes every business, so each file that runs it has its own database. */
export const it = baseIt.extend({
  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from the pattern.
    async ({}, use) => {
      const scratchDatabase = await createScratchDatabase();
      await use(scratchDatabase.url);
      await scratchDatabase.drop();
    },
    { scope: 'file' },
  ],
});

export function runMaintenanceAt({ database }, instant) {
  return runMaintenance({ database, now: new Date(instant) }, (error) => {
    throw error;
  });
}
