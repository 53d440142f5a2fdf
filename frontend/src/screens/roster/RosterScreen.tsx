import type { ReactNode } from 'react';

import { OutdatedDataBanner } from '../../components/layouts/OutdatedDataBanner';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import type { TabScreenProps } from '../../navigation/routes';
import { AvailableShiftList } from './available/AvailableShiftList';
import { RosterSegments } from './RosterSegments';
import { RosterWeek } from './week/RosterWeek';

/** The route's params are the screen's only state, so a notification tap can set any of it. */
export function RosterScreen({ navigation, route }: TabScreenProps<'Roster'>): ReactNode {
  const { today } = useBusinessTime();
  const { segment = 'roster', date = today } = route.params ?? {};

  function selectDate(selectedDate: string): void {
    // Without a date the screen follows today into the next week.
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  const header = (
    <>
      <RosterSegments
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      <OutdatedDataBanner />
    </>
  );
  return segment === 'roster' ? (
    <RosterWeek header={header} date={date} onSelectDate={selectDate} />
  ) : (
    <AvailableShiftList header={header} />
  );
}
