import type { Page } from '@shiftlark/domain/schemas/common';
import type { WorkSite } from '@shiftlark/domain/schemas/workSite';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, sql } from 'drizzle-orm';

import { shifts } from '../../models/shifts';
import { workSites } from '../../models/workSites';
import type { EmployeeContext } from '../context';

const { location, lat, lng, radiusM } = workSites;

export const WORK_SITE_COLUMNS = { location, lat, lng, radiusM };

export const SHIFT_WORK_SITE_CONDITION = and(
  eq(workSites.businessId, shifts.businessId),
  eq(workSites.locationKey, sql`lower(${shifts.location})`),
);

/** A left-joined work site as one column, which is null when no site matched. */
export const WORK_SITE_JSON = sql<WorkSite | null>`case when ${location} is not null then
  json_build_object('location', ${location}, 'lat', ${lat}, 'lng', ${lng}, 'radiusM', ${radiusM}) end`;

/**
 * Lists the sites of the caller's shifts from yesterday on, which the phone needs to measure a press
 * offline. Other sites stay private, since a site can be a client's home.
 */
export async function listOwnWorkSites({
  database,
  employee,
  now,
}: EmployeeContext): Promise<Page<WorkSite>> {
  const items = await database
    .selectDistinct(WORK_SITE_COLUMNS)
    .from(shifts)
    .innerJoin(workSites, SHIFT_WORK_SITE_CONDITION)
    .where(
      and(
        eq(shifts.employeeId, employee.id),
        eq(shifts.status, 'rostered'),
        gt(shifts.end, subHours(now, 24).toISOString()),
      ),
    )
    .orderBy(location);
  return { items, nextCursor: null };
}
