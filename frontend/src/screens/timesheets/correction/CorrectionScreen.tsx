import type { DefaultBreakPolicy } from '@shiftlark/domain/hours/defaultBreak';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../../components/layouts/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useMissedPress } from '../../../hooks/useClockEvents';
import {
  type EmployeeDay,
  type TimesheetOwner,
  useTimesheetDay,
  useTimesheetOwner,
} from '../../../hooks/useTimesheets';
import type { StackScreenProps } from '../../../navigation/routes';
import { hasRecords } from '../dayStatus';
import { CorrectionForm } from './CorrectionForm';
import { useCorrectionDraft } from './useCorrectionDraft';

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
  working: {
    icon: 'clock-outline',
    title: 'You are still clocked on',
    message: 'Carry on with your shift, and correct this day after you clock off.',
  },
} as const;

interface CorrectionContentProps {
  day: EmployeeDay;
  owner: TimesheetOwner;
  policy: DefaultBreakPolicy;
}

function CorrectionContent({ day, owner, policy }: CorrectionContentProps): ReactNode {
  const { today } = useBusinessTime();
  const missedPress = useMissedPress();
  const draft = useCorrectionDraft(day, owner, policy);

  // Computed once, so that a refetch cannot unmount a form with unsaved input.
  const [notice] = useState(() => {
    if (day.date > today) return BLOCKING_NOTICES.future;
    if (day.hasPendingCorrection) return BLOCKING_NOTICES.pending;
    if (owner.isSelf && day.status === 'open' && !missedPress) return BLOCKING_NOTICES.working;
    return null;
  });

  if (!notice) return <CorrectionForm day={day} owner={owner} draft={draft} />;
  return (
    <Screen>
      <EmptyState {...notice} />
    </Screen>
  );
}

export function CorrectionScreen({ route }: StackScreenProps<'Correction'>): ReactNode {
  const { date, employeeId } = route.params;
  const owner = useTimesheetOwner(employeeId);
  const { query, day } = useTimesheetDay(date, employeeId);
  // Without a download, an employee corrects the day from what is on their phone.
  const isDayReady =
    query.data !== undefined || (owner.isSelf && (query.isFetched || hasRecords(day)));

  if (isDayReady && owner.policy)
    return <CorrectionContent day={day} owner={owner} policy={owner.policy} />;
  return <Screen query={isDayReady ? owner.query : query} />;
}
