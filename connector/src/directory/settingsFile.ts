import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { attempt } from 'es-toolkit/util/attempt';

import { ConnectorError } from '../errors';

/** Reads a JSON file that people edit. */
export async function readSettingsFile(path: string): Promise<unknown> {
  // TextDecoder drops the byte order mark that Notepad can write.
  const text = new TextDecoder().decode(await readFile(path));
  const [syntaxError, json] = attempt<unknown, SyntaxError>(() => JSON.parse(text));
  if (!syntaxError) return json;
  throw new ConnectorError(
    `${basename(path)} cannot be read. Check its commas and quotation marks (${syntaxError.message}).`,
  );
}
