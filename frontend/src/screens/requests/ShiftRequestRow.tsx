import { formatFullName } from '@shiftlark/domain/personName';
import type { ClashingLeave } from '@shiftlark/domain/schemas/shiftRequest';
import type { TeamShiftRequest } from '@shiftlark/domain/schemas/teamRequest';
import { uniq } from 'es-toolkit/array/uniq';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/forms/ActionButton';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { Caption } from '../../components/layouts/Caption';
import { IconLabel } from '../../components/layouts/IconLabel';
import { PersonRow } from '../../components/lists/PersonRow';
import { DeclineDialog } from '../../components/modals/DeclineDialog';
import { spacing } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDuration } from '../../formatting/durations';
import { joinParts } from '../../formatting/joinParts';
import { formatLeaveDates, formatLeaveTimes } from '../../formatting/roster';
import { useDecideShiftRequest } from '../../hooks/useTeamRequests';
import { WaitingLabel } from './WaitingLabel';

function getClashTitle({ kind, isPending }: ClashingLeave): string {
  if (kind === 'leave') return isPending ? 'Has asked for leave' : 'On leave';
  return isPending ? 'Has asked to be unavailable' : 'Unavailable';
}

interface RequestButtonsProps {
  request: TeamShiftRequest;
  clashLabels: string[];
}

function RequestButtons({ request, clashLabels }: RequestButtonsProps): ReactNode {
  const approval = useDecideShiftRequest(request, 'approved');
  const decline = useDecideShiftRequest(request, 'declined');
  const [isDeclining, setIsDeclining] = useState(false);
  const name = formatFullName(request.employee);
  const { firstName } = request.employee;
  const clashConfirmation = {
    icon: 'alert-outline',
    title: `Give ${firstName} this shift?`,
    message: `${clashLabels.join('. ')}.`,
    confirmLabel: 'Approve anyway',
    cancelLabel: 'Cancel',
  } as const;

  return (
    <View style={styles.buttons}>
      <FieldRow>
        <ActionButton
          mode="outlined"
          tone="error"
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          isDisabled={approval.isPending || decline.isSuccess}
          onPress={() => setIsDeclining(true)}
        />
        <ConfirmButton
          label="Approve"
          accessibilityLabel={`Approve ${name}`}
          isLoading={approval.isPending}
          isDisabled={decline.isSuccess || request.isAfterEmployment}
          confirmation={clashLabels.length > 0 ? clashConfirmation : undefined}
          onPress={() => approval.mutate({})}
        />
      </FieldRow>
      {isDeclining && (
        <DeclineDialog
          title={`Decline ${firstName}’s request?`}
          accessibilityLabel="Decline request"
          isReasonRequired={false}
          mutation={decline}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </View>
  );
}

interface ShiftRequestRowProps {
  request: TeamShiftRequest;
  isShiftOpen: boolean;
}

/** Shows who asked for a shift, with Approve and Decline if the caller can decide. */
export function ShiftRequestRow({ request, isShiftOpen }: ShiftRequestRowProps): ReactNode {
  const { today, formatDateTime, formatTimeOfDay } = useBusinessTime();
  const { employee, createdAt, weekMinutes, otherDecider, clashingLeave = [] } = request;
  if (request.status === 'approved')
    return <PersonRow person={employee} subtitle="Working this shift" />;

  const clashLabels = uniq(
    clashingLeave.map((leave) =>
      joinParts(
        getClashTitle(leave),
        formatLeaveTimes(leave, formatTimeOfDay) ?? formatLeaveDates(leave, today),
      ),
    ),
  );
  if (request.isAfterEmployment) clashLabels.push('After their last day');

  return (
    <>
      <PersonRow
        person={employee}
        subtitle={
          <>
            <Caption>{`Requested: ${formatDateTime(createdAt)}`}</Caption>
            {weekMinutes !== undefined && (
              <Caption>{`${formatDuration(weekMinutes)} that week, with this shift`}</Caption>
            )}
            {clashLabels.map((label) => (
              <IconLabel key={label} icon="alert-outline" tone="error" label={label} />
            ))}
            {isShiftOpen && otherDecider && <WaitingLabel decider={otherDecider} />}
          </>
        }
      />
      {isShiftOpen && !otherDecider && (
        <RequestButtons request={request} clashLabels={clashLabels} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
