import {
  type DateRange,
  getWeekRange,
  toBusinessDate,
  toInstantRange,
} from '@shiftlark/domain/businessDate';
import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import { type DateRangeQuery, externalIdSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { EmployeeRoster } from '@shiftlark/domain/schemas/exportPreview';
import { and, eq, gte, lt } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { employees } from '../../models/employees';
import type { LeaveBlockRow } from '../../models/leaveBlocks';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { defineKeyset } from '../pagination';
import { loadActiveLeaveBlocks } from '../roster/leaveQueries';
import { EMPLOYEE_REFERENCE_COLUMNS } from './recordExport';

type ShiftTimes = Pick<ShiftRow, 'employeeId' | 'start' | 'end'>;

const employeeKeyset = defineKeyset({
  columns: { employeeExternalId: employees.externalId },
  schema: z.object({ employeeExternalId: externalIdSchema }),
  pageSize: 500,
});

function findRosteredShifts(
  { database, business }: BusinessContext,
  employeeIds: string[],
  period: DateRange,
): Promise<ShiftTimes[]> {
  const { start, end } = toInstantRange(period, business.timezone);
  return database
    .select({ employeeId: shifts.employeeId, start: shifts.start, end: shifts.end })
    .from(shifts)
    .where(
      and(
        buildAnyOfCondition(shifts.employeeId, employeeIds),
        eq(shifts.status, 'rostered'),
        gte(shifts.start, start),
        lt(shifts.start, end),
      ),
    )
    .orderBy(shifts.start);
}

async function findLeaveInWeeks(
  { database, business: { weekStartsOn } }: BusinessContext,
  employeeIds: string[],
  period: DateRange,
): Promise<LeaveBlockRow[]> {
  const blocks = await loadActiveLeaveBlocks(database, employeeIds, {
    from: getWeekRange(period.from, weekStartsOn).from,
    to: getWeekRange(period.to, weekStartsOn).to,
  });
  return blocks.filter((block) => block.kind === 'leave');
}

function sumByDate(employeeShifts: ShiftTimes[], timezone: string): EmployeeRoster['rosteredDays'] {
  const shiftsByDate = groupBy(employeeShifts, ({ start }) => toBusinessDate(start, timezone));
  return Object.entries(shiftsByDate).map(([date, dateShifts]) => ({
    date,
    minutes: sumBy(dateShifts, calculateElapsedMinutes),
  }));
}

export async function listRosteredHours(
  context: BusinessContext,
  query: DateRangeQuery,
): Promise<Page<EmployeeRoster>> {
  const { database, business } = context;
  const rows = await database
    .select({ id: employees.id, payGroup: employees.payGroup, ...EMPLOYEE_REFERENCE_COLUMNS })
    .from(employees)
    .where(
      and(eq(employees.businessId, business.id), employeeKeyset.buildCursorCondition(query.cursor)),
    )
    .orderBy(...employeeKeyset.orderBy)
    .limit(employeeKeyset.limit);

  const ids = rows.map(({ id }) => id);
  const shiftsByEmployeeId = groupBy(
    await findRosteredShifts(context, ids, query),
    (shift) => shift.employeeId ?? '',
  );
  const leaveByEmployeeId = groupBy(
    await findLeaveInWeeks(context, ids, query),
    (block) => block.employeeId,
  );
  return employeeKeyset.buildPage(
    rows.map((row) => ({
      ...row,
      rosteredDays: sumByDate(shiftsByEmployeeId[row.id] ?? [], business.timezone),
      leaveBlocks: leaveByEmployeeId[row.id] ?? [],
    })),
  );
}
