import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { attempt } from 'es-toolkit/util/attempt';
import type { z } from 'zod';

import { ConnectorError } from '../errors';
import { writeFileAtomically } from './atomicFiles';

/** Reads a JSON array that the connector wrote. A missing file is an empty array. */
export async function readStateFile<Item>(
  path: string,
  itemSchema: z.ZodType<Item>,
): Promise<Item[]> {
  if (!existsSync(path)) return [];
  const text = await readFile(path, 'utf8');
  const [, items] = attempt(() => itemSchema.array().parse(JSON.parse(text)));
  if (!items)
    throw new ConnectorError(`${path} is damaged. Restore it from a backup, or delete it.`);
  return items;
}

/** Replaces the file at `path` atomically. */
export function writeJsonFile(path: string, value: unknown): Promise<void> {
  return writeFileAtomically(path, `${JSON.stringify(value, null, 2)}\n`);
}
