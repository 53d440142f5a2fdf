import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { noop } from 'es-toolkit/function';

import type { Host } from '../../connector/src/Host';
import { type RunningOffice, startOffice } from '../../connector/src/office/server';

/** Shortens the wait for an inbox file to stop changing. */
const MAX_TEST_SLEEP_MS = 250;

interface Connection {
  apiUrl: string;
  connectorKey: string;
}

export interface TestOffice extends RunningOffice {
  origin: string;
  directory: string;
  host: Host;
  /** Requests `path` as a browser that has opened `url` would. With `body`, it posts a form. */
  fetchPath: (path: string, body?: URLSearchParams | FormData) => Promise<Response>;
}

/** Without `connection`, Office asks for the address and key. The host opens no browser. */
export function createOfficeHost(directory: string, connection?: Connection): Host {
  return {
    environment: {
      SHIFTLARK_API_URL: connection?.apiUrl,
      SHIFTLARK_CONNECTOR_KEY: connection?.connectorKey,
    },
    workingDirectory: directory,
    printResult: noop,
    printStatus: console.error,
    getCurrentTime: () => new Date(),
    sleep: setTimeout,
    openBrowser: () => Promise.resolve(),
  };
}

/** Starts Office in this process on an empty temporary directory. It syncs only when told to. */
export async function startTestOffice(
  getCurrentTime: () => Date,
  connection?: Connection,
): Promise<TestOffice> {
  const directory = await mkdtemp(join(tmpdir(), 'shiftlark-office-'));
  const host: Host = {
    ...createOfficeHost(directory, connection),
    getCurrentTime,
    sleep: (durationMs) => setTimeout(Math.min(durationMs, MAX_TEST_SLEEP_MS)),
  };
  const office = await startOffice(host, { directory });
  const { origin } = new URL(office.url);
  const entryResponse = await fetch(office.url, { redirect: 'manual' });
  const [cookie = ''] = entryResponse.headers.getSetCookie().join().split(';');

  return {
    ...office,
    origin,
    directory,
    host,
    fetchPath: (path, body) =>
      fetch(origin + path, { method: body ? 'POST' : 'GET', body, headers: { cookie, origin } }),
    stop: async () => {
      await office.stop();
      await rm(directory, { recursive: true });
    },
  };
}
