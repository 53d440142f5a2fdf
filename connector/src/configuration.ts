import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { businessUpdateSchema } from '@shiftlark/domain/schemas/business';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import { ConnectorError } from './errors';
import { FILE_KINDS } from './inbox/fileKinds';
import { normalizeHeader } from './table/headerRow';
import { DATE_ORDERS } from './values/dates';

function isEncodingLabel(label: string): boolean {
  const [error] = attempt(() => new TextDecoder(label));
  return error === null;
}

function isColumnHeader(text: string): boolean {
  return FILE_KINDS.flatMap((kind) => Object.values(kind.columns)).some(
    ({ header }) => normalizeHeader(header) === normalizeHeader(text),
  );
}

/** Maps source headers to column headers. A pair may be written in either order. */
const columnMapSchema = z.record(z.string(), z.string()).transform((pairs, context) => {
  const columnMap = new Map<string, string>();
  for (const [key, value] of Object.entries(pairs)) {
    const [desktopHeader, header] = isColumnHeader(value) ? [key, value] : [value, key];
    if (!isColumnHeader(header)) {
      const message = `"${value}" is not one of Shiftlark's columns`;
      context.addIssue({ code: 'custom', path: [key], message });
    }
    columnMap.set(normalizeHeader(desktopHeader), normalizeHeader(header));
  }
  return columnMap;
});

const configurationSchema = z.strictObject({
  encoding: z
    .string()
    .refine(isEncodingLabel, 'must be an encoding such as utf-8, windows-1252 or utf-16le')
    .default('utf-8'),
  dateOrder: z.string().toUpperCase().pipe(z.enum(DATE_ORDERS, 'must be DMY or MDY')).optional(),
  columnMap: columnMapSchema.prefault({}),
  business: businessUpdateSchema.default({}),
});
export type Configuration = z.output<typeof configurationSchema>;

export const INITIAL_CONFIGURATION: z.input<typeof configurationSchema> = {
  encoding: 'utf-8',
  columnMap: {},
  business: {},
};

/** Reads connector.json. Without the file, every setting has its default. */
export async function readConfiguration(path: string): Promise<Configuration> {
  // TextDecoder drops the byte order mark that Notepad can write.
  const text = existsSync(path) ? new TextDecoder().decode(await readFile(path)) : '{}';
  const [syntaxError, json] = attempt<unknown, SyntaxError>(() => JSON.parse(text));
  if (syntaxError) {
    throw new ConnectorError(
      `connector.json cannot be read. Check its commas and quotation marks (${syntaxError.message}).`,
    );
  }

  const result = configurationSchema.safeParse(json);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => [...issue.path, issue.message].join(': '));
  throw new ConnectorError(['connector.json needs fixing.', ...lines].join('\n  '));
}
