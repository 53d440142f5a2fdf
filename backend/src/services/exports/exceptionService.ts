import type { DateRange } from '@shiftlark/domain/businessDate';
import { listReviewItemReasons } from '@shiftlark/domain/hours/timesheetReview';
import {
  type DateRangeQuery,
  dateSchema,
  externalIdSchema,
  type Page,
} from '@shiftlark/domain/schemas/common';
import type {
  ExceptionReason,
  TimesheetException,
} from '@shiftlark/domain/schemas/timesheetException';
import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import { type ClockEventRow, clockEvents, isAwaitingManager } from '../../models/clockEvents';
import { employees } from '../../models/employees';
import { timesheets } from '../../models/timesheets';
import type { BusinessContext } from '../context';
import { defineKeyset } from '../pagination';
import { EMPTY_TOTALS } from '../timesheets/timesheetWrites';
import { EMPLOYEE_REFERENCE_COLUMNS } from './employeeRecords';
import { isTimesheetHeldBack, selectExceptionDates } from './exceptionQueries';

const exceptionDate = sql<string>`exception.date`;

const exceptionKeyset = defineKeyset({
  columns: { date: exceptionDate, employeeExternalId: employees.externalId },
  schema: z.object({ date: dateSchema, employeeExternalId: externalIdSchema }),
  pageSize: 5000,
});

function findEventsAwaitingManager(
  { database, business }: BusinessContext,
  { from, to }: DateRange,
): Promise<ClockEventRow[]> {
  return database
    .select(getTableColumns(clockEvents))
    .from(clockEvents)
    .innerJoin(employees, eq(employees.id, clockEvents.employeeId))
    .where(
      and(
        eq(employees.businessId, business.id),
        between(clockEvents.date, from, to),
        isAwaitingManager(clockEvents),
      ),
    );
}

export async function listTimesheetExceptions(
  context: BusinessContext,
  query: DateRangeQuery,
): Promise<Page<TimesheetException>> {
  const { database, business, now } = context;
  const rows = await database
    .select({
      ...EMPLOYEE_REFERENCE_COLUMNS,
      employeeId: employees.id,
      date: exceptionDate,
      isUnclocked: sql<boolean>`exception.is_unclocked`,
      isHeldBack: sql<boolean>`${isTimesheetHeldBack} is true`,
      timesheet: timesheets,
    })
    .from(selectExceptionDates(context, query))
    .innerJoin(employees, eq(employees.id, sql`exception.employee_id`))
    .leftJoin(
      timesheets,
      and(eq(timesheets.employeeId, employees.id), eq(timesheets.date, exceptionDate)),
    )
    .where(
      and(
        eq(employees.businessId, business.id),
        exceptionKeyset.buildCursorCondition(query.cursor),
      ),
    )
    .orderBy(...exceptionKeyset.orderBy)
    .limit(exceptionKeyset.limit);
  const events = await findEventsAwaitingManager(context, query);
  const eventsByEmployeeId = groupBy(events, (event) => event.employeeId);

  return exceptionKeyset.buildPage(
    rows.map(({ employeeId, timesheet, isUnclocked, ...exception }) => {
      const employeeEvents = eventsByEmployeeId[employeeId] ?? [];
      const day = {
        ...(timesheet ?? EMPTY_TOTALS),
        clockEvents: employeeEvents.filter((event) => event.date === exception.date),
      };
      const reasons: ExceptionReason[] = listReviewItemReasons(day, now);
      if (day.status === 'open') reasons.unshift('open');
      if (isUnclocked) reasons.push('not_clocked');
      return { ...exception, reasons };
    }),
  );
}
