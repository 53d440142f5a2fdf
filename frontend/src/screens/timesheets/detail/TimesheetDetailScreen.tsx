import type { ReactNode } from 'react';

import { IconAction } from '../../../components/forms/IconAction';
import { Caption } from '../../../components/layouts/Caption';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { formatDate } from '../../../formatting/dates';
import { useScreenTitle } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTimesheetDay, useTimesheetOwner } from '../../../hooks/useTimesheets';
import type { StackScreenProps } from '../../../navigation/routes';
import { ReviewActions } from '../../review/ReviewActions';
import { describeProblem, hasRecords } from '../dayStatus';
import { OwnerRow } from '../OwnerRow';
import { ClockTimes } from './ClockTimes';
import { CorrectionButton } from './CorrectionButton';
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
  const now = useCurrentTime();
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

  const messageButton = (
    <IconAction
      icon="message-outline"
      label="Send a message"
      onPress={() => navigation.navigate('MessageThread', { threadEmployeeId: owner.id })}
    />
  );
  // A problem's actions follow its notice. Hours are confirmed below them, after they are read.
  const hasProblem = describeProblem(day, now) !== null;
  const actions = (
    <>
      {isReviewer && <ReviewActions day={day} employeeId={owner.id} />}
      <CorrectionButton
        day={day}
        isOwnDay={owner.isSelf}
        onPress={() => navigation.navigate('Correction', route.params)}
      />
    </>
  );

  return (
    // The key returns the screen to its top, where a new correction appears.
    <Screen key={String(day.hasPendingCorrection)}>
      {query.data && <QueryStatus query={query} />}
      {!query.data && query.error && (
        <Caption isCentered>Showing only the times that are on this phone</Caption>
      )}
      {isReviewer && <OwnerRow owner={owner} accessory={!owner.isSelf && messageButton} />}
      <QueuedCorrectionCard day={day} />
      <PendingCorrection day={day} isReviewer={isReviewer} />
      {latestCorrection && <DecidedCorrection day={day} correction={latestCorrection} />}
      <ReviewNotices day={day} isReviewer={isReviewer} />
      {hasProblem && actions}
      <ClockTimes clockEvents={day.clockEvents} />
      <HoursBreakdown day={day} policy={owner.policy} />
      <TimezoneNotice />
      {!hasProblem && actions}
      <CorrectionHistory day={day} />
    </Screen>
  );
}
