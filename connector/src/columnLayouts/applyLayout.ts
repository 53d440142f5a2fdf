import type { Sheet } from '../table/readSheet';
import type { TextRow, TextTable } from '../table/TextTable';
import { type ColumnMatch, isAmbiguousMatch } from './matchColumns';

function createValueMapper(matches: ColumnMatch[]): TextTable['mapValue'] {
  const replacementsByKey = new Map<string, Map<string, string>>();
  for (const { key, rule } of matches) {
    if (!rule.values) continue;
    const entries = Object.entries(rule.values);
    replacementsByKey.set(
      key,
      new Map(entries.map(([text, value]) => [text.toLowerCase(), value])),
    );
  }
  return (key, text) => replacementsByKey.get(key)?.get(text.toLowerCase()) ?? text;
}

function joinTexts({ indexes, rule }: ColumnMatch, texts: string[]): string {
  if (indexes.length === 0) return rule.constant ?? '';
  return indexes
    .map((index) => texts[index])
    .filter(Boolean)
    .join(rule.separator ?? ' ');
}

/** Gives each row a cell for each column that has a source or a constant. */
export function applyLayout({ headers, rows }: Sheet, matches: ColumnMatch[]): TextTable {
  const mapValue = createValueMapper(matches);
  const columns = matches
    .filter((match) => !isAmbiguousMatch(match))
    .filter(({ indexes, rule }) => indexes.length > 0 || rule.constant !== undefined)
    .map((match) => ({
      ...match,
      header: match.indexes.map((index) => headers[index]).join(' + ') || match.header,
    }));
  return {
    headers,
    mapValue,
    indexesByKey: new Map(columns.map(({ key, indexes }) => [key, indexes])),
    rows: rows.map(({ rowNumber, texts }) => {
      const cells: TextRow['cells'] = {};
      for (const column of columns) {
        const { key, header } = column;
        cells[key] = { header, text: mapValue(key, joinTexts(column, texts)) };
      }
      return { rowNumber, texts, cells };
    }),
  };
}
