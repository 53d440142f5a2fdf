import { existsSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { attempt } from 'es-toolkit/util/attempt';
import type { z } from 'zod';

import { ConnectorError } from '../errors';
import type { Session } from '../session';

export type LedgerScope = Pick<Session, 'paths' | 'business'>;

export function getLedgerPath({ paths, business }: LedgerScope, ...segments: string[]): string {
  return join(paths.ledger, business.id, ...segments);
}

/** Reads a JSON file that the connector wrote. Returns null if `path` does not exist. */
export function readLedgerFile<Content>(
  { paths }: LedgerScope,
  path: string,
  schema: z.ZodType<Content>,
): Content | null {
  if (!existsSync(path)) return null;
  const text = readFileSync(path, 'utf8');
  const [error, content] = attempt(() => schema.parse(JSON.parse(text)));
  if (error) {
    throw new ConnectorError(
      `${relative(paths.root, path)} is damaged. Put back a copy of it, or delete it if Shiftlark's server has not been restored from a backup.`,
    );
  }
  return content;
}
