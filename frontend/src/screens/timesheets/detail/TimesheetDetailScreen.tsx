import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Caption } from '../../../components/layouts/Caption';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { useTimesheetOwner } from '../../../hooks/timesheets/useTimesheetOwner';
import { useTimesheetDay } from '../../../hooks/timesheets/useTimesheetWeek';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import type { StackScreenProps } from '../../../navigation/routes';
import { ReviewActions } from '../../review/ReviewActions';
import { hasRecords } from '../dayStatus';
import { OwnerRow } from '../OwnerRow';
import { ClockTimes } from './ClockTimes';
import { CorrectionHistory, DecidedCorrection } from './CorrectionHistory';
import { HoursBreakdown } from './HoursBreakdown';
import { PendingCorrection } from './PendingCorrection';
import { QueuedCorrectionCard } from './QueuedCorrectionCard';
import { ReviewNotices } from './ReviewNotices';

export function TimesheetDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TimesheetDetail'>): ReactNode {
  const { date, employeeId } = route.params;
  const isReviewer = employeeId !== undefined;
  const { today } = useBusinessTime();
  const owner = useTimesheetOwner(employeeId);
  const { query, day } = useTimesheetDay(date, employeeId);
  const latestCorrection = day.corrections.at(-1);
  useScreenTitle(formatDate(date, 'long'));

  if (!query.data && !hasRecords(day)) {
    return (
      <Screen>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  return (
    <Screen>
      {query.data && <QueryStatus query={query} />}
      {!query.data && query.error && (
        <Caption isCentered>Showing only the times that are on this phone</Caption>
      )}
      {isReviewer && <OwnerRow owner={owner} />}
      <QueuedCorrectionCard day={day} />
      <PendingCorrection day={day} isReviewer={isReviewer} />
      {latestCorrection && <DecidedCorrection day={day} correction={latestCorrection} />}
      <ReviewNotices day={day} isReviewer={isReviewer} />
      <ClockTimes clockEvents={day.clockEvents} />
      <HoursBreakdown day={day} policy={owner.policy} />
      <TimezoneNotice />
      {isReviewer && <ReviewActions day={day} employeeId={owner.id} />}
      {!day.hasPendingCorrection && !day.queuedCorrection && date <= today && (
        <ActionButton
          mode="outlined"
          icon="pencil-outline"
          label={owner.isSelf ? 'Request a correction' : 'Correct these times'}
          onPress={() => navigation.navigate('Correction', route.params)}
        />
      )}
      <CorrectionHistory day={day} />
    </Screen>
  );
}
