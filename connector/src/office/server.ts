import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createDirectories, type DirectoryOptions } from '../directory/paths';
import type { Host } from '../Host';
import { buildApp } from './app';
import { createAccess, getEntryUrl, LOOPBACK_ADDRESS } from './guards';
import { Office } from './Office';
import { syncDirectory, watchDirectory } from './syncDirectory';

export interface RunningOffice {
  /** Includes the secret. */
  url: string;
  syncDirectory: () => Promise<void>;
  watchDirectory: () => Promise<never>;
  stop: () => Promise<void>;
}

/** Serves Office on a free loopback port. */
export async function startOffice(host: Host, options: DirectoryOptions): Promise<RunningOffice> {
  const office = new Office(host, await createDirectories(host, options));
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  const access = createAccess((server.address() as AddressInfo).port);
  const handleRequest = getRequestListener(buildApp(office, access).fetch, {
    overrideGlobalObjects: false,
  });
  server.on('request', (request, response) => void handleRequest(request, response));

  return {
    url: getEntryUrl(access),
    syncDirectory: () => syncDirectory(office),
    watchDirectory: () => watchDirectory(office),
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await office.waitUntilIdle();
    },
  };
}
