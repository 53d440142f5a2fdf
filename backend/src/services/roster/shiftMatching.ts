import type { PublishedShift } from '@shiftlark/domain/schemas/shift';
import { groupBy } from 'es-toolkit';

import type { ShiftRow } from '../../models/shifts';

type MatchFields = Pick<
  PublishedShift,
  'employeeExternalId' | 'start' | 'end' | 'role' | 'location'
>;

function buildTimeKey({ employeeExternalId, start, end }: MatchFields): string {
  return JSON.stringify([employeeExternalId, start, end]);
}

function buildExactKey(fields: MatchFields): string {
  return JSON.stringify([buildTimeKey(fields), fields.role, fields.location]);
}

/**
 * Pairs each of `newRows` with at most one of `candidates` that has its employee, start and end,
 * preferring one that also has its role and location. Returns the candidates by new `externalId`.
 */
export function matchShiftsByNaturalKey(
  newRows: PublishedShift[],
  candidates: ShiftRow[],
  employeeIdsByExternalId: Map<string, string>,
): Map<string, ShiftRow> {
  const externalIdsByEmployeeId = new Map<string | null, string>(
    [...employeeIdsByExternalId].map(([externalId, id]) => [id, externalId]),
  );
  const buildVersion = (
    shift: ShiftRow,
    employeeId: string | null,
  ): MatchFields & { shift: ShiftRow } => ({
    ...shift,
    employeeExternalId: externalIdsByEmployeeId.get(employeeId) ?? null,
    shift,
  });
  // A candidate also matches as last published and as it was before each cover, so a stale export
  // keeps an approval made since.
  const versions = [
    ...candidates.map((shift) => buildVersion(shift, shift.employeeId)),
    ...candidates.flatMap((shift) =>
      shift.lastPublished ? { ...shift.lastPublished, shift } : [],
    ),
    ...candidates.flatMap((shift) => shift.coveredEmployeeIds.map((id) => buildVersion(shift, id))),
  ];

  const matches = new Map<string, ShiftRow>();
  const unmatchedShifts = new Set(candidates);
  for (const buildKey of [buildExactKey, buildTimeKey]) {
    const versionsByKey = groupBy(versions, buildKey);
    for (const row of newRows) {
      if (row.cancelled || matches.has(row.externalId)) continue;
      const match = versionsByKey[buildKey(row)]?.find(({ shift }) => unmatchedShifts.has(shift));
      if (!match) continue;
      matches.set(row.externalId, match.shift);
      unmatchedShifts.delete(match.shift);
    }
  }
  return matches;
}
