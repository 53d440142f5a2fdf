import { formatFullName } from '@shiftlark/domain/personName';
import { type ReactNode, useState } from 'react';

import { useScreenTitle } from '../../hooks/useAppNavigation';
import { useTimesheetOwner } from '../../hooks/useTimesheets';
import type { StackScreenProps, TabScreenProps } from '../../navigation/routes';
import { TimesheetWeek } from './TimesheetWeek';

export function EmployeeTimesheetsScreen({
  route,
}: StackScreenProps<'EmployeeTimesheets'>): ReactNode {
  const { id, name } = useTimesheetOwner(route.params.employeeId);
  const [selectedDate, setSelectedDate] = useState(route.params.date);
  useScreenTitle(name && formatFullName(name));
  return (
    <TimesheetWeek employeeId={id} selectedDate={selectedDate} onSelectDate={setSelectedDate} />
  );
}

export function TimesheetsScreen({ navigation, route }: TabScreenProps<'Timesheets'>): ReactNode {
  return (
    <TimesheetWeek
      selectedDate={route.params?.date}
      onSelectDate={(date) => navigation.setParams({ date })}
    />
  );
}
