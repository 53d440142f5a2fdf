import { addCalendarDays } from '@shiftlark/domain/businessDate';
import { isClockOffOverdue } from '@shiftlark/domain/hours/timesheetReview';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../../components/layouts/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useMissedPress } from '../../../hooks/useOpenWorkPeriod';
import { useTimesheetDay, useTimesheetOwner } from '../../../hooks/useTimesheets';
import type { StackScreenProps } from '../../../navigation/routes';
import { findCorrectionBlocker, hasRecords } from '../dayStatus';
import { CorrectionForm } from './CorrectionForm';
import { StartCorrectionForm } from './StartCorrectionForm';
import { type DraftSources, useCorrectionDrafts } from './useCorrectionDrafts';

const BLOCKING_NOTICES = {
  future: {
    icon: 'calendar-clock-outline',
    title: 'This day is still to come',
    message: 'Choose today or an earlier day.',
  },
  pending: {
    icon: 'timer-sand',
    title: 'A correction is already waiting',
    message: 'It has to be approved, declined or withdrawn before this day can be corrected again.',
  },
} as const;

function CorrectionContent(sources: DraftSources): ReactNode {
  const { day, owner } = sources;
  const { today } = useBusinessTime();
  const now = useCurrentTime();
  const missedPress = useMissedPress();
  const { dayDraft, startDraft } = useCorrectionDrafts(sources);
  // Both are computed once, so that a refetch cannot unmount a form with unsaved input.
  const [blocker] = useState(findCorrectionBlocker(day, owner.isSelf, today));
  const [hasFinished, setHasFinished] = useState(
    owner.isSelf ? missedPress !== null : isClockOffOverdue(day, now),
  );
  const switchForm = (): void => setHasFinished(!hasFinished);

  if (blocker) {
    return (
      <Screen>
        <EmptyState {...BLOCKING_NOTICES[blocker]} />
      </Screen>
    );
  }
  if (startDraft && !hasFinished)
    return (
      <StartCorrectionForm day={day} owner={owner} draft={startDraft} onSwitchForm={switchForm} />
    );
  return (
    <CorrectionForm
      day={day}
      owner={owner}
      draft={dayDraft}
      onSwitchForm={startDraft && switchForm}
    />
  );
}

export function CorrectionScreen({ route }: StackScreenProps<'Correction'>): ReactNode {
  const { date, employeeId, sourceDate } = route.params;
  const owner = useTimesheetOwner(employeeId);
  const { query, day } = useTimesheetDay(date, employeeId);
  const sourceWeek = useTimesheetDay(sourceDate ?? date, employeeId);
  const sourceDay = sourceWeek.getDay(sourceDate ?? addCalendarDays(date, -1));
  // Without a download, an employee corrects the day from what is on their phone.
  const isDayReady =
    query.data !== undefined || (owner.isSelf && (query.isFetched || hasRecords(day)));

  if (isDayReady && owner.policy)
    return (
      <CorrectionContent day={day} sourceDay={sourceDay} owner={owner} policy={owner.policy} />
    );
  return <Screen query={isDayReady ? owner.query : query} />;
}
