import { zodResolver } from '@hookform/resolvers/zod';
import { findFirstLeaveDate } from '@shiftlark/domain/roster/leaveDates';
import { sliceLeave } from '@shiftlark/domain/roster/leaveEndings';
import { createLeaveEndingFormSchema } from '@shiftlark/domain/schemas/leaveEnding';
import { formatWeekdays } from '@shiftlark/domain/weekdays';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FormError } from '../../../components/forms/FormError';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PickerField } from '../../../components/forms/PickerField';
import { Banner } from '../../../components/layouts/Banner';
import { DetailRow } from '../../../components/lists/DetailRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDateWithYear } from '../../../formatting/dates';
import { joinParts } from '../../../formatting/joinParts';
import { formatLeaveTimes, getLeaveReason } from '../../../formatting/roster';
import { useOpenRoster } from '../../../hooks/useAppNavigation';
import { useEndUnavailability } from '../../../hooks/useLeave';
import type { StackScreenProps } from '../../../navigation/routes';

export function EndUnavailabilityScreen({
  route,
}: StackScreenProps<'EndUnavailability'>): ReactNode {
  const { leaveBlockId, series, date } = route.params;
  const { today, formatTimeOfDay } = useBusinessTime();
  const openRoster = useOpenRoster();
  const { mutate, errorMessage, isPending } = useEndUnavailability(leaveBlockId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createLeaveEndingFormSchema(series, today)),
    defaultValues: { availableFrom: date > today ? date : today },
    mode: 'onChange',
  });
  const availableFrom = useWatch({ control, name: 'availableFrom' });
  const firstRemovedDate = findFirstLeaveDate(sliceLeave(series, availableFrom));

  return (
    <FormScreen>
      <RowGroup>
        <DetailRow
          icon="calendar-remove-outline"
          title={`Unavailable on ${formatWeekdays(series.weekdays ?? [])}`}
          subtitle={joinParts(
            formatLeaveTimes(series, formatTimeOfDay) ?? 'All day',
            getLeaveReason(series),
          )}
        />
      </RowGroup>
      <PickerField
        control={control}
        name="availableFrom"
        mode="date"
        label="Available again from"
        minDate={today}
        maxDate={series.end}
      />
      {firstRemovedDate && (
        <Banner
          tone="primary"
          icon="information-outline"
          title={`You can be rostered at these times from ${formatDateWithYear(firstRemovedDate, 'long', today)}`}
          message="Earlier days stay unavailable. Your employer is told."
        />
      )}
      <FormError message={errorMessage} />
      <ActionButton
        label="End unavailable time"
        isLoading={isPending}
        onPress={handleSubmit((fields) =>
          mutate(fields, { onSuccess: () => openRoster(availableFrom) }),
        )}
      />
    </FormScreen>
  );
}
