import { isServerEvent } from '@shiftlark/domain/clock/serverEvent';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { type ReactNode, useState } from 'react';

import { Card } from '../../../components/layouts/Card';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ClockEventMap } from '../../../components/maps/ClockEventMap';
import { useEventsWithWorkSites } from '../../../hooks/useWorkSites';
import { ClockEventRow } from './ClockEventRow';

/** The day's presses, on the map and as a list. */
export function ClockTimes({ clockEvents }: { clockEvents: ClockEvent[] }): ReactNode {
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const presses = useEventsWithWorkSites(clockEvents.filter((event) => !isServerEvent(event)));
  if (presses.length === 0) return null;

  return (
    <>
      <Card isPadded={false}>
        <ClockEventMap
          clockEvents={presses}
          selectedEventId={selectedEventId}
          onSelectEvent={setSelectedEventId}
        />
      </Card>
      <RowGroup>
        {presses.map((event, index) => (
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
