import { compact, difference, union, uniq } from 'es-toolkit/array';

import type { ColumnLayout } from './ColumnLayout';
import { normalizeHeader } from './matchColumns';

export interface ColumnChoice {
  /** The source header. */
  header: string;
  /** Shiftlark's headers for the columns that it supplies under the current layout. */
  matchedHeaders: string[];
  /** Shiftlark's header for the column that it should supply, or '' for none. */
  chosenHeader: string;
}

function isChanged({ matchedHeaders: [matchedHeader = ''], chosenHeader }: ColumnChoice): boolean {
  return chosenHeader !== matchedHeader;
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
    const sources = choices.filter((choice) =>
      isChanged(choice) ? choice.chosenHeader === header : choice.matchedHeaders.includes(header),
    );
    const from = sources.length > 0 ? uniq(sources.map((source) => source.header)) : undefined;
    const key =
      Object.keys(columns).find((name) => normalizeHeader(name) === normalizeHeader(header)) ??
      header;
    columns[key] = { ...columns[key], from };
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
