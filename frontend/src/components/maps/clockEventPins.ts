import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { WorkSite } from '@shiftlark/domain/schemas/workSite';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { CLOCK_EVENT_APPEARANCES, WORK_SITE_TONE } from '../../constants/appearances';
import type { MapMarker } from '../../services/PinMap';
import type { MapArea } from './mapShapes';

interface LabeledEvent extends Omit<MapMarker, 'id' | 'coordinate' | 'tone'> {
  event: Pick<ClockEvent, 'id' | 'kind' | 'lat' | 'lng' | 'accuracyM' | 'workSite'>;
}

function buildWorkSiteArea({ lat, lng, radiusM }: WorkSite): MapArea {
  return {
    id: `work-site-${lat},${lng},${radiusM}`,
    center: { latitude: lat, longitude: lng },
    radiusM,
    tone: WORK_SITE_TONE,
  };
}

/** Returns a pin for each event that has a position, and an area for each site and known accuracy. */
export function buildClockEventPins(labeledEvents: LabeledEvent[]): {
  pins: MapMarker[];
  areas: MapArea[];
} {
  const pins: MapMarker[] = [];
  const workSites = compact(labeledEvents.map(({ event }) => event.workSite));
  const areas = uniqBy(workSites.map(buildWorkSiteArea), (area) => area.id);
  for (const { event, ...markerFields } of labeledEvents) {
    const { id, kind, lat, lng, accuracyM } = event;
    if (lat === null || lng === null) continue;

    const coordinate = { latitude: lat, longitude: lng };
    const { tone } = CLOCK_EVENT_APPEARANCES[kind];
    pins.push({ ...markerFields, id, coordinate, tone });
    if (accuracyM !== null)
      areas.push({ id: `accuracy-${id}`, pinId: id, center: coordinate, radiusM: accuracyM, tone });
  }
  return { pins, areas };
}
