import type { ReactNode } from 'react';

import { Segments } from '../../components/forms/Segments';
import { OutdatedDataBanner } from '../../components/layouts/OutdatedDataBanner';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useAvailableShifts } from '../../hooks/useAvailableShifts';
import type { TabScreenProps } from '../../navigation/routes';
import { AvailableShiftList } from './available/AvailableShiftList';
import { RosterWeek } from './week/RosterWeek';

type Segment = 'roster' | 'available';

interface RosterSegmentsProps {
  value: Segment;
  onChange: (value: Segment) => void;
}

function RosterSegments({ value, onChange }: RosterSegmentsProps): ReactNode {
  const shiftCount = useAvailableShifts().data?.shifts.length;
  const segments: [Segment, string][] = [
    ['roster', 'My roster'],
    ['available', shiftCount ? `Available shifts (${shiftCount})` : 'Available shifts'],
  ];

  return (
    <Segments accessibilityLabel="Show" segments={segments} value={value} onChange={onChange} />
  );
}

/** The route's params are the screen's only state, so a notification tap can set any of it. */
export function RosterScreen({ navigation, route }: TabScreenProps<'Roster'>): ReactNode {
  const { today } = useBusinessTime();
  const { segment = 'roster', date = today, showsAllRequests = false } = route.params ?? {};

  function selectDate(selectedDate: string): void {
    // Without a date the screen follows today into the next week.
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  const header = (
    <>
      <RosterSegments
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value, showsAllRequests: false })}
      />
      <OutdatedDataBanner />
    </>
  );
  return segment === 'roster' ? (
    <RosterWeek header={header} date={date} onSelectDate={selectDate} />
  ) : (
    <AvailableShiftList
      header={header}
      showsAllRequests={showsAllRequests}
      onShowAllRequests={() => navigation.setParams({ showsAllRequests: true })}
    />
  );
}
