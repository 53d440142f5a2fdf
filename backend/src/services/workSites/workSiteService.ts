import type { Page } from '@shiftlark/domain/schemas/common';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { PublishQuery, PublishResponse } from '@shiftlark/domain/schemas/publish';
import {
  type PublishedWorkSite,
  type WorkSite,
  type WorkSitesPublish,
} from '@shiftlark/domain/schemas/workSite';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, sql } from 'drizzle-orm';
import { pick, zipWith } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { shifts } from '../../models/shifts';
import { workSites } from '../../models/workSites';
import { type BusinessContext, type EmployeeContext } from '../context';
import { runWithBusinessLock } from '../locks';
import {
  assertValidRows,
  buildPublishResponse,
  findRepeatedRows,
  type PublishOutcome,
} from '../publishing';

const { location, lat, lng, radiusM } = workSites;

const PUBLISHED_FIELDS = ['location', 'lat', 'lng', 'radiusM'] as const;
const WORK_SITE_COLUMNS = { location, lat, lng, radiusM };

export const SHIFT_WORK_SITE_CONDITION = and(
  eq(workSites.businessId, shifts.businessId),
  eq(workSites.locationKey, sql`lower(${shifts.location})`),
);

/** A left-joined work site as one column, which is null when no site matched. */
export const WORK_SITE_JSON = sql<WorkSite | null>`case when ${location} is not null then
  json_build_object('location', ${location}, 'lat', ${lat}, 'lng', ${lng}, 'radiusM', ${radiusM}) end`;

/**
 * Lists the sites of the caller's shifts from yesterday on, against which an offline phone measures a
 * clock event. Other sites stay private, since a site can be a client's home.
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

type KeyedRow = PublishedWorkSite & { locationKey: string };

/** PostgreSQL makes the keys, because JavaScript lower-cases some letters differently. */
async function addLocationKeys(
  transaction: Database,
  rows: PublishedWorkSite[],
): Promise<KeyedRow[]> {
  const locations = sql.param(rows.map((row) => row.location));
  const keys = await transaction
    .select({ locationKey: sql<string>`lower(location)` })
    .from(sql`unnest(${locations}::text[]) with ordinality as published(location, row_index)`)
    .orderBy(sql`row_index`);
  return zipWith(rows, keys, (row, key) => ({ ...row, ...key }));
}

function findRepeatedLocations(rows: KeyedRow[]): ErrorDetail[] {
  const details = findRepeatedRows('workSites', rows, 'location', (row) => row.locationKey);
  // The connector prints this message, and its reader sees row numbers, not list indexes.
  return details.map((detail) => ({ ...detail, message: 'repeats an earlier location' }));
}

async function loadSitesByKey(
  transaction: Database,
  businessId: string,
): Promise<Map<string, WorkSite>> {
  const rows = await transaction
    .select({ locationKey: workSites.locationKey, site: WORK_SITE_COLUMNS })
    .from(workSites)
    .where(eq(workSites.businessId, businessId));
  return new Map(rows.map((row) => [row.locationKey, row.site]));
}

function determineOutcome(row: KeyedRow, storedSite: WorkSite | undefined): PublishOutcome {
  if (row.removed) return storedSite ? 'cancelled' : 'unchanged';
  if (!storedSite) return 'added';
  return PUBLISHED_FIELDS.every((key) => row[key] === storedSite[key]) ? 'unchanged' : 'changed';
}

async function saveWorkSites(
  transaction: Database,
  businessId: string,
  rows: KeyedRow[],
): Promise<void> {
  const removedKeys = rows.filter((row) => row.removed).map((row) => row.locationKey);
  const keptRows = rows.filter((row) => !row.removed).map((row) => ({ ...row, businessId }));
  await transaction
    .delete(workSites)
    .where(
      and(
        eq(workSites.businessId, businessId),
        buildAnyOfCondition(workSites.locationKey, removedKeys),
      ),
    );
  await transaction
    .insert(workSites)
    .select(selectJsonRows(workSites, JSON.stringify(keptRows)))
    .onConflictDoUpdate({
      target: [workSites.businessId, workSites.locationKey],
      set: buildUpsertAssignments(workSites, PUBLISHED_FIELDS),
    });
}

/** Leaves unlisted sites and stored clock events unchanged. */
export function publishWorkSites(
  context: BusinessContext,
  input: WorkSitesPublish & PublishQuery,
): Promise<PublishResponse> {
  const { business } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const rows = await addLocationKeys(transaction, input.workSites);
    assertValidRows(findRepeatedLocations(rows));

    const storedSites = await loadSitesByKey(transaction, business.id);
    const changes = rows.map((row, rowIndex) => {
      const storedSite = storedSites.get(row.locationKey);
      return { row, rowIndex, storedSite, outcome: determineOutcome(row, storedSite) };
    });
    if (!input.dryRun) await saveWorkSites(transaction, business.id, rows);
    return buildPublishResponse(changes, input, ({ row, rowIndex, storedSite }) => ({
      rowIndex,
      employeeExternalId: null,
      before: storedSite ?? null,
      after: pick(row, PUBLISHED_FIELDS),
      notifiedEmployeeExternalIds: [],
    }));
  });
}
