import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';

import { CLOCK_EVENT_APPEARANCES } from '../../constants/clockAppearance';
import type { MapMarker } from '../../services/PinMap';
import type { MapArea } from './mapShapes';

interface LabeledEvent extends Omit<MapMarker, 'id' | 'coordinate' | 'tone'> {
  event: Pick<ClockEvent, 'id' | 'kind' | 'lat' | 'lng' | 'accuracyM'>;
}

/** Returns a pin for each event that has a position, and an area for each known accuracy. */
export function buildClockEventPins(labeledEvents: LabeledEvent[]): {
  pins: MapMarker[];
  areas: MapArea[];
} {
  const pins: MapMarker[] = [];
  const areas: MapArea[] = [];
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
