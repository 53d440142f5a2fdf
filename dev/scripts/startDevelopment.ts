import { once } from 'node:events';

import { buildApp } from '@shiftlark/backend/app';
import { createDatabasePool } from '@shiftlark/backend/data/database';
import { migrateDatabase } from '@shiftlark/backend/data/migrate';

import { spawnExpo } from '../harness/expoCli';
import { createDatabaseIfMissing, getDatabaseUrl } from '../harness/postgres';
import { readSetting } from '../harness/settings';
import { exitOnSetupError, SetupError } from '../harness/setupError';
import { startTestApi, TEST_JWT_SECRET } from '../harness/testApi';
import { seedDatabase } from '../seed/seedDatabase';
import { DEV_BUSINESS_CODE, DEV_CONNECTOR_KEY, DEV_PASSWORD, TEST_LOGINS } from '../testLogins';

async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const seedApi = await startTestApi(databaseUrl);
  await migrateDatabase(seedApi.database);
  await seedDatabase(seedApi, new Date());
  await seedApi.stop();
}

/** Listens on every interface unless `HOST` is set, so that a phone on the same network reaches it. */
async function startApi(databaseUrl: string, port: string): Promise<void> {
  const app = await buildApp({
    database: createDatabasePool(databaseUrl),
    jwtSecret: TEST_JWT_SECRET,
    getCurrentTime: () => new Date(),
    logger: { level: 'warn' },
    isMaintenanceEnabled: true,
  });
  await app
    .listen({ host: readSetting('HOST') ?? '0.0.0.0', port: Number(port) })
    .catch((error: Error) => {
      throw new SetupError(
        `The API cannot start: ${error.message}\nPut a free port in .env:\n  PORT=3001`,
      );
    });
}

function printInstructions(apiPort: string, expoPort: string): void {
  const loginLines = TEST_LOGINS.map(
    ({ label, name, username }) => `  ${label.padEnd(15)}${username}  ${name}`,
  );
  console.log(`
  Browser        http://localhost:${expoPort}
  Phone          scan the QR code below with Expo Go (for an iPhone, see the README first)
  API            http://localhost:${apiPort}
  Connector key  ${DEV_CONNECTOR_KEY}

  Business code  ${DEV_BUSINESS_CODE}
  Password       ${DEV_PASSWORD}
${loginLines.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const apiPort = readSetting('PORT') ?? '3000';
  const expoPort = readSetting('EXPO_PORT') ?? '8081';

  console.log('Preparing the development database…');
  await prepareDatabase(databaseUrl);
  await startApi(databaseUrl, apiPort);
  printInstructions(apiPort, expoPort);

  // Expo inherits the terminal and receives Ctrl-C. This process, with the API, exits when Expo does.
  const expoProcess = spawnExpo(['start', '--port', expoPort], 'inherit', {
    EXPO_PUBLIC_DEV_API_PORT: apiPort,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => expoProcess.kill(signal));
  await once(expoProcess, 'exit');
  process.exit(expoProcess.exitCode);
}

await startDevelopment().catch(exitOnSetupError);
