import { toInstantRange } from '@shiftlark/domain/businessDate';
import type { TeamShiftQuery } from '@shiftlark/domain/schemas/teamRoster';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, gte, lt, ne, type SQL } from 'drizzle-orm';

import { shifts } from '../../models/shifts';
import { buildLocationKey } from '../access/locationConditions';
import { buildShiftScopeCondition } from '../access/managerScope';
import type { BusinessContext } from '../context';

/** Matches the caller's uncancelled shifts that start in the range, or run into it from the day before. */
export function buildTeamShiftCondition(
  context: BusinessContext,
  { location, ...range }: TeamShiftQuery,
): SQL | undefined {
  const { start, end } = toInstantRange(range, context.business.timezone);
  return and(
    gte(shifts.start, subDays(start, 1).toISOString()),
    lt(shifts.start, end),
    gt(shifts.end, start),
    ne(shifts.status, 'cancelled'),
    location === undefined
      ? undefined
      : eq(buildLocationKey(shifts.location), buildLocationKey(location)),
    buildShiftScopeCondition(context),
  );
}
