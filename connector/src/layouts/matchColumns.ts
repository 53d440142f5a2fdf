import type { ColumnName } from '../table/columns';
import { BUILT_IN_LAYOUTS } from './builtInLayouts';
import type { ColumnLayout, ColumnRule } from './ColumnLayout';

export interface MatchSettings {
  prefix: string;
  columns: Record<string, ColumnName>;
  layout: ColumnLayout;
  columnMap: Map<string, string>;
}

export interface ColumnMatch {
  key: string;
  header: string;
  rule: ColumnRule;
  /** The indexes of the source headers. Empty for a column that the file lacks. */
  indexes: number[];
  matchedBy?: 'rule' | 'columnMap' | 'header' | 'synonym';
}

/** Drops letter case, spaces and punctuation, so that `E-mail` matches `Email`. */
export function normalizeHeader(header: string): string {
  return header.toLowerCase().replaceAll(/[^\p{L}\p{N}#%]/gu, '');
}

/** Only a rule joins source columns. Otherwise more than one could be meant. */
export function isAmbiguousMatch({ indexes, matchedBy }: ColumnMatch): boolean {
  return indexes.length > 1 && matchedBy !== 'rule';
}

/** Returns the rules by normalized header. A configured rule replaces a built-in one. */
function collectRules(names: string[], { prefix, layout }: MatchSettings): Map<string, ColumnRule> {
  const hasHeader = (header: string): boolean => names.includes(normalizeHeader(header));
  const builtInLayout = BUILT_IN_LAYOUTS.find(
    (candidate) => candidate.prefix === prefix && candidate.headers.every(hasHeader),
  );
  return new Map(
    [builtInLayout, layout]
      .flatMap((source) => Object.entries(source?.columns ?? {}))
      .filter(([, { from }]) => from === undefined || [from].flat().some(hasHeader))
      .map(([header, rule]) => [normalizeHeader(header), rule]),
  );
}

/**
 * Matches each column to `headers` by the first of these that finds any: the layout's rule,
 * `columnMap`, the column's own header, a synonym. Later steps skip the headers already matched.
 */
export function matchColumns(headers: string[], settings: MatchSettings): ColumnMatch[] {
  const { columns, columnMap, layout } = settings;
  const names = headers.map(normalizeHeader);
  const mappedNames = names.map((name) => columnMap.get(name));
  const findIndexes = (
    searchedHeaders: readonly string[],
    searchedNames: (string | undefined)[] = names,
  ): number[] =>
    searchedHeaders
      .map(normalizeHeader)
      .flatMap((header) =>
        [...searchedNames.keys()].filter((index) => searchedNames[index] === header),
      );

  const rules = collectRules(names, settings);
  const matches = Object.entries(columns).map(([key, { header }]): ColumnMatch => {
    const rule = rules.get(normalizeHeader(header)) ?? {};
    if (rule.from === undefined) return { key, header, rule, indexes: [] };
    return { key, header, rule, indexes: findIndexes([rule.from].flat()), matchedBy: 'rule' };
  });

  function matchRemainingColumns(
    matchedBy: ColumnMatch['matchedBy'],
    listCandidates: (match: ColumnMatch) => number[],
  ): void {
    const unavailableIndexes = new Set([
      ...findIndexes(layout.ignore ?? []),
      ...matches.flatMap(({ indexes }) => indexes),
    ]);
    for (const match of matches.filter(({ indexes }) => indexes.length === 0)) {
      match.indexes = listCandidates(match).filter((index) => !unavailableIndexes.has(index));
      if (match.indexes.length > 0) match.matchedBy = matchedBy;
    }
  }

  matchRemainingColumns('columnMap', ({ header }) => findIndexes([header], mappedNames));
  matchRemainingColumns('header', ({ header }) => findIndexes([header]));
  matchRemainingColumns('synonym', ({ key, rule }) =>
    rule.constant === undefined ? findIndexes(columns[key]?.synonyms ?? []) : [],
  );
  return matches;
}
