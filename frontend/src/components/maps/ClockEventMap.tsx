import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { LocatedEvent } from '@shiftlark/domain/workSite';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLOCK_EVENT_APPEARANCES, WORK_SITE_TONE } from '../../constants/appearances';
import { spacing, useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { Row } from '../layouts/Row';
import { buildClockEventPins } from './clockEventPins';
import { FittedPinMap } from './FittedPinMap';
import { MapNotice } from './MapNotice';
import { getAreaColors } from './mapShapes';

/** The legend for the work site circles on a map of `clockEvents`. */
function WorkSiteLegend({ clockEvents }: { clockEvents: LocatedEvent[] }): ReactNode {
  const { fillColor, strokeColor } = getAreaColors(useAppTheme(), WORK_SITE_TONE);
  const locations = uniq(compact(clockEvents.map((event) => event.workSite?.location)));
  if (locations.length === 0) return null;

  return (
    <Row style={styles.legend}>
      <View style={[styles.swatch, { backgroundColor: fillColor, borderColor: strokeColor }]} />
      <Caption style={styles.label}>{`Work site: ${locations.join(', ')}`}</Caption>
    </Row>
  );
}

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

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  swatch: { width: 14, height: 14, borderRadius: 7, borderWidth: 1 },
  label: { flex: 1 },
});
