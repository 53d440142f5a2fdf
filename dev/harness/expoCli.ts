import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';

import { DEV_DIRECTORY } from './paths';
import { readSetting } from './settings';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * Expo contacts no server by default. Expo Go on an iPhone needs `EXPO_OFFLINE=0`, because it checks
 * the manifest's `username`, which Expo omits offline.
 */
export function buildExpoEnvironment(overrides: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return {
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...process.env,
    EXPO_OFFLINE: readSetting('EXPO_OFFLINE') ?? '1',
    ...overrides,
  };
}

/** Runs Expo's command line in the dev project. */
export function spawnExpo(
  cliArguments: string[],
  stdio: StdioOptions,
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: DEV_DIRECTORY,
    env: buildExpoEnvironment(environment),
    stdio,
  });
}
