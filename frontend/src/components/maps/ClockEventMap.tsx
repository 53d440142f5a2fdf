import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { ReactNode } from 'react';

import { CLOCK_EVENT_APPEARANCES } from '../../constants/clockAppearance';
import { buildClockEventPins } from './clockEventPins';
import { FittedPinMap } from './FittedPinMap';
import { MapNotice } from './MapNotice';
import { WorkSiteLegend } from './WorkSiteLegend';

interface ClockEventMapProps {
  /** In order. A pin's number is its event's index + 1, so an event with no position leaves a gap. */
  clockEvents: ClockEvent[];
  selectedEventId?: string;
  onSelectEvent?: (eventId: string) => void;
}

/** One employee's clock events as numbered pins. It fills the width of its parent. */
export function ClockEventMap({
  clockEvents,
  selectedEventId,
  onSelectEvent,
}: ClockEventMapProps): ReactNode {
  const { pins, areas } = buildClockEventPins(
    clockEvents.map((event, index) => ({
      event,
      label: String(index + 1),
      accessibilityLabel: `${index + 1}. ${CLOCK_EVENT_APPEARANCES[event.kind].label}`,
      isSelected: event.id === selectedEventId,
      onPress: onSelectEvent && (() => onSelectEvent(event.id)),
    })),
  );

  if (pins.length === 0)
    return <MapNotice title="No locations recorded" message="There is no map for this day." />;
  return (
    <>
      <FittedPinMap pins={pins} areas={areas} />
      <WorkSiteLegend clockEvents={clockEvents} />
    </>
  );
}
