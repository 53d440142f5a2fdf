import { toBusinessDate } from '@shiftlark/domain/businessDate';
import {
  type Business,
  businessSchema,
  type BusinessUpdate,
} from '@shiftlark/domain/schemas/business';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { ApiClient } from './api/ApiClient';
import { readApiSettings } from './api/apiSettings';
import { type Configuration, readConfiguration } from './configuration';
import { lockDirectory } from './directory/lock';
import { createDirectories, type DirectoryOptions, type Paths } from './directory/paths';
import type { Host } from './Host';

/** One pass of a command over a locked directory. */
export interface Session {
  host: Host;
  paths: Paths;
  configuration: Configuration;
  api: ApiClient;
  business: Business;
}

export function getToday({ host, business }: Session): string {
  return toBusinessDate(host.getCurrentTime(), business.timezone);
}

export async function applyBusinessSettings(
  api: ApiClient,
  settings: BusinessUpdate,
  isDryRun = false,
): Promise<Business> {
  const storedBusiness = await api.sendRequest('GET', '/connector/business', businessSchema);
  const business = { ...storedBusiness, ...settings };
  if (isDryRun || isEqual(business, storedBusiness)) return business;
  return api.sendRequest('PATCH', '/connector/business', businessSchema, settings);
}

/** Runs `task` once the directory is locked and the server has accepted the connector key. */
export async function runInSession<Result>(
  host: Host,
  options: DirectoryOptions & { dryRun?: boolean },
  task: (session: Session) => Promise<Result>,
): Promise<Result> {
  const api = new ApiClient(await readApiSettings(host, options));
  const paths = await createDirectories(host, options);
  const releaseLock = await lockDirectory(host, paths.root);
  try {
    const configuration = await readConfiguration(paths.configurationFile);
    const isDryRun = options.dryRun ?? false;
    const business = await applyBusinessSettings(api, configuration.business, isDryRun);
    return await task({ host, paths, configuration, api, business });
  } finally {
    await releaseLock();
  }
}

/** Takes no lock, so the caller must not write to the directory. */
export async function openUnlockedSession(host: Host, options: DirectoryOptions): Promise<Session> {
  const api = new ApiClient(await readApiSettings(host, options));
  const paths = await createDirectories(host, options);
  const configuration = await readConfiguration(paths.configurationFile);
  const business = await applyBusinessSettings(api, configuration.business, true);
  return { host, paths, configuration, api, business };
}
