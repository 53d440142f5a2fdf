import { toInstantRange } from '@shiftlark/domain/businessDate';
import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import type { PublishedShift, ShiftsPublish } from '@shiftlark/domain/schemas/shift';
import { and, eq, ne, not, type SQL, sql } from 'drizzle-orm';
import { difference, differenceBy, isEqual, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import {
  assertValidRows,
  countOutcomes,
  findRepeatedRows,
  findUnknownEmployees,
  loadEmployeeIdsByExternalId,
} from '../publishing';
import { applyPublishedShift, determineShiftOutcome } from './publishedShifts';
import { matchShiftsByNaturalKey } from './shiftMatching';
import { buildIntervalCondition } from './shiftQueries';
import { rematchApprovedShifts, saveRematchedShifts } from './shiftRematching';
import { buildShiftCancellation, saveShiftTransitions } from './shiftTransitions';

function listExternalIds(rows: PublishedShift[]): string[] {
  return rows.map((row) => row.externalId);
}

function loadListedShifts(
  transaction: Database,
  { business }: BusinessContext,
  rows: PublishedShift[],
): Promise<ShiftRow[]> {
  return transaction
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        buildAnyOfCondition(shifts.externalId, listExternalIds(rows)),
      ),
    );
}

/** Ignores letter case. */
function buildLocationCondition(locations: string[]): SQL {
  return sql`lower(${shifts.location}) in (select lower(unnest(${sql.param(locations)}::text[])))`;
}

/** Loads the published shifts that `replaceRange` covers and that the publish does not list. */
async function loadUnlistedShifts(
  transaction: Database,
  { business }: BusinessContext,
  { shifts: rows, replaceRange }: ShiftsPublish,
): Promise<ShiftRow[]> {
  if (!replaceRange) return [];
  return transaction
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        buildIntervalCondition(shifts.start, toInstantRange(replaceRange, business.timezone)),
        replaceRange.locations && buildLocationCondition(replaceRange.locations),
        ne(shifts.status, 'cancelled'),
        eq(shifts.source, 'desktop'),
        not(buildAnyOfCondition(shifts.externalId, listExternalIds(rows))),
      ),
    );
}

/** Loads the shifts that managers posted and that one of `rows` could match. */
function loadPostedShifts(
  transaction: Database,
  { business }: BusinessContext,
  rows: PublishedShift[],
): Promise<ShiftRow[]> {
  return transaction
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        eq(shifts.source, 'app'),
        ne(shifts.status, 'cancelled'),
        buildAnyOfCondition(shifts.end, uniq(rows.map((row) => row.end))),
      ),
    );
}

/** Applies each of `rows`, and cancels the published `storedShifts` that no row lists or matches. */
function planTransitions(
  context: BusinessContext,
  rows: PublishedShift[],
  storedShifts: ShiftRow[],
  employeeIds: Map<string, string>,
): ShiftTransition<ShiftRow>[] {
  const shiftsByExternalId = new Map(storedShifts.map((shift) => [shift.externalId, shift]));
  const unlistedShifts = differenceBy(storedShifts, rows, ({ externalId }) => externalId).filter(
    (shift) => shift.status !== 'cancelled',
  );
  const newRows = rows.filter((row) => !shiftsByExternalId.has(row.externalId));
  const matches = matchShiftsByNaturalKey(newRows, unlistedShifts, employeeIds);
  const removedShifts = difference(unlistedShifts, [...matches.values()]).filter(
    (shift) => shift.source === 'desktop',
  );

  return [
    ...rows.map((row) => {
      const before = shiftsByExternalId.get(row.externalId) ?? matches.get(row.externalId);
      return applyPublishedShift(context, before, row, employeeIds);
    }),
    ...removedShifts.map((shift) => buildShiftCancellation(shift, context.now)),
  ];
}

export function publishShifts(
  context: BusinessContext,
  input: ShiftsPublish & PublishQuery,
): Promise<PublishCounts> {
  return runWithBusinessLock(context, async (transaction) => {
    const employeeIds = await loadEmployeeIdsByExternalId(transaction, context.business.id);
    assertValidRows([
      ...findRepeatedRows('shifts', input.shifts, 'externalId'),
      ...findUnknownEmployees('shifts', input.shifts, employeeIds),
    ]);

    const storedShifts = [
      ...(await loadListedShifts(transaction, context, input.shifts)),
      ...(await loadUnlistedShifts(transaction, context, input)),
      ...(await loadPostedShifts(transaction, context, input.shifts)),
    ];
    const rematchedShifts = rematchApprovedShifts(input.shifts, storedShifts, employeeIds);
    const transitions = planTransitions(context, input.shifts, rematchedShifts, employeeIds);
    if (!input.dryRun) {
      await saveRematchedShifts(transaction, storedShifts, rematchedShifts);
      const transitionsToSave = transitions.filter(({ before, after }) => !isEqual(before, after));
      await saveShiftTransitions(transaction, context, transitionsToSave);
    }
    return countOutcomes(transitions.map(determineShiftOutcome));
  });
}
