import { existsSync } from 'node:fs';

import { businessUpdateSchema } from '@shiftlark/domain/schemas/business';
import { z } from 'zod';

import {
  type ColumnLayout,
  columnLayoutSchema,
  encodingSchema,
} from './columnLayouts/ColumnLayout';
import { normalizeHeader } from './columnLayouts/matchColumns';
import { readSettingsFile } from './directory/settingsFile';
import { writeJsonFile } from './directory/stateFile';
import { ConnectorError } from './errors';
import { getColumnNames } from './inbox/FileFormat';
import { FILE_KINDS, FILE_NAME_RULE, findFileKind } from './inbox/fileKinds';
import { payScheduleSchema } from './payDay/payPeriod';
import { layoutSettingsSchema } from './payroll/layoutSettings';
import { dateOrderSchema } from './values/dates';

function isColumnHeader(text: string, kinds = FILE_KINDS): boolean {
  return kinds
    .flatMap((kind) => Object.values(getColumnNames(kind)))
    .some(({ header }) => normalizeHeader(header) === normalizeHeader(text));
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

const layoutsSchema = z
  .record(z.string().toLowerCase(), columnLayoutSchema)
  .superRefine((layouts, context) => {
    for (const [name, { columns = {} }] of Object.entries(layouts)) {
      const kind = findFileKind(name);
      if (!kind) {
        context.addIssue({ code: 'custom', path: [name], message: FILE_NAME_RULE });
        continue;
      }
      for (const header of Object.keys(columns).filter((key) => !isColumnHeader(key, [kind]))) {
        const message = `"${header}" is not one of Shiftlark's ${kind.prefix} columns. Put Shiftlark's name first, then yours`;
        context.addIssue({ code: 'custom', path: [name, 'columns'], message });
      }
    }
  });

const configurationSchema = z.strictObject({
  encoding: encodingSchema.default('utf-8'),
  dateOrder: dateOrderSchema.optional(),
  columnMap: columnMapSchema.prefault({}),
  layouts: layoutsSchema.default({}),
  payPeriod: payScheduleSchema.optional(),
  payroll: layoutSettingsSchema.prefault({}),
  business: businessUpdateSchema.default({}),
});
export type Configuration = z.output<typeof configurationSchema>;

export const INITIAL_CONFIGURATION: z.input<typeof configurationSchema> = {
  encoding: 'utf-8',
  layouts: {},
  business: {},
};

async function readConfigurationJson(path: string): Promise<unknown> {
  return existsSync(path) ? readSettingsFile(path) : {};
}

export function parseConfiguration(json: unknown): Configuration {
  const result = configurationSchema.safeParse(json);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => [...issue.path, issue.message].join(': '));
  throw new ConnectorError(['connector.json needs fixing.', ...lines].join('\n  '));
}

/** Reads connector.json. Without the file, every setting has its default. */
export async function readConfiguration(path: string): Promise<Configuration> {
  return parseConfiguration(await readConfigurationJson(path));
}

const storedJsonSchema = z.looseObject({ layouts: z.looseObject({}).optional() });

/** Replaces `sections` of connector.json, and keeps every other setting as it is written. */
export async function updateConfiguration(
  path: string,
  sections: Partial<Record<keyof Configuration, unknown>>,
): Promise<void> {
  const json = { ...storedJsonSchema.parse(await readConfigurationJson(path)), ...sections };
  parseConfiguration(json);
  await writeJsonFile(path, json);
}

/** Adds or replaces the layout `name` in connector.json. */
export async function saveLayout(path: string, name: string, layout: ColumnLayout): Promise<void> {
  const { layouts } = storedJsonSchema.parse(await readConfigurationJson(path));
  await updateConfiguration(path, { layouts: { ...layouts, [name]: layout } });
}
