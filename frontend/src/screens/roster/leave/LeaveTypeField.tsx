import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '../../../components/forms/FieldMessage';
import { RadioRow } from '../../../components/forms/RadioRow';
import { TextField, type TextFieldProps } from '../../../components/forms/TextField';
import { Skeleton } from '../../../components/layouts/Skeleton';
import { RowGroup } from '../../../components/lists/RowGroup';
import { formatDate } from '../../../formatting/dates';
import { formatHours } from '../../../formatting/decimals';
import { useLeaveBalances } from '../../../hooks/useLeave';

/** Offers each type that has a balance, and a text field for any other, such as unpaid leave. */
export function LeaveTypeField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<TextFieldProps<Values, Output>, 'control' | 'name'>): ReactNode {
  const { data: balances = [], isLoading } = useLeaveBalances();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOtherType, setIsOtherType] = useState(false);

  function selectBalanceType(type: string): void {
    setIsOtherType(false);
    onChange(type);
  }

  function selectOtherType(): void {
    if (!isOtherType) onChange('');
    setIsOtherType(true);
  }

  const textField = (
    <TextField
      control={control}
      name={name}
      label="Type of leave"
      hint="For example, unpaid leave"
      onFocus={() => setIsOtherType(true)}
    />
  );
  if (isLoading) return <Skeleton cardCount={2} />;
  if (balances.length === 0) return textField;
  return (
    <>
      <View role="radiogroup" aria-label="Leave types">
        <RowGroup>
          {balances.map(({ type, hours, asOf }) => (
            <RadioRow
              key={type}
              title={type}
              subtitle={`${formatHours(hours)} as of ${formatDate(asOf, 'dayMonthYear')}`}
              isSelected={!isOtherType && type === value}
              onSelect={() => selectBalanceType(type)}
            />
          ))}
          <RadioRow title="Another type" isSelected={isOtherType} onSelect={selectOtherType} />
        </RowGroup>
        {!isOtherType && <FieldMessage error={fieldState.error?.message} />}
      </View>
      {isOtherType && textField}
    </>
  );
}
