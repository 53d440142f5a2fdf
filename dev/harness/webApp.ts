import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { spawnExpo } from './expoCli';
import { DEV_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

async function exportWebApp(): Promise<void> {
  const expoProcess = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    ['ignore', 'ignore', 'inherit'],
  );
  await once(expoProcess, 'exit');
  if (expoProcess.exitCode !== 0)
    throw new Error(`expo export exited with code ${expoProcess.exitCode}`);
}

/**
 * Builds the dev entry for the browser, serves it until this process ends, and returns its URL.
 * `REUSE_WEB_BUILD=1` serves the last build.
 */
export async function startWebApp(): Promise<string> {
  if (process.env.REUSE_WEB_BUILD !== '1') await exportWebApp();
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server.unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  return `http://127.0.0.1:${port}`;
}
