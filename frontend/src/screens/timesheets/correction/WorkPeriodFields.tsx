import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { FieldRow } from '../../../components/forms/FieldRow';
import { IconAction } from '../../../components/forms/IconAction';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { SplitRow } from '../../../components/layouts/SplitRow';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import type { CorrectionControl } from './formValues';

/** Returns a caption for a `workPeriod` that starts or ends on another day than `date`, or null. */
function describeOtherDay(workPeriod: Interval, date: string, timezone: string): string | null {
  const startDate = toBusinessDate(workPeriod.start, timezone);
  const endDate = toBusinessDate(workPeriod.end, timezone);
  if (startDate < date) return `Starts the day before, ${formatDate(startDate, 'long')}`;
  if (startDate > date) return `Starts the next day, ${formatDate(startDate, 'long')}`;
  return endDate > date ? `Finishes the next day, ${formatDate(endDate, 'long')}` : null;
}

interface WorkPeriodFieldsProps {
  control: CorrectionControl;
  index: number;
  date: string;
  /** The fields' values as instants. */
  workPeriod: Interval | undefined;
  /** Set when the day has several work periods. */
  onRemove?: () => void;
}

export function WorkPeriodFields({
  control,
  index,
  date,
  workPeriod,
  onRemove,
}: WorkPeriodFieldsProps): ReactNode {
  const name = `workPeriods.${index}` as const;
  const { timezone } = useBusinessTime();
  const otherDayCaption = workPeriod && describeOtherDay(workPeriod, date, timezone);

  return (
    <Card style={{ padding: spacing.md, gap: spacing.md }}>
      {onRemove && (
        <SplitRow>
          <Text role="heading" variant="titleSmall">{`Shift ${index + 1}`}</Text>
          <IconAction icon="close" label={`Remove shift ${index + 1}`} onPress={onRemove} />
        </SplitRow>
      )}
      <FieldRow>
        <PickerField control={control} name={`${name}.start`} label="Start" mode="time" />
        <PickerField control={control} name={`${name}.end`} label="Finish" mode="time" />
      </FieldRow>
      {otherDayCaption ? <Caption>{otherDayCaption}</Caption> : null}
      <TextField
        control={control}
        name={`${name}.breakMinutes`}
        label="Break in minutes"
        icon="coffee-outline"
        inputMode="numeric"
        maxLength={4}
        selectTextOnFocus
      />
    </Card>
  );
}
