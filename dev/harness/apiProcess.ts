import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { createDatabasePool, DATABASE_TIMEOUTS } from '@shiftlark/backend/data/database';

import { REPOSITORY_DIRECTORY } from './paths';
import { type RunningApi, TEST_JWT_SECRET } from './testApi';

export interface ApiProcess extends RunningApi {
  childProcess: ChildProcess;
  /** Every line that the process has logged. */
  logLines: string[];
}

/** Starts the production entry point in its own process, on a free loopback port. */
export async function startApiProcess(
  databaseUrl: string,
  environment: NodeJS.ProcessEnv = {},
): Promise<ApiProcess> {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'backend/src/server.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: TEST_JWT_SECRET,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'close');
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', (line) => {
      logLines.push(line);
      const listeningUrl = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    childProcess.once('exit', (exitCode) => reject(new Error(`API exited with code ${exitCode}`)));
  });

  // A benchmark inserts years of history in one statement.
  const database = createDatabasePool(databaseUrl, {
    ...DATABASE_TIMEOUTS,
    statementMs: 0,
    responseMs: 0,
  });
  const stop = async (): Promise<void> => {
    childProcess.kill('SIGTERM');
    await Promise.all([exitEvent, database.$client.end()]);
  };
  return { url, database, stop, childProcess, logLines };
}
