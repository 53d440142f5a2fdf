import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { writeOwnerOnlyFile } from '../directory/ownerOnlyFile';
import type { DirectoryOptions } from '../directory/paths';
import { ConnectorError } from '../errors';
import type { Host } from '../Host';

const CONNECTION_FILE_NAME = '.connection.json';

export const connectionSchema = z.object({
  apiUrl: z
    .url({
      protocol: /^https?$/,
      error: 'Enter the whole address, such as https://shiftlark.example.com',
    })
    .transform((url) => url.replace(/\/+$/, '')),
  connectorKey: z
    .string('Paste the connector key of your business')
    .trim()
    .regex(/^[ -~]+$/),
});
export type Connection = z.infer<typeof connectionSchema>;

export interface ApiSettings extends Connection {
  /** What an error message calls each setting. */
  labels: Record<keyof Connection, string>;
}

/** Neither the directory nor the environment has a usable address and key. */
export class MissingConnectionError extends ConnectorError {}

const VARIABLE_NAMES = { apiUrl: 'SHIFTLARK_API_URL', connectorKey: 'SHIFTLARK_CONNECTOR_KEY' };

function getConnectionPath(host: Host, { directory }: DirectoryOptions): string {
  return resolve(host.workingDirectory, directory, CONNECTION_FILE_NAME);
}

function readEnvironmentSettings({ environment }: Host): ApiSettings {
  const { data, error } = connectionSchema.safeParse({
    apiUrl: environment[VARIABLE_NAMES.apiUrl],
    connectorKey: environment[VARIABLE_NAMES.connectorKey],
  });
  if (data) return { ...data, labels: VARIABLE_NAMES };

  const { apiUrl, connectorKey } = z.flattenError(error).fieldErrors;
  const lines = [
    apiUrl &&
      `Set ${VARIABLE_NAMES.apiUrl} to the address of your Shiftlark server, such as https://shiftlark.example.com.`,
    connectorKey && `Set ${VARIABLE_NAMES.connectorKey} to the connector key of your business.`,
    'Or run office, which asks for the address and the key.',
  ];
  throw new MissingConnectionError(lines.filter(Boolean).join('\n'));
}

/** For a `connection` that was entered in Office. */
export function toApiSettings(connection: Connection): ApiSettings {
  const labels = {
    apiUrl: 'the address that you entered',
    connectorKey: 'the key that you entered',
  };
  return { ...connection, labels };
}

/** The directory's saved connection overrides the environment, which Office cannot change. */
export async function readApiSettings(host: Host, options: DirectoryOptions): Promise<ApiSettings> {
  const path = getConnectionPath(host, options);
  if (!existsSync(path)) return readEnvironmentSettings(host);

  const text = await readFile(path, 'utf8');
  // The parser's error is dropped, because it can quote the key.
  const [, connection] = attempt(() => connectionSchema.parse(JSON.parse(text)));
  if (connection) return toApiSettings(connection);
  throw new MissingConnectionError(`${path} is damaged. Run office, and enter the key again.`);
}

export function saveConnection(
  host: Host,
  options: DirectoryOptions,
  connection: Connection,
): Promise<void> {
  return writeOwnerOnlyFile(getConnectionPath(host, options), JSON.stringify(connection));
}
