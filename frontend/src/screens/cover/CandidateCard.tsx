import { isDateInRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import { formatFullName } from '@shiftlark/domain/personName';
import type { CoverCandidate, ShiftCover } from '@shiftlark/domain/schemas/cover';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '../../components/forms/CallButton';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { Card } from '../../components/layouts/Card';
import { IconLabel } from '../../components/layouts/IconLabel';
import { ListRow } from '../../components/lists/ListRow';
import { spacing } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDuration } from '../../formatting/durations';
import {
  useAssignCandidate,
  useSendDirectOffer,
  useWithdrawDirectOffer,
} from '../../hooks/useCover';
import { WaitingLabel } from '../requests/WaitingLabel';

const WITHDRAWAL_CONFIRMATION = {
  icon: 'account-switch-outline',
  title: 'Undo this offer?',
  message: 'They can still ask for the shift, but it won’t be theirs until that is approved.',
  confirmLabel: 'Undo offer',
  cancelLabel: 'Keep offer',
} as const;

interface CandidateProps {
  cover: ShiftCover;
  candidate: CoverCandidate;
}

function useWeekLabel(shift: Shift): string {
  const { timezone, currentWeek } = useBusinessTime();
  return isDateInRange(toBusinessDate(shift.start, timezone), currentWeek)
    ? 'this week'
    : 'that week';
}

function CandidateLabels({ cover: { shift, canDecide }, candidate }: CandidateProps): ReactNode {
  const weekLabel = useWeekLabel(shift);
  const { weekMinutes, hasWorkedRole } = candidate;
  const weekHours = weekMinutes > 0 ? formatDuration(weekMinutes) : 'No shifts';
  return (
    <>
      {candidate.hasPendingRequest && canDecide && (
        <IconLabel icon="account-switch-outline" tone="primary" label="Has asked for this shift" />
      )}
      {candidate.hasPendingRequest && !canDecide && <WaitingLabel decider="desktop" />}
      {candidate.hasDirectOffer && !candidate.hasPendingRequest && (
        <IconLabel icon="timer-sand" tone="warning" label="Offered, no answer yet" />
      )}
      {shift.role !== '' && (
        <IconLabel
          icon={hasWorkedRole ? 'check-circle-outline' : 'badge-account-outline'}
          tone={hasWorkedRole ? 'success' : 'neutral'}
          label={
            hasWorkedRole ? `Has worked ${shift.role} shifts` : `No recent ${shift.role} shifts`
          }
        />
      )}
      <IconLabel icon="clock-outline" tone="neutral" label={`${weekHours} ${weekLabel}`} />
      {candidate.hasPendingLeave && (
        <IconLabel icon="alert-outline" tone="error" label="Has asked for this time off" />
      )}
      {!candidate.isNotifiable && (
        <IconLabel icon="bell-off-outline" tone="neutral" label="Won’t be notified of an offer" />
      )}
    </>
  );
}

function OfferButton({ cover: { shift }, candidate }: CandidateProps): ReactNode {
  const offer = useSendDirectOffer(shift.id, candidate);
  const withdrawal = useWithdrawDirectOffer(shift.id, candidate.id);
  const label = candidate.hasDirectOffer ? 'Undo offer' : 'Offer';
  return (
    <ConfirmButton
      mode="outlined"
      label={label}
      accessibilityLabel={`${label} to ${formatFullName(candidate)}`}
      isLoading={offer.isPending || withdrawal.isPending}
      confirmation={candidate.hasDirectOffer ? WITHDRAWAL_CONFIRMATION : undefined}
      onPress={candidate.hasDirectOffer ? withdrawal.mutate : offer.mutate}
    />
  );
}

function AssignButton({ cover, candidate }: CandidateProps): ReactNode {
  const assignment = useAssignCandidate(cover, candidate);
  const weekLabel = useWeekLabel(cover.shift);
  const { firstName, weekMinutes, hasPendingRequest } = candidate;
  const newWeekHours = formatDuration(weekMinutes + calculateElapsedMinutes(cover.shift));
  const sentences = [
    !hasPendingRequest && `Do this only if ${firstName} has agreed.`,
    `It brings them to ${newWeekHours} ${weekLabel}.`,
    cover.canDecide ? 'It goes on their roster now.' : 'The office has to approve it first.',
  ];
  return (
    <ConfirmButton
      mode={hasPendingRequest ? 'contained' : 'tonal'}
      label="Give shift"
      accessibilityLabel={`Give shift to ${formatFullName(candidate)}`}
      isLoading={assignment.isPending}
      confirmation={{
        icon: 'account-switch-outline',
        title: `Give ${firstName} this shift?`,
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: cover.canDecide ? 'Give shift' : 'Send to office',
        cancelLabel: 'Cancel',
      }}
      onPress={assignment.mutate}
    />
  );
}

export function CandidateCard(props: CandidateProps): ReactNode {
  const { cover, candidate } = props;
  const name = formatFullName(candidate);
  const isWaitingForOffice = candidate.hasPendingRequest && !cover.canDecide;
  return (
    <Card isPadded={false}>
      <ListRow
        title={name}
        subtitle={<CandidateLabels {...props} />}
        accessory={<CallButton name={name} phone={candidate.phone} />}
      />
      {!isWaitingForOffice && (
        <View style={styles.actions}>
          <FieldRow>
            {!candidate.hasPendingRequest && <OfferButton {...props} />}
            <AssignButton {...props} />
          </FieldRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
