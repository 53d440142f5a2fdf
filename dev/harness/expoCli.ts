import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';

import { DEV_DIRECTORY } from './paths';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in the dev project, without contacting Expo's servers. */
export function spawnExpo(
  cliArguments: string[],
  stdio: StdioOptions,
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: DEV_DIRECTORY,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      ...environment,
    },
    stdio,
  });
}
