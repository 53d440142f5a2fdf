import type { Page } from '@shiftlark/domain/schemas/common';
import type { StaffLocation } from '@shiftlark/domain/schemas/location';
import { and, countDistinct, sql } from 'drizzle-orm';

import { employees } from '../../models/employees';
import { buildLocationKey } from '../access/locationConditions';
import {
  buildCurrentEmployeeCondition,
  buildLocationScopeCondition,
  buildScopeCondition,
} from '../access/managerScope';
import type { EmployeeContext } from '../context';

const location = sql`staff_location`;

/** Lists the locations that the caller manages and that have staff, each in its commonest spelling. */
export async function listStaffLocations(context: EmployeeContext): Promise<Page<StaffLocation>> {
  const items = await context.database
    .select({
      location: sql<string>`mode() within group (order by ${location})`,
      employeeCount: countDistinct(employees.id),
    })
    .from(employees)
    .crossJoin(sql`unnest(${employees.locations}) as ${location}`)
    .where(
      and(
        buildScopeCondition(context),
        buildCurrentEmployeeCondition(context),
        buildLocationScopeCondition(context, location),
      ),
    )
    .groupBy(buildLocationKey(location))
    .orderBy(buildLocationKey(location));
  return { items, nextCursor: null };
}
