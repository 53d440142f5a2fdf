import { isPressed } from '@shiftlark/domain/clock/serverEvent';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { compact } from 'es-toolkit/array/compact';
import { type ReactNode, useState } from 'react';
import { Avatar, Text, TouchableRipple } from 'react-native-paper';

import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { StatusChip } from '../../../components/layouts/StatusChip';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ClockEventMap } from '../../../components/maps/ClockEventMap';
import { SiteDistanceCaption } from '../../../components/maps/SiteDistanceCaption';
import {
  CLOCK_EVENT_APPEARANCES,
  REJECTION_LABELS,
  REVIEW_REASON_APPEARANCES,
} from '../../../constants/appearances';
import { useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDistance } from '../../../formatting/distances';
import { useEventsWithWorkSites } from '../../../hooks/useWorkSites';

const BADGE_DIAMETER = 26;

function EventStatus({ event }: { event: ClockEvent }): ReactNode {
  if (event.syncState === 'rejected') return <StatusChip tone="error" label="Not counted" />;
  if (event.lat === null) return <StatusChip tone="neutral" label="No location" />;
  if (event.accuracyM === null) return null;
  return <Caption>{`±${formatDistance(Math.ceil(event.accuracyM))}`}</Caption>;
}

function listNotes(event: ClockEvent): string[] {
  return compact([
    event.syncState === 'local' && 'Saved on phone',
    event.rejectionReason && REJECTION_LABELS[event.rejectionReason],
    event.hasClockSkew && REVIEW_REASON_APPEARANCES.clock_skew.label,
    event.isLocationMocked && REVIEW_REASON_APPEARANCES.mocked_location.label,
  ]);
}

interface ClockEventRowProps {
  event: ClockEvent;
  pinNumber: number;
  isSelected: boolean;
  onPress: () => void;
}

function ClockEventRow({ event, pinNumber, isSelected, onPress }: ClockEventRowProps): ReactNode {
  const { colors, fonts, tones } = useAppTheme();
  const { formatTimeWithWeekday } = useBusinessTime();
  const { label, tone } = CLOCK_EVENT_APPEARANCES[event.kind];
  const notes = listNotes(event);

  return (
    <TouchableRipple
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={isSelected && { backgroundColor: colors.primaryContainer }}
    >
      <ListRow
        leading={
          <Avatar.Text
            label={String(pinNumber)}
            size={BADGE_DIAMETER}
            color={tones[tone].onMain}
            maxFontSizeMultiplier={1}
            labelStyle={fonts.labelMedium}
            style={{ backgroundColor: tones[tone].main }}
          />
        }
        title={
          <Text variant="bodyMedium">
            <Text variant="titleSmall">{formatTimeWithWeekday(event.at, event.date)}</Text> {label}
          </Text>
        }
        subtitle={
          <>
            <SiteDistanceCaption event={event} />
            {notes.length > 0 && <Caption>{notes.join(' · ')}</Caption>}
          </>
        }
        trailing={<EventStatus event={event} />}
      />
    </TouchableRipple>
  );
}

/** The clock events that a phone recorded, on the map and as a list. */
export function ClockTimes({ clockEvents }: { clockEvents: ClockEvent[] }): ReactNode {
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const phoneEvents = useEventsWithWorkSites(clockEvents.filter(isPressed));
  if (phoneEvents.length === 0) return null;

  return (
    <>
      <Card isPadded={false}>
        <ClockEventMap
          clockEvents={phoneEvents}
          selectedEventId={selectedEventId}
          onSelectEvent={setSelectedEventId}
        />
      </Card>
      <RowGroup>
        {phoneEvents.map((event, index) => (
          <ClockEventRow
            key={event.id}
            event={event}
            pinNumber={index + 1}
            isSelected={event.id === selectedEventId}
            onPress={() => setSelectedEventId(event.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
