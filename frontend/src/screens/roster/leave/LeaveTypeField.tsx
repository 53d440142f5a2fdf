import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import type { TextFieldProps } from '../../../components/forms/TextField';
import { Skeleton } from '../../../components/layouts/Skeleton';
import { formatDate } from '../../../formatting/dates';
import { formatHours } from '../../../formatting/decimals';
import { useLeaveBalances } from '../../../hooks/useLeave';

/** Offers each type that has a balance, and a text field for any other, such as unpaid leave. */
export function LeaveTypeField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<TextFieldProps<Values, Output>, 'control' | 'name'>): ReactNode {
  const { data: balances = [], isLoading } = useLeaveBalances();
  if (isLoading) return <Skeleton cardCount={2} />;
  return (
    <ChoiceField
      control={control}
      name={name}
      label="Type of leave"
      hint="For example, unpaid leave"
      groupLabel="Leave types"
      choices={balances.map(({ type, hours, asOf }) => ({
        title: type,
        subtitle: `${formatHours(hours)} as of ${formatDate(asOf, 'dayMonthYear')}`,
      }))}
      otherChoiceTitle="Another type"
    />
  );
}
