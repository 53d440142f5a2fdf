import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layouts/Banner';
import { formatDate } from '../../../formatting/dates';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { type EmployeeDay, useTimesheetDay } from '../../../hooks/useTimesheets';
import { lacksCutOffWork } from '../dayStatus';

interface CutOffNoticesProps {
  sourceDay: EmployeeDay;
  employeeId: string | undefined;
}

function CutOffNotice({
  date,
  sourceDay,
  employeeId,
}: CutOffNoticesProps & { date: string }): ReactNode {
  const navigation = useAppNavigation();
  const { day } = useTimesheetDay(date, employeeId);
  if (!lacksCutOffWork(day, sourceDay.cutOffEvents)) return null;

  return (
    <Banner
      tone="warning"
      icon="calendar-clock-outline"
      message={`The times clocked on ${formatDate(date, 'long')} are not counted.`}
      action={{
        label: 'Add that day',
        onPress: () =>
          navigation.navigate('Correction', { date, employeeId, sourceDate: sourceDay.date }),
      }}
    />
  );
}

/** Offers a correction for each later date that has clock events in the work period of `sourceDay`. */
export function CutOffNotices(props: CutOffNoticesProps): ReactNode {
  const dates = uniq(props.sourceDay.cutOffEvents.map((event) => event.date));
  return dates.map((date) => <CutOffNotice key={date} date={date} {...props} />);
}
