import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { uniq } from 'es-toolkit/array/uniq';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';

import type { ColumnLayout, ColumnRule } from './ColumnLayout';
import { normalizeHeader } from './matchColumns';

export interface ColumnChoice {
  /** The source header. */
  header: string;
  /** Shiftlark's headers for the columns that it supplies under the current layout. */
  matchedHeaders: string[];
  /** Shiftlark's header for the column that it should supply, or '' for none. */
  chosenHeader: string;
}

export interface ValueReplacement {
  /** Shiftlark's header for the column. */
  header: string;
  text: string;
  value: string;
}

function isChanged({ matchedHeaders: [matchedHeader = ''], chosenHeader }: ColumnChoice): boolean {
  return chosenHeader !== matchedHeader;
}

/** Returns the key of `columns` that matches `header` in any spelling, or else `header`. */
function getRuleKey(columns: Record<string, ColumnRule>, header: string): string {
  return (
    Object.keys(columns).find((key) => normalizeHeader(key) === normalizeHeader(header)) ?? header
  );
}

function findSourceHeaders(choices: ColumnChoice[], header: string): string[] | undefined {
  const sources = choices.filter((choice) =>
    isChanged(choice) ? choice.chosenHeader === header : choice.matchedHeaders.includes(header),
  );
  return sources.length > 0 ? uniq(sources.map((source) => source.header)) : undefined;
}

/** Returns `layout` with rules for the changed `choices`. Its other rules are kept. */
export function reassignColumns(layout: ColumnLayout, choices: ColumnChoice[]): ColumnLayout {
  const changes = choices.filter(isChanged);
  const affectedHeaders = changes.flatMap((change) => [
    ...change.matchedHeaders,
    change.chosenHeader,
  ]);

  const columns = { ...layout.columns };
  for (const header of uniq(compact(affectedHeaders))) {
    const key = getRuleKey(columns, header);
    columns[key] = { ...columns[key], from: findSourceHeaders(choices, header) };
  }

  const ignore = union(
    difference(
      layout.ignore ?? [],
      changes.map((change) => change.header),
    ),
    changes.filter((change) => !change.chosenHeader).map((change) => change.header),
  );
  return { ...layout, columns, ignore };
}

export function listValueReplacements({ columns = {} }: ColumnLayout): ValueReplacement[] {
  return Object.entries(columns).flatMap(([header, { values = {} }]) =>
    Object.entries(values).map(([text, value]) => ({ header, text, value })),
  );
}

/** Returns `layout` with exactly `replacements`. A new rule reads its column's sources in `choices`. */
export function setValueReplacements(
  layout: ColumnLayout,
  replacements: ValueReplacement[],
  choices: ColumnChoice[],
): ColumnLayout {
  const columns = mapValues(layout.columns ?? {}, (rule): ColumnRule => omit(rule, ['values']));
  for (const { header, text, value } of replacements) {
    const key = getRuleKey(columns, header);
    const rule = columns[key] ?? { from: findSourceHeaders(choices, header) };
    columns[key] = { ...rule, values: { ...rule.values, [text]: value } };
  }
  return { ...layout, columns };
}
