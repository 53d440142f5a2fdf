import { addCalendarDays } from '@shiftlark/domain/businessDate';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from 'react-native-paper';

import { FieldRow } from '../../../components/forms/FieldRow';
import { IconAction } from '../../../components/forms/IconAction';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { SplitRow } from '../../../components/layouts/SplitRow';
import { spacing } from '../../../constants/theme';
import { formatDate } from '../../../formatting/dates';
import { type CorrectionControl, isOvernight } from './formValues';

interface WorkPeriodFieldsProps {
  control: CorrectionControl;
  index: number;
  date: string;
  /** Set when the day has several work periods. */
  onRemove?: () => void;
}

export function WorkPeriodFields({
  control,
  index,
  date,
  onRemove,
}: WorkPeriodFieldsProps): ReactNode {
  const name = `workPeriods.${index}` as const;
  const [start, end] = useWatch({ control, name: [`${name}.start`, `${name}.end`] });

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
      {isOvernight({ start, end }) && (
        <Caption>{`Finishes the next day, ${formatDate(addCalendarDays(date, 1), 'long')}`}</Caption>
      )}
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
