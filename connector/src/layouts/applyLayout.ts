import type { TextCell } from '../table/Diagnostics';
import type { Sheet } from '../table/readSheet';
import type { TextRow, TextTable } from '../table/TextTable';
import { type ColumnMatch, isAmbiguousMatch } from './matchColumns';

function createCellReader(match: ColumnMatch, headers: string[]): (texts: string[]) => TextCell {
  const { constant = '', separator = ' ', values = {} } = match.rule;
  if (match.indexes.length === 0) return () => ({ header: match.header, text: constant });

  const header = match.indexes.map((index) => headers[index]).join(' + ');
  const replacements = new Map(
    Object.entries(values).map(([text, replacement]) => [text.toLowerCase(), replacement]),
  );
  return (texts) => {
    const text = match.indexes
      .map((index) => texts[index])
      .filter(Boolean)
      .join(separator);
    return { header, text: replacements.get(text.toLowerCase()) ?? text };
  };
}

/** Gives each row a cell for each column that has a source or a constant. */
export function applyLayout({ headers, rows }: Sheet, matches: ColumnMatch[]): TextTable {
  const presentMatches = matches
    .filter((match) => !isAmbiguousMatch(match))
    .filter(({ indexes, rule }) => indexes.length > 0 || rule.constant !== undefined);
  const readers = presentMatches.map((match) => ({
    key: match.key,
    readCell: createCellReader(match, headers),
  }));
  return {
    headers,
    indexesByKey: new Map(presentMatches.map(({ key, indexes }) => [key, indexes])),
    rows: rows.map(({ rowNumber, texts }) => {
      const cells: TextRow['cells'] = {};
      for (const { key, readCell } of readers) cells[key] = readCell(texts);
      return { rowNumber, texts, cells };
    }),
  };
}
