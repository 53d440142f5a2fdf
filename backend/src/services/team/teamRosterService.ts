import type { DateRange } from '@shiftlark/domain/businessDate';
import { getCountryLanguage } from '@shiftlark/domain/country';
import { idSchema, type Page, textSchema } from '@shiftlark/domain/schemas/common';
import { LEAVE_DETAIL_NAMES } from '@shiftlark/domain/schemas/leaveBlock';
import type {
  RosterMember,
  TeamRosterQuery,
  TeamShiftQuery,
  UncoveredShift,
} from '@shiftlark/domain/schemas/teamRoster';
import { and, eq, exists, gt, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import { loadCollateClause } from '../../data/collation';
import { toJsonArray, toJsonFields } from '../../data/jsonSelection';
import { employees } from '../../models/employees';
import { leaveBlocks } from '../../models/leaveBlocks';
import { shifts } from '../../models/shifts';
import {
  buildCurrentEmployeeCondition,
  buildLocationStaffCondition,
  buildScopeCondition,
} from '../access/managerScope';
import type { BusinessContext } from '../context';
import { defineKeyset } from '../pagination';
import { buildActiveLeaveCondition } from '../roster/leaveQueries';
import { shiftKeyset } from '../roster/shiftQueries';
import { FULL_NAME } from './staffService';
import { buildTeamShiftCondition } from './teamShifts';

const MEMBER_PAGE_SIZE = 100;
const SHIFT_COLUMNS = pick(shifts, ['id', 'start', 'end', 'role', 'location']);
const PERSON_COLUMNS = pick(employees, ['id', 'firstName', 'lastName']);

const memberCursorSchema = z.object({ sortTime: z.number(), sortName: textSchema, id: idSchema });

/** Matches the leave and unavailable times of the outer query's employee that overlap `range`. */
function buildLeaveCondition(range: DateRange): SQL | undefined {
  return and(eq(leaveBlocks.employeeId, employees.id), buildActiveLeaveCondition(range));
}

/** Matches the caller's current staff, of `query.location` or of none, who have leave in the range. */
function buildStaffWithLeaveCondition(
  context: BusinessContext,
  query: TeamRosterQuery,
): SQL | undefined {
  return and(
    buildScopeCondition(context),
    buildCurrentEmployeeCondition(context),
    query.location === undefined
      ? undefined
      : or(eq(employees.locations, []), buildLocationStaffCondition(query.location)),
    exists(context.database.select().from(leaveBlocks).where(buildLeaveCondition(query))),
  );
}

function selectShifts(
  context: BusinessContext,
  query: TeamRosterQuery,
): SQL<RosterMember['shifts']> {
  return toJsonArray(
    context.database
      .select(toJsonFields({ ...SHIFT_COLUMNS, isAbsent: shifts.isCoverNeeded }))
      .from(shifts)
      .where(and(eq(shifts.employeeId, employees.id), buildTeamShiftCondition(context, query)))
      .orderBy(shifts.start),
  );
}

function selectLeaveBlocks(
  { database }: BusinessContext,
  range: DateRange,
): SQL<RosterMember['leaveBlocks']> {
  return toJsonArray(
    database
      .select(toJsonFields(pick(leaveBlocks, LEAVE_DETAIL_NAMES)))
      .from(leaveBlocks)
      .where(buildLeaveCondition(range))
      .orderBy(leaveBlocks.kind, leaveBlocks.startTime),
  );
}

/** Lists the people who have one of the caller's shifts, or leave that the caller may see. */
export async function listRosterMembers(
  context: BusinessContext,
  query: TeamRosterQuery,
): Promise<Page<RosterMember>> {
  const { database, business } = context;
  const rosteredEmployees = database
    .select({
      employeeId: shifts.employeeId,
      firstStartSeconds: sql`date_part('epoch', min(${shifts.start}))`.as('first_start_seconds'),
    })
    .from(shifts)
    .where(buildTeamShiftCondition(context, query))
    .groupBy(shifts.employeeId)
    .as('rostered_employees');
  const sortTime =
    query.order === 'start'
      ? sql<number>`coalesce(${rosteredEmployees.firstStartSeconds}, ${Number.MAX_SAFE_INTEGER})`
      : sql<number>`0::float8`;
  const collateClause = await loadCollateClause(database, getCountryLanguage(business.countryCode));
  const sortName = sql<string>`lower(${FULL_NAME} ${collateClause})`;
  const keyset = defineKeyset({
    columns: { sortTime, sortName, id: employees.id },
    schema: memberCursorSchema,
    pageSize: MEMBER_PAGE_SIZE,
  });

  const rows = await database
    .select({
      ...PERSON_COLUMNS,
      sortTime,
      sortName,
      isInScope: sql<boolean>`${buildScopeCondition(context)}`,
      employmentEndDate: employees.employmentEndDate,
      locations: employees.locations,
      shifts: selectShifts(context, query),
      leaveBlocks: selectLeaveBlocks(context, query),
    })
    .from(employees)
    .leftJoin(rosteredEmployees, eq(rosteredEmployees.employeeId, employees.id))
    .where(
      and(
        eq(employees.businessId, business.id),
        or(isNotNull(rosteredEmployees.employeeId), buildStaffWithLeaveCondition(context, query)),
        keyset.buildCursorCondition(query.cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return keyset.buildPage(
    rows.map((row) =>
      row.isInScope ? row : { ...row, employmentEndDate: null, locations: [], leaveBlocks: [] },
    ),
  );
}

/** Lists the shifts that have not ended and are unfilled, or whose employee is absent. */
export async function listUncoveredShifts(
  context: BusinessContext,
  query: TeamShiftQuery,
): Promise<Page<UncoveredShift>> {
  const rows = await context.database
    .select({ ...SHIFT_COLUMNS, absentEmployee: PERSON_COLUMNS })
    .from(shifts)
    .leftJoin(employees, eq(employees.id, shifts.employeeId))
    .where(
      and(
        or(isNull(shifts.employeeId), shifts.isCoverNeeded),
        gt(shifts.end, context.now.toISOString()),
        buildTeamShiftCondition(context, query),
        shiftKeyset.buildCursorCondition(query.cursor),
      ),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);
  return shiftKeyset.buildPage(rows);
}
