import { newBusinessSchema } from '@shiftlark/domain/schemas/business';
import { Command } from 'commander';

import { exitWithFailure } from './commandFailure';
import { createDatabasePool, type DatabasePool } from './data/database';
import { migrateDatabase } from './data/migrate';
import { createBusiness, rotateConnectorKey } from './services/accounts/businessService';
import { revokeAllAccess } from './services/accounts/revocationService';
import { databaseSettingsSchema } from './settings';

/** Migrates the database, runs `task` on it and prints the result as JSON. */
async function runDatabaseTask(task: (database: DatabasePool) => Promise<object>): Promise<void> {
  const database = createDatabasePool(databaseSettingsSchema.parse(process.env).DATABASE_URL);
  await migrateDatabase(database);
  console.log(JSON.stringify(await task(database)));
  await database.$client.end();
}

const program = new Command('admin').description('Manages the businesses in DATABASE_URL');

program
  .command('create-business')
  .description('Creates a business and prints its connector key, which is shown only once')
  .requiredOption('--name <name>', 'name that employees see')
  .requiredOption('--code <code>', '6 to 10 letters and digits that employees type at sign-in')
  .requiredOption('--timezone <zone>', 'IANA time zone, such as Australia/Sydney')
  .action((options: unknown) => {
    const newBusiness = newBusinessSchema.parse(options);
    return runDatabaseTask((database) => createBusiness(database, newBusiness));
  });

program
  .command('rotate-connector-key')
  .description("Revokes a business's connector key and prints a new one")
  .requiredOption('--code <code>', 'business code')
  .action((options: unknown) => {
    const { code } = newBusinessSchema.pick({ code: true }).parse(options);
    return runDatabaseTask((database) => rotateConnectorKey(database, code));
  });

program
  .command('revoke-access')
  .description(
    'After a restore: revokes every session, activation code, calendar link and connector key, and prints the new keys',
  )
  .action(() => runDatabaseTask(revokeAllAccess));

await program.parseAsync().catch(exitWithFailure);
