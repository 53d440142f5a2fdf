import { listReviewItemReasons } from '@shiftlark/domain/hours/timesheetReview';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { IconAction } from '../../../components/forms/IconAction';
import { Banner } from '../../../components/layouts/Banner';
import { Caption } from '../../../components/layouts/Caption';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { REVIEW_REASON_APPEARANCES } from '../../../constants/appearances';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { useScreenTitle } from '../../../hooks/useAppNavigation';
import { useMissedPress } from '../../../hooks/useClockEvents';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { type EmployeeDay, useTimesheetDay, useTimesheetOwner } from '../../../hooks/useTimesheets';
import type { StackScreenProps } from '../../../navigation/routes';
import { ReviewActions } from '../../review/ReviewActions';
import { describeProblem, hasRecords } from '../dayStatus';
import { OwnerRow } from '../OwnerRow';
import { ClockTimes } from './ClockTimes';
import { CorrectionHistory, DecidedCorrection } from './CorrectionHistory';
import { HoursBreakdown } from './HoursBreakdown';
import { PendingCorrection, QueuedCorrectionCard } from './UndecidedCorrections';

/** One banner for each review reason of `day`. A pending correction's card replaces the banners. */
function ReviewNotices({ day, isReviewer }: { day: EmployeeDay; isReviewer: boolean }): ReactNode {
  const now = useCurrentTime();
  if (day.hasPendingCorrection) return null;

  return listReviewItemReasons(day, now).map((reason) => {
    const { label, icon, tone, explanation } = REVIEW_REASON_APPEARANCES[reason];
    const nextStep = !isReviewer && tone === 'warning' ? ' A manager will check it.' : '';
    return (
      <Banner key={reason} tone={tone} icon={icon} title={label} message={explanation + nextStep} />
    );
  });
}

interface CorrectionButtonProps {
  day: EmployeeDay;
  isOwnDay: boolean;
  onPress: () => void;
}

/** Offers the correction form only for a day that can be corrected now. */
function CorrectionButton({ day, isOwnDay, onPress }: CorrectionButtonProps): ReactNode {
  const { today } = useBusinessTime();
  const missedPress = useMissedPress();
  if (day.hasPendingCorrection || day.queuedCorrection || day.date > today) return null;
  if (isOwnDay && day.status === 'open' && !missedPress)
    return <Caption isCentered>You can correct this day after you clock off.</Caption>;

  return (
    <ActionButton
      mode="outlined"
      icon="pencil-outline"
      label={isOwnDay ? 'Request a correction' : 'Correct these times'}
      onPress={onPress}
    />
  );
}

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
    return <Screen query={query} />;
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
