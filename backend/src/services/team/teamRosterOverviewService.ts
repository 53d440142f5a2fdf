import {
  addCalendarDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  toBusinessDate,
} from '@shiftlark/domain/businessDate';
import { getCountryLanguage } from '@shiftlark/domain/country';
import { toLocationKey } from '@shiftlark/domain/location';
import type { TeamRosterOverview } from '@shiftlark/domain/schemas/teamRoster';
import { and, ne } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { buildTeamShiftCondition } from './teamShifts';

/** This many shifts, with their employees, take about half of a phone's cache. */
const MAX_OFFLINE_SHIFT_COUNT = 2000;

async function listShiftLocations(context: BusinessContext, range: DateRange): Promise<string[]> {
  const rows = await context.database
    .selectDistinct({ location: shifts.location })
    .from(shifts)
    .where(and(buildTeamShiftCondition(context, range), ne(shifts.location, '')));
  const collator = new Intl.Collator(getCountryLanguage(context.business.countryCode), {
    numeric: true,
    caseFirst: 'upper',
  });
  return uniqBy(rows.map((row) => row.location).sort(collator.compare), toLocationKey);
}

/** Moves `range.to` back until the range has at most `MAX_OFFLINE_SHIFT_COUNT` shifts, or no date. */
async function limitRange(context: BusinessContext, range: DateRange): Promise<DateRange> {
  const [firstExcessShift] = await context.database
    .select({ start: shifts.start })
    .from(shifts)
    .where(buildTeamShiftCondition(context, range))
    .orderBy(shifts.start)
    .offset(MAX_OFFLINE_SHIFT_COUNT)
    .limit(1);
  if (!firstExcessShift) return range;
  const excessDate = toBusinessDate(firstExcessShift.start, context.business.timezone);
  return { from: range.from, to: addCalendarDays(excessDate, -1) };
}

/** `offlineRange` includes this week's past dates only if a week from today fits as well. */
export async function getTeamRosterOverview(context: BusinessContext): Promise<TeamRosterOverview> {
  const { business, now } = context;
  const today = toBusinessDate(now, business.timezone);
  const week = getWeekRange(today, business.weekStartsOn);
  const twoWeeks = { from: week.from, to: addCalendarDays(week.to, DAYS_PER_WEEK) };

  let range = await limitRange(context, twoWeeks);
  if (range.to < addCalendarDays(today, DAYS_PER_WEEK - 1))
    range = await limitRange(context, { from: today, to: twoWeeks.to });
  return {
    locations: await listShiftLocations(context, twoWeeks),
    offlineRange: range.from <= range.to ? range : null,
  };
}
