import { groupBy } from 'es-toolkit/array/groupBy';

/** A row matches a record that has an equal key and satisfies both predicates. */
export interface MatchRule<Row, Stored> {
  getKey: (item: Row | Stored) => unknown;
  isCandidate?: (record: Stored) => boolean;
  isMatch?: (row: Row, record: Stored) => boolean;
}

/**
 * Applies `rules` in order to the rows and records that are not in `matches`, and adds to it. A row
 * takes the first of `records` that it matches.
 */
export function matchRecords<Row, Stored>(
  rows: Row[],
  records: Stored[],
  rules: MatchRule<Row, Stored>[],
  matches = new Map<Row, Stored>(),
): Map<Row, Stored> {
  for (const { getKey, isCandidate, isMatch } of rules) {
    const matchedRecords = new Set(matches.values());
    const candidates = records.filter(
      (record) => !matchedRecords.has(record) && (isCandidate?.(record) ?? true),
    );
    if (candidates.length === 0) continue;

    const candidatesByKey = groupBy(candidates, (record) => JSON.stringify(getKey(record)));
    for (const row of rows) {
      if (matches.has(row)) continue;
      const group = candidatesByKey[JSON.stringify(getKey(row))] ?? [];
      const match = group.find((record) => isMatch?.(row, record) ?? true);
      if (!match) continue;
      matches.set(row, match);
      group.splice(group.indexOf(match), 1);
    }
  }
  return matches;
}

export function collectExternalIds(
  items: { externalId?: string | null }[],
): Set<string | null | undefined> {
  return new Set(items.flatMap((item) => item.externalId ?? []));
}
