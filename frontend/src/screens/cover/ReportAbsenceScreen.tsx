import { zodResolver } from '@hookform/resolvers/zod';
import { listWorkPeriods } from '@shiftlark/domain/hours/workPeriod';
import { getUnworkedInterval, toCoveringLeavePeriod } from '@shiftlark/domain/roster/cover';
import { type AbsenceForm, absenceFormSchema } from '@shiftlark/domain/schemas/absence';
import { newLeaveRequestSchema } from '@shiftlark/domain/schemas/leaveRequest';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { Screen } from '../../components/layouts/Screen';
import { RowGroup } from '../../components/lists/RowGroup';
import { AbsenceFields, DEFAULT_ABSENCE_VALUES } from '../../components/shifts/AbsenceFields';
import { OwnAbsence } from '../../components/shifts/OwnAbsence';
import { ShiftHeading } from '../../components/shifts/ShiftHeading';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useRecentClockEvents } from '../../contexts/ClockEventsContext';
import { useSession } from '../../contexts/SessionContext';
import { useReportAbsence } from '../../hooks/useAbsences';
import { useRecordId } from '../../hooks/useAppMutation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useShift } from '../../hooks/useShift';
import { useIsOnline } from '../../hooks/useSync';
import type { StackScreenProps } from '../../navigation/routes';
import { LeaveTypeField } from '../roster/leave/LeaveTypeField';

function ReportAbsenceForm({ shift }: { shift: Shift }): ReactNode {
  const { timezone, formatTimeRange } = useBusinessTime();
  const isOnline = useIsOnline();
  const leaveRequestId = useRecordId();
  const { employeeId } = useSession();
  const report = useReportAbsence({ shiftId: shift.id, employeeId }, 'Sent to your managers.');
  const { control, formState, handleSubmit } = useForm<AbsenceForm>({
    resolver: zodResolver(absenceFormSchema),
    defaultValues: DEFAULT_ABSENCE_VALUES,
  });
  const { field: leaveSwitch } = useController({ control, name: 'isLeaveRequested' });
  const workPeriods = listWorkPeriods(useRecentClockEvents().recentEvents);
  const leaveInterval = getUnworkedInterval(shift, workPeriods, useCurrentTime());
  const closeForm = useDiscardConfirmation(formState.isDirty && !shift.absence);

  function sendReport({ reason, note, isLeaveRequested, type }: AbsenceForm): void {
    const period = toCoveringLeavePeriod(leaveInterval, timezone);
    const leave = isLeaveRequested
      ? newLeaveRequestSchema.parse({ ...period, id: leaveRequestId, kind: 'leave', type })
      : undefined;
    report.mutate({ reason, note, leave }, { onSuccess: closeForm });
  }

  // Only the response to a report was lost, or a manager recorded the absence first.
  if (shift.absence && !report.isPending && !report.isSuccess) {
    return (
      <Screen>
        <ShiftHeading shift={shift} />
        <OwnAbsence shift={shift} absence={shift.absence} />
      </Screen>
    );
  }
  return (
    <FormScreen>
      {!isOnline && !report.isError && (
        <Banner
          tone="error"
          icon="phone-outline"
          title="No connection. Phone your manager."
          message="This form only works while you are online."
        />
      )}
      <ShiftHeading shift={shift} />
      <AbsenceFields control={control} privacyHint="Only your managers see the reason and note." />
      <RowGroup>
        <SwitchRow
          icon="calendar-clock-outline"
          name="Request leave"
          description={formatTimeRange(leaveInterval.start, leaveInterval.end)}
          isOn={leaveSwitch.value}
          onChange={leaveSwitch.onChange}
        />
      </RowGroup>
      {leaveSwitch.value && <LeaveTypeField control={control} name="type" />}
      <FormError title="Not sent. Phone your manager now." message={report.errorMessage} />
      <ActionButton
        label={report.isError ? 'Try again' : 'Tell my managers'}
        isLoading={report.isPending}
        onPress={handleSubmit(sendReport)}
      />
      <Caption isCentered>Your team is offered the shift, without your name.</Caption>
    </FormScreen>
  );
}

export function ReportAbsenceScreen({ route }: StackScreenProps<'ReportAbsence'>): ReactNode {
  const query = useShift(route.params.shiftId);
  return query.data ? <ReportAbsenceForm shift={query.data} /> : <Screen query={query} />;
}
