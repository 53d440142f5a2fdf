import { randomUUID } from 'node:crypto';

import { toInstantRange } from '@shiftlark/domain/businessDate';
import type { ListedShift } from '@shiftlark/domain/roster/matchShifts';
import { reconcileShifts } from '@shiftlark/domain/roster/reconcileShifts';
import type { PublishQuery } from '@shiftlark/domain/schemas/publish';
import type { ShiftsPublish, ShiftsPublishResponse } from '@shiftlark/domain/schemas/shift';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';
import { compact, isEqual, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import { resolveRosterRows } from '../publishing';
import { loadPendingRequests } from './pendingShiftRequests';
import { recordReplacedLocations } from './rosterLocations';
import { buildShiftsResponse } from './shiftPublishResponse';
import { buildIntervalCondition } from './shiftQueries';
import { saveShiftTransitions } from './shiftTransitions';

/** Bounds the search for stored shifts that started before the first row and overlap it. */
const MAX_SHIFT_DAY_COUNT = 7;

/** Ignores letter case. */
function buildLocationCondition(locations: string[]): SQL {
  return sql`lower(${shifts.location}) in (select lower(unnest(${sql.param(locations)}::text[])))`;
}

/** Matches the shifts during `rows` that one of them could match, or clash with, by its employee. */
function buildOverlapCondition(rows: ListedShift[]): SQL | undefined {
  const [start] = rows.map((row) => row.start).sort();
  const end = rows
    .map((row) => row.end)
    .sort()
    .at(-1);
  if (!start || !end) return undefined;
  return and(
    buildIntervalCondition(shifts.start, {
      start: subDays(start, MAX_SHIFT_DAY_COUNT).toISOString(),
      end,
    }),
    gt(shifts.end, start),
    or(
      buildAnyOfCondition(shifts.employeeId, uniq(compact(rows.map((row) => row.employeeId)))),
      isNull(shifts.employeeId),
      sql`${shifts.formerEmployeeIds} <> '[]'`,
    ),
  );
}

function loadAffectedShifts(
  transaction: Database,
  { business }: BusinessContext,
  rows: ListedShift[],
  replaceRange: ShiftsPublish['replaceRange'],
): Promise<ShiftRow[]> {
  const listedCondition = buildAnyOfCondition(
    shifts.externalId,
    compact(rows.map((row) => row.externalId)),
  );
  const replacedCondition =
    replaceRange &&
    and(
      buildIntervalCondition(shifts.start, toInstantRange(replaceRange, business.timezone)),
      replaceRange.locations && buildLocationCondition(replaceRange.locations),
    );
  return transaction
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        or(listedCondition, replacedCondition, buildOverlapCondition(rows)),
      ),
    )
    .orderBy(shifts.start, shifts.id);
}

export function publishShifts(
  context: BusinessContext,
  input: ShiftsPublish & PublishQuery,
): Promise<ShiftsPublishResponse> {
  const { business, now } = context;
  const { replaceRange } = input;
  return runWithBusinessLock(context, async (transaction) => {
    const rows = await resolveRosterRows(transaction, business.id, 'shifts', input.shifts);
    const pendingRequests = await loadPendingRequests(transaction, business.id);
    const storedShifts = await loadAffectedShifts(transaction, context, rows, replaceRange);
    const transitions = reconcileShifts({
      rows,
      storedShifts,
      pendingRequests,
      replaceRange,
      businessId: business.id,
      timezone: business.timezone,
      now,
      createId: randomUUID,
    });
    const response = await buildShiftsResponse(transaction, context, input, {
      storedShifts,
      pendingRequests,
      transitions,
    });
    if (!input.dryRun) {
      await recordReplacedLocations(transaction, context, input);
      const transitionsToSave = transitions.filter(({ before, after }) => !isEqual(before, after));
      await saveShiftTransitions(transaction, context, transitionsToSave);
    }
    return response;
  });
}
