import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { dateOrderSchema } from '../values/dates';

function isEncodingLabel(label: string): boolean {
  const [error] = attempt(() => new TextDecoder(label));
  return error === null;
}

export const encodingSchema = z
  .string()
  .refine(isEncodingLabel, 'must be an encoding such as utf-8, windows-1252 or utf-16le');

const headersSchema = z.union([z.string(), z.array(z.string()).min(1)]);

const fullRuleSchema = z.strictObject({
  /** The source headers, whose cells are joined. By default the column is matched by its name. */
  from: headersSchema.optional(),
  separator: z.string().optional(),
  /** Replacements for whole cells, which are compared in any letter case. */
  values: z.record(z.string(), z.string()).optional(),
  /** The text of every row, in a file that lacks the column. */
  constant: z.union([z.string(), z.number().transform(String)]).optional(),
});
export type ColumnRule = z.infer<typeof fullRuleSchema>;

const columnRuleSchema = z.union(
  [headersSchema.transform((from): ColumnRule => ({ from })), fullRuleSchema],
  'must be a column name, a list of them, or an object with from, separator, values or constant',
);

export const columnLayoutSchema = z.strictObject({
  encoding: encodingSchema.optional(),
  dateOrder: dateOrderSchema.optional(),
  /** By Shiftlark's header. */
  columns: z.record(z.string(), columnRuleSchema).optional(),
  /** Source headers that are not matched by name. */
  ignore: z.array(z.string()).optional(),
});

/** How the columns of one kind of file map to Shiftlark's. */
export type ColumnLayout = z.infer<typeof columnLayoutSchema>;

/** The part of connector.json that determines how files are read. */
export interface ColumnSettings extends Pick<ColumnLayout, 'dateOrder'> {
  encoding: string;
  /** From source header to Shiftlark's, both normalized. It applies to every kind of file. */
  columnMap: Map<string, string>;
  /** By the start of a file's name, such as `roster` or `roster-quay`. */
  layouts: Record<string, ColumnLayout>;
}

/** Returns the layout with the longest name that starts `fileName`, or else the one for `prefix`. */
export function selectLayout(
  { layouts }: ColumnSettings,
  prefix: string,
  fileName: string,
): ColumnLayout {
  const [layoutName = prefix] = Object.keys(layouts)
    .filter((name) => name.startsWith(prefix) && fileName.toLowerCase().startsWith(name))
    .sort((left, right) => right.length - left.length);
  return layouts[layoutName] ?? {};
}
