import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { buildApp } from '@shiftlark/backend/app';
import { createDatabasePool } from '@shiftlark/backend/data/database';
import { migrateDatabase } from '@shiftlark/backend/data/migrate';

import { startOffice } from '../../connector/src/office/server';
import { spawnExpo } from '../harness/expoCli';
import { createOfficeHost } from '../harness/office';
import { createDatabaseIfMissing, getDatabaseUrl } from '../harness/postgres';
import { readSetting } from '../harness/settings';
import { exitOnSetupError, SetupError } from '../harness/setupError';
import { startTestApi, TEST_JWT_SECRET } from '../harness/testApi';
import { seedDatabase } from '../seed/seedDatabase';
import { seedOfficeDirectory } from '../seed/seedOfficeDirectory';
import { DEV_BUSINESS_CODE, DEV_CONNECTOR_KEY, DEV_PASSWORD, TEST_LOGINS } from '../testLogins';

const OFFICE_DIRECTORY = fileURLToPath(new URL('../../.dev-office', import.meta.url));
const LOOPBACK_HOST = '127.0.0.1';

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

/** Returns the URL that opens Office on the sample business. */
async function startSampleOffice(apiPort: string): Promise<string> {
  await seedOfficeDirectory(OFFICE_DIRECTORY, new Date());
  const host = createOfficeHost(OFFICE_DIRECTORY, {
    apiUrl: `http://${readSetting('HOST') ?? LOOPBACK_HOST}:${apiPort}`,
    connectorKey: DEV_CONNECTOR_KEY,
  });
  const { url, watchDirectory } = await startOffice(host, { directory: OFFICE_DIRECTORY });
  void watchDirectory();
  return url;
}

function printInstructions(apiPort: string, expoPort: string, officeUrl: string): void {
  const loginLines = TEST_LOGINS.map(
    ({ label, name, username }) => `  ${label.padEnd(15)}${username}  ${name}`,
  );
  console.log(`
  Browser        http://localhost:${expoPort}
  Phone          scan the QR code below with Expo Go (for an iPhone, see the README first)
  API            http://localhost:${apiPort}
  Connector key  ${DEV_CONNECTOR_KEY}
  Office         ${officeUrl}

  Business code  ${DEV_BUSINESS_CODE}
  Password       ${DEV_PASSWORD}
${loginLines.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const apiPort = readSetting('PORT') ?? '3000';
  const expoPort = readSetting('EXPO_PORT') ?? '8081';
  const expoHostType = readSetting('HOST') === LOOPBACK_HOST ? 'localhost' : 'lan';

  console.log('Preparing the development database…');
  await prepareDatabase(databaseUrl);
  await startApi(databaseUrl, apiPort);
  printInstructions(apiPort, expoPort, await startSampleOffice(apiPort));

  // Expo inherits the terminal and receives Ctrl-C. This process, with its servers, exits when Expo does.
  const expoProcess = spawnExpo(['start', '--port', expoPort, '--host', expoHostType], 'inherit', {
    EXPO_PUBLIC_DEV_API_PORT: apiPort,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => expoProcess.kill(signal));
  await once(expoProcess, 'exit');
  process.exit(expoProcess.exitCode);
}

await startDevelopment().catch(exitOnSetupError);
