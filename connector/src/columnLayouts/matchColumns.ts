import { isEqual } from 'es-toolkit/predicate/isEqual';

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

function listSourceNames({ from = [] }: ColumnRule): string[] {
  return [from].flat().map(normalizeHeader);
}

/** `rule` extends a `builtInRule` that reads the same source headers, and replaces any other. */
function mergeRules(builtInRule: ColumnRule | undefined, rule: ColumnRule): ColumnRule {
  if (!builtInRule || !isEqual(listSourceNames(builtInRule), listSourceNames(rule))) return rule;
  return { ...builtInRule, ...rule, values: { ...builtInRule.values, ...rule.values } };
}

/** Returns the rules that apply to a file with the headers `names`, by normalized header. */
function collectRules(names: string[], { prefix, layout }: MatchSettings): Map<string, ColumnRule> {
  const hasHeader = (header: string): boolean => names.includes(normalizeHeader(header));
  const builtInLayout = BUILT_IN_LAYOUTS.find(
    (candidate) => candidate.prefix === prefix && candidate.headers.every(hasHeader),
  );
  const entries = [builtInLayout, layout]
    .flatMap((source) => Object.entries(source?.columns ?? {}))
    .filter(([, rule]) => rule.from === undefined || listSourceNames(rule).some(hasHeader));

  const rules = new Map<string, ColumnRule>();
  for (const [header, rule] of entries) {
    const name = normalizeHeader(header);
    rules.set(name, mergeRules(rules.get(name), rule));
  }
  return rules;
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
