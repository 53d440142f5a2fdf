import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import type {
  PublishedWorkSite,
  WorkSite,
  WorkSitesPublish,
} from '@shiftlark/domain/schemas/workSite';
import { and, eq, sql } from 'drizzle-orm';
import { zipWith } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { workSites } from '../../models/workSites';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import {
  countOutcomes,
  type PublishOutcome,
  assertValidRows,
  findRepeatedRows,
} from '../publishing';
import { WORK_SITE_COLUMNS } from './workSiteService';

const PUBLISHED_FIELDS = ['location', 'lat', 'lng', 'radiusM'] as const;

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

/** Sites that `input` does not list stay as they are, and so do stored clock events. */
export function publishWorkSites(
  context: BusinessContext,
  input: WorkSitesPublish & PublishQuery,
): Promise<PublishCounts> {
  const { business } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const rows = await addLocationKeys(transaction, input.workSites);
    assertValidRows(findRepeatedLocations(rows));

    const storedSites = await loadSitesByKey(transaction, business.id);
    const outcomes = rows.map((row) => determineOutcome(row, storedSites.get(row.locationKey)));
    if (!input.dryRun) await saveWorkSites(transaction, business.id, rows);
    return countOutcomes(outcomes);
  });
}
