import { toInstantRange } from '@shiftlark/domain/businessDate';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import type { PublishedShift, ShiftsPublish } from '@shiftlark/domain/schemas/shift';
import { and, eq, gte, isNotNull, isNull, lt, ne, not, type SQL, sql } from 'drizzle-orm';
import { difference, isEqual, uniq } from 'es-toolkit';

import { isAnyOf } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import { countOutcomes } from '../publishCounts';
import {
  findRepeatedRows,
  findUnknownEmployees,
  loadEmployeeIdsByExternalId,
  refuseInvalidRows,
} from '../publishing';
import { applyPublishedShift, determineShiftOutcome } from './publishedShifts';
import { matchTakeovers } from './shiftTakeover';
import { buildShiftCancellation, saveShiftTransitions } from './shiftTransitions';

function listExternalIds(rows: PublishedShift[]): string[] {
  return rows.map((row) => row.externalId);
}

async function loadListedShifts(
  transaction: Database,
  { business }: BusinessContext,
  rows: PublishedShift[],
): Promise<Map<string | null, ShiftRow>> {
  const storedRows = await transaction
    .select()
    .from(shifts)
    .where(
      and(eq(shifts.businessId, business.id), isAnyOf(shifts.externalId, listExternalIds(rows))),
    );
  return new Map(storedRows.map((row) => [row.externalId, row]));
}

/** Ignores letter case. */
function isAtAnyLocation(locations: string[]): SQL {
  return sql`lower(${shifts.location}) in (select lower(unnest(${sql.param(locations)}::text[])))`;
}

/** Loads the published shifts that `replaceRange` covers and that the publish does not list. */
async function loadUnlistedShifts(
  transaction: Database,
  { business }: BusinessContext,
  { shifts: rows, replaceRange }: ShiftsPublish,
): Promise<ShiftRow[]> {
  if (!replaceRange) return [];
  const { start, end } = toInstantRange(replaceRange, business.timezone);
  return transaction
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        gte(shifts.start, start),
        lt(shifts.start, end),
        replaceRange.locations && isAtAnyLocation(replaceRange.locations),
        ne(shifts.status, 'cancelled'),
        isNotNull(shifts.externalId),
        not(isAnyOf(shifts.externalId, listExternalIds(rows))),
      ),
    );
}

/** Loads the shifts that managers posted and that one of `newRows` could take over. */
function loadPostedShifts(
  transaction: Database,
  { business }: BusinessContext,
  newRows: PublishedShift[],
): Promise<ShiftRow[]> {
  return transaction
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        isNull(shifts.externalId),
        ne(shifts.status, 'cancelled'),
        isAnyOf(shifts.end, uniq(newRows.map((row) => row.end))),
      ),
    );
}

export function publishShifts(
  context: BusinessContext,
  input: ShiftsPublish & PublishQuery,
): Promise<PublishCounts> {
  return runWithBusinessLock(context, async (transaction) => {
    const employeeIds = await loadEmployeeIdsByExternalId(transaction, context.business.id);
    refuseInvalidRows([
      ...findRepeatedRows('shifts', input.shifts, 'externalId'),
      ...findUnknownEmployees('shifts', input.shifts, employeeIds),
    ]);

    const listedShifts = await loadListedShifts(transaction, context, input.shifts);
    const unlistedShifts = await loadUnlistedShifts(transaction, context, input);
    const newRows = input.shifts.filter((row) => !listedShifts.has(row.externalId));
    const postedShifts = await loadPostedShifts(transaction, context, newRows);
    const takeovers = matchTakeovers(newRows, [...unlistedShifts, ...postedShifts], employeeIds);

    const transitions = [
      ...input.shifts.map((row) => {
        const before = listedShifts.get(row.externalId) ?? takeovers.get(row.externalId);
        return applyPublishedShift(context, before, row, employeeIds);
      }),
      ...difference(unlistedShifts, [...takeovers.values()]).map((shift) =>
        buildShiftCancellation(shift, context.now),
      ),
    ];
    if (!input.dryRun) {
      const transitionsToSave = transitions.filter(({ before, after }) => !isEqual(before, after));
      await saveShiftTransitions(transaction, context, transitionsToSave);
    }
    return countOutcomes(transitions.map(determineShiftOutcome));
  });
}
