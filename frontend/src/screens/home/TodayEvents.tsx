import { toInstant } from '@shiftlark/domain/businessDate';
import { isPressed } from '@shiftlark/domain/clock/serverEvent';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { Caption } from '../../components/layouts/Caption';
import { Icon } from '../../components/layouts/Icon';
import { IconCircle } from '../../components/layouts/IconCircle';
import { Row } from '../../components/layouts/Row';
import { StatusChip } from '../../components/layouts/StatusChip';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SiteDistanceCaption } from '../../components/maps/SiteDistanceCaption';
import { CLOCK_EVENT_APPEARANCES } from '../../constants/appearances';
import { useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useRecentClockEvents } from '../../contexts/ClockEventsContext';
import { useEventsWithWorkSites } from '../../hooks/useWorkSites';

function SyncStateLabel({ syncState }: Pick<ClockEvent, 'syncState'>): ReactNode {
  const { colors } = useAppTheme();
  if (syncState === 'rejected') return <StatusChip tone="error" label="Not counted" />;

  const isSynced = syncState === 'synced';
  return (
    <Row gap={2}>
      <Icon name={isSynced ? 'check' : 'cellphone'} size={14} color={colors.onSurfaceVariant} />
      <Caption>{isSynced ? 'Sent' : 'Saved on phone'}</Caption>
    </Row>
  );
}

// Memoized, so that a new clock event renders only its own row.
const EventRow = memo(function EventRow({ event }: { event: ClockEvent }): ReactNode {
  const { formatTime } = useBusinessTime();
  const { label, icon, tone } = CLOCK_EVENT_APPEARANCES[event.kind];
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} size={26} isSolid />}
      title={
        <Text variant="bodyMedium">
          <Text variant="titleSmall">{formatTime(event.at)}</Text> {label}
        </Text>
      }
      subtitle={<SiteDistanceCaption event={event} />}
      trailing={<SyncStateLabel syncState={event.syncState} />}
    />
  );
});

export function TodayEvents(): ReactNode {
  const { recentEvents } = useRecentClockEvents();
  const { today, timezone } = useBusinessTime();
  const startOfToday = toInstant(today, '00:00', timezone);
  const phoneEvents = recentEvents.filter((event) => event.at >= startOfToday && isPressed(event));
  const events = useEventsWithWorkSites(phoneEvents, recentEvents);
  if (events.length === 0) return null;

  return (
    <RowGroup title="Today">
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </RowGroup>
  );
}
