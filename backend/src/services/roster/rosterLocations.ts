import { toInstantRange } from '@shiftlark/domain/businessDate';
import { MAX_DATE_RANGE_DAYS } from '@shiftlark/domain/schemas/common';
import type { RosterLocation, ShiftsPublish } from '@shiftlark/domain/schemas/shift';
import { subDays } from 'date-fns/subDays';
import { and, count, desc, eq, lt, ne, or, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { Database } from '../../data/database';
import { rosterPublishes } from '../../models/rosterPublishes';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { buildIntervalCondition } from './shiftQueries';

/** In lower case. */
function listReplacedLocations({ shifts: rows, replaceRange }: ShiftsPublish): string[] {
  const locations = replaceRange?.locations ?? rows.map((row) => row.location);
  return uniq(locations.map((location) => location.toLowerCase()));
}

/** Stores the locations that `input` replaces, in place of the sets that they include. */
export async function recordReplacedLocations(
  transaction: Database,
  { business, now }: BusinessContext,
  input: ShiftsPublish,
): Promise<void> {
  if (!input.replaceRange) return;
  const locations = listReplacedLocations(input);
  const obsoleteCondition = or(
    sql`${rosterPublishes.locations} <@ ${sql.param(locations)}::text[]`,
    lt(rosterPublishes.publishedAt, subDays(now, MAX_DATE_RANGE_DAYS).toISOString()),
  );
  await transaction
    .delete(rosterPublishes)
    .where(and(eq(rosterPublishes.businessId, business.id), obsoleteCondition));
  await transaction
    .insert(rosterPublishes)
    .values({ businessId: business.id, locations, publishedAt: now.toISOString() });
}

/** Lists the locations that have published shifts on the dates of `input.replaceRange`. */
export async function listStoredLocations(
  transaction: Database,
  { business }: BusinessContext,
  input: ShiftsPublish,
): Promise<RosterLocation[]> {
  if (!input.replaceRange) return [];
  const counts = await transaction
    .select({ location: sql<string>`min(${shifts.location})`, shiftCount: count() })
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        buildIntervalCondition(shifts.start, toInstantRange(input.replaceRange, business.timezone)),
        eq(shifts.source, 'desktop'),
        ne(shifts.status, 'cancelled'),
      ),
    )
    .groupBy(sql`lower(${shifts.location})`)
    .orderBy(sql`lower(${shifts.location})`);
  const rows = await transaction
    .select()
    .from(rosterPublishes)
    .where(eq(rosterPublishes.businessId, business.id))
    .orderBy(desc(rosterPublishes.sequenceNumber));

  const replacedLocations = new Set(listReplacedLocations(input));
  const publishes = rows.map(({ locations }) => ({
    locations: new Set(locations),
    sharedLocations: locations.filter((location) => replacedLocations.has(location)),
  }));
  return counts.map((row) => {
    const location = row.location.toLowerCase();
    const lastPublish = publishes.find(({ locations }) => locations.has(location));
    return {
      ...row,
      wasPublishedTogether:
        lastPublish?.sharedLocations.some((other) => other !== location) ?? false,
    };
  });
}
