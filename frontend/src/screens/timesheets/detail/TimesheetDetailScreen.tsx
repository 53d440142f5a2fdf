import { listReviewItemReasons } from '@shiftlark/domain/hours/timesheetReview';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { IconAction } from '../../../components/forms/IconAction';
import { Banner } from '../../../components/layouts/Banner';
import { Caption } from '../../../components/layouts/Caption';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { useIsLargeText } from '../../../components/layouts/useIsLargeText';
import { REVIEW_REASON_APPEARANCES } from '../../../constants/appearances';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDateWithYear } from '../../../formatting/dates';
import { useScreenTitle } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useCanReviewOwnHours } from '../../../hooks/useReviewItems';
import { type EmployeeDay, useTimesheetDay, useTimesheetOwner } from '../../../hooks/useTimesheets';
import type { StackScreenProps } from '../../../navigation/routes';
import { ReviewActions } from '../../review/ReviewActions';
import { describeProblem, findCorrectionBlocker, hasRecords } from '../dayStatus';
import { OwnerRow } from '../OwnerRow';
import { ClockTimes } from './ClockTimes';
import { CorrectionHistory, DecidedCorrection } from './CorrectionHistory';
import { CutOffNotices } from './CutOffNotices';
import { HoursBreakdown } from './HoursBreakdown';
import { PendingCorrection, QueuedCorrectionCard } from './UndecidedCorrections';

/** One banner for each review reason of `day`. A pending correction's card replaces the banners. */
function ReviewNotices({ day, isReviewer }: { day: EmployeeDay; isReviewer: boolean }): ReactNode {
  const now = useCurrentTime();
  if (day.pendingCorrection) return null;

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
  if (findCorrectionBlocker(day, isOwnDay, today) || day.queuedCorrection?.errorCode) return null;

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
  const now = useCurrentTime();
  const owner = useTimesheetOwner(employeeId);
  const canReviewOwnHours = useCanReviewOwnHours();
  const isReviewer = employeeId !== undefined && (!owner.isSelf || canReviewOwnHours);
  const { query, day } = useTimesheetDay(date, employeeId);
  const latestCorrection = day.corrections.at(-1);
  const dateStyle = useIsLargeText() ? 'short' : 'long';
  useScreenTitle(formatDateWithYear(date, dateStyle, useBusinessTime().today));

  if (!query.data && !hasRecords(day)) {
    return <Screen query={query} />;
  }

  const messageButton = (
    <IconAction
      icon="message-outline"
      label="Send a message"
      onPress={() =>
        navigation.navigate('MessageThread', { threadEmployeeId: owner.id }, { pop: true })
      }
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
    <Screen key={day.pendingCorrection?.id}>
      {query.data && <QueryStatus query={query} />}
      {!query.data && query.error && (
        <Caption isCentered>Showing only the times that are on this phone</Caption>
      )}
      {isReviewer && <OwnerRow owner={owner} accessory={!owner.isSelf && messageButton} />}
      <QueuedCorrectionCard day={day} employeeId={owner.id} />
      <PendingCorrection day={day} employeeId={owner.id} isReviewer={isReviewer} />
      {latestCorrection && <DecidedCorrection day={day} correction={latestCorrection} />}
      <ReviewNotices day={day} isReviewer={isReviewer} />
      <CutOffNotices sourceDay={day} employeeId={employeeId} />
      {hasProblem && actions}
      <ClockTimes clockEvents={day.clockEvents} />
      <HoursBreakdown day={day} policy={owner.policy} />
      <TimezoneNotice />
      {!hasProblem && actions}
      <CorrectionHistory day={day} />
    </Screen>
  );
}
