import type { ReactNode } from 'react';

import type { TabScreenProps } from '../../navigation/routes';
import { TimesheetWeek } from './TimesheetWeek';

export function TimesheetsScreen({ navigation, route }: TabScreenProps<'Timesheets'>): ReactNode {
  return (
    <TimesheetWeek
      selectedDate={route.params?.date}
      onSelectDate={(date) => navigation.setParams({ date })}
    />
  );
}
