import { zip } from 'es-toolkit/array/zip';
import { findKey } from 'es-toolkit/object/findKey';

import { type ColumnLayout, encodingSchema, selectLayout } from '../../columnLayouts/ColumnLayout';
import {
  reassignColumns,
  setValueReplacements,
  type ValueReplacement,
} from '../../columnLayouts/editLayout';
import { type Configuration, saveLayout } from '../../configuration';
import { getColumnNames } from '../../inbox/FileFormat';
import { findSheet } from '../../inbox/fileRecognition';
import type { FileSource } from '../../inbox/FileSource';
import { listSourceColumns, type SourceColumn } from '../../inbox/uploads';
import type { Session } from '../../session';
import { dateOrderSchema } from '../../values/dates';

export interface ColumnsForm {
  /** Empty for a file that is not text in the layout's encoding. */
  columns: (SourceColumn & { fieldName: string })[];
  /** Shiftlark's headers for this kind of file. */
  targetHeaders: string[];
  layout: ColumnLayout;
}

export function getColumnsForm(source: FileSource, configuration: Configuration): ColumnsForm {
  const columns = findSheet(source, configuration) ? listSourceColumns(source, configuration) : [];
  return {
    columns: columns.map((column, index) => ({ ...column, fieldName: `column-${index}` })),
    targetHeaders: Object.values(getColumnNames(source.kind)).map(({ header }) => header),
    layout: selectLayout(configuration, source.kind.prefix, source.name),
  };
}

/** Each row of the form repeats the three field names. A row without a column is omitted. */
function readReplacements(fields: URLSearchParams): ValueReplacement[] {
  const readTexts = (name: string): string[] => fields.getAll(name).map((text) => text.trim());
  return zip(readTexts('replacedHeader'), readTexts('replacedText'), readTexts('replacementValue'))
    .map(([header, text, value]) => ({ header, text, value }))
    .filter(({ header }) => header);
}

/** Saves the choices in the layout that reads `source`, so that they apply to the inbox too. */
export async function saveColumnsForm(
  { configuration, paths }: Session,
  source: FileSource,
  fields: URLSearchParams,
): Promise<void> {
  const { columns, layout } = getColumnsForm(source, configuration);
  const choices = columns.map((column) => ({
    ...column,
    chosenHeader: fields.get(column.fieldName) ?? column.matchedHeaders[0] ?? '',
  }));
  const layoutName = findKey(configuration.layouts, (candidate) => candidate === layout);
  await saveLayout(paths.configurationFile, layoutName ?? source.kind.prefix, {
    ...setValueReplacements(reassignColumns(layout, choices), readReplacements(fields), choices),
    encoding: encodingSchema.safeParse(fields.get('encoding')).data,
    dateOrder: dateOrderSchema.safeParse(fields.get('dateOrder')).data,
  });
}
