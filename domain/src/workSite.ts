import { compact } from 'es-toolkit/array/compact';
import { minBy } from 'es-toolkit/array/minBy';
import haversineDistance from 'haversine-distance';

import type { ClockEvent } from './schemas/clockEvent';
import type { RosteredShift } from './schemas/timesheet';
import type { WorkSite } from './schemas/workSite';

export type LocatedEvent = Pick<ClockEvent, 'lat' | 'lng' | 'accuracyM' | 'workSite'>;

export interface ShiftWithWorkSite extends RosteredShift {
  /** Null when the shift's location has no published coordinates. */
  workSite: WorkSite | null;
}

export interface SiteDistance {
  workSite: WorkSite;
  /** From the site's centre. */
  distanceM: number;
  /** `uncertain`: `distanceM` exceeds `radiusM` by at most `accuracyM`, or `accuracyM` is null. */
  proximity: 'on_site' | 'uncertain' | 'off_site';
}

/** Returns null for an event that has no position or no work site. */
export function measureSiteDistance(event: LocatedEvent): SiteDistance | null {
  const { lat, lng, accuracyM, workSite } = event;
  if (lat === null || lng === null || !workSite) return null;

  const distanceM = Math.round(haversineDistance({ lat, lng }, workSite));
  if (distanceM <= workSite.radiusM) return { workSite, distanceM, proximity: 'on_site' };
  const isBeyondAccuracy = accuracyM !== null && distanceM - accuracyM > workSite.radiusM;
  return { workSite, distanceM, proximity: isBeyondAccuracy ? 'off_site' : 'uncertain' };
}

export function isOffSite(event: LocatedEvent): boolean {
  return measureSiteDistance(event)?.proximity === 'off_site';
}

/**
 * Returns the nearest work site among the shifts of the work period up to `event`, so that neither
 * a late `shift_off` nor a move to a second site is flagged as off site. `relatedEvents` must include
 * the work period's `shift_on`.
 */
export function findWorkSite(
  event: ClockEvent,
  relatedEvents: ClockEvent[],
  rosteredShifts: ShiftWithWorkSite[],
): WorkSite | null {
  const shiftOnEvent = relatedEvents.find(({ id }) => id === event.shiftOnEventId) ?? event;
  const workedShifts = rosteredShifts.filter(
    ({ id, start, end }) =>
      id === event.shiftId ||
      id === shiftOnEvent.shiftId ||
      (start <= event.at && shiftOnEvent.at < end),
  );
  const distances = workedShifts.map(({ workSite }) => measureSiteDistance({ ...event, workSite }));
  const nearest = minBy(
    compact(distances),
    ({ distanceM, workSite }) => distanceM - workSite.radiusM,
  );
  if (!nearest) return null;

  const mayBeAtUnmappedLocation = nearest.proximity !== 'on_site' && distances.includes(null);
  return mayBeAtUnmappedLocation ? null : nearest.workSite;
}
