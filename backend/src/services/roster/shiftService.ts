import { addCalendarDays, toInstant, toInstantRange } from '@shiftlark/domain/businessDate';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type { Shift, ShiftQuery } from '@shiftlark/domain/schemas/shift';
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { type Database, definePagedQuery } from '../../data/database';
import { absences } from '../../models/absences';
import { directOffers } from '../../models/directOffers';
import { reassignedShifts } from '../../models/reassignedShifts';
import { shiftChanges } from '../../models/shiftChanges';
import { shifts } from '../../models/shifts';
import { buildEligibleShiftCondition } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { defineKeyset } from '../pagination';
import {
  buildIntervalCondition,
  REQUEST_DEADLINE,
  shiftCursorSchema,
  shiftKeyset,
} from './shiftQueries';

const ownShiftKeyset = defineKeyset({
  columns: { start: sql`coalesce(${reassignedShifts.start}, ${shifts.start})`, id: shifts.id },
  schema: shiftCursorSchema,
});

const callerId = sql.placeholder('callerId');

type OwnShiftQuery = (
  context: EmployeeContext,
  parameters: PageQuery & Partial<Interval & { shiftId: string }>,
) => Promise<Page<Shift>>;

/** Selects from the shifts on the caller's roster. A reassigned shift is returned as cancelled. */
function defineOwnShiftQuery(
  name: string,
  buildCondition: (database: Database) => SQL,
): OwnShiftQuery {
  const selectRows = definePagedQuery(name, (database, cursor) =>
    database
      .select({
        shift: shifts,
        reassignedShift: reassignedShifts,
        change: shiftChanges,
        absence: absences,
      })
      .from(shifts)
      .leftJoin(
        reassignedShifts,
        and(eq(reassignedShifts.shiftId, shifts.id), eq(reassignedShifts.employeeId, callerId)),
      )
      .leftJoin(
        shiftChanges,
        and(eq(shiftChanges.shiftId, shifts.id), eq(shiftChanges.employeeId, callerId)),
      )
      .leftJoin(
        absences,
        and(
          eq(absences.shiftId, shifts.id),
          eq(absences.employeeId, callerId),
          isNull(absences.endedAt),
        ),
      )
      .where(
        and(
          or(eq(shifts.employeeId, callerId), isNotNull(reassignedShifts.shiftId)),
          buildCondition(database),
          ownShiftKeyset.buildCursorCondition(cursor),
        ),
      )
      .orderBy(...ownShiftKeyset.orderBy)
      .limit(ownShiftKeyset.limit),
  );

  return async ({ database, employee }, { cursor, ...parameters }) => {
    const rows = await selectRows(database, cursor).execute({
      ...parameters,
      callerId: employee.id,
    });
    return ownShiftKeyset.buildPage(
      rows.map(({ shift, reassignedShift, change, absence }): Shift => ({
        ...shift,
        ...reassignedShift,
        status: reassignedShift ? 'cancelled' : shift.status,
        isOfferedForCover: !reassignedShift && shift.isOfferedForCover,
        isCoverNeeded: !reassignedShift && shift.isCoverNeeded,
        absence: absence ?? undefined,
        unacknowledgedChange: change ?? undefined,
      })),
    );
  };
}

const selectShiftsInInterval = defineOwnShiftQuery('select_own_shifts', (database) => {
  const interval = { start: sql.placeholder('start'), end: sql.placeholder('end') };
  // A union, unlike an `or` across the join, lets each table use its index.
  const shiftIds = unionAll(
    database
      .select({ id: shifts.id })
      .from(shifts)
      .where(and(eq(shifts.employeeId, callerId), buildIntervalCondition(shifts.start, interval))),
    database
      .select({ id: reassignedShifts.shiftId })
      .from(reassignedShifts)
      .where(
        and(
          eq(reassignedShifts.employeeId, callerId),
          buildIntervalCondition(reassignedShifts.start, interval),
        ),
      ),
  );
  return inArray(shifts.id, shiftIds);
});

const selectChangedShifts = defineOwnShiftQuery('select_changed_shifts', () =>
  isNotNull(shiftChanges.id),
);

const selectShiftById = defineOwnShiftQuery('select_own_shift', () =>
  eq(shifts.id, sql.placeholder('shiftId')),
);

/** Hides the `employeeId` and `notes` of a shift that is offered for cover. */
function redactOfferedShift(shift: Shift): Shift {
  if (!shift.isOfferedForCover) return shift;
  return { ...shift, employeeId: null, notes: '', changedAt: null, status: 'available' };
}

/** Selects the shifts that the caller can request: open, and within their employment. */
async function selectAvailableShifts(
  context: EmployeeContext,
  interval: Interval,
  cursor?: string,
): Promise<Page<Shift>> {
  const { database, business, now } = context;
  const { id: employeeId, employmentEndDate } = context.employee;
  const employmentCondition = employmentEndDate
    ? lt(shifts.start, toInstant(addCalendarDays(employmentEndDate, 1), '00:00', business.timezone))
    : undefined;
  const rows = await database
    .select({
      ...getTableColumns(shifts),
      hasDirectOffer: sql<boolean>`${directOffers.shiftId} is not null`,
    })
    .from(shifts)
    .leftJoin(
      directOffers,
      and(eq(directOffers.shiftId, shifts.id), eq(directOffers.employeeId, employeeId)),
    )
    .where(
      and(
        buildEligibleShiftCondition(context),
        or(
          isNull(shifts.employeeId),
          and(sql`${shifts.isOfferedForCover}`, ne(shifts.employeeId, employeeId)),
        ),
        ne(shifts.status, 'cancelled'),
        gt(REQUEST_DEADLINE, now.toISOString()),
        employmentCondition,
        buildIntervalCondition(shifts.start, interval),
        shiftKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);
  return shiftKeyset.buildPage(rows.map(redactOfferedShift));
}

/** Lists the caller's shifts, or the available ones, that start on a business date in the range. */
export function listShifts(context: EmployeeContext, query: ShiftQuery): Promise<Page<Shift>> {
  const interval = toInstantRange(query, context.business.timezone);
  return query.available
    ? selectAvailableShifts(context, interval, query.cursor)
    : selectShiftsInInterval(context, { ...interval, cursor: query.cursor });
}

export function listChangedShifts(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<Shift>> {
  return selectChangedShifts(context, { cursor });
}

export async function getShift(context: EmployeeContext, shiftId: string): Promise<Shift> {
  const [shift] = (await selectShiftById(context, { shiftId })).items;
  if (!shift) throw new NotFoundError('Shift', shiftId);
  return shift;
}
