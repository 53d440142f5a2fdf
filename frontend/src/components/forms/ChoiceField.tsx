import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '../lists/RowGroup';
import { FieldMessage } from './FieldMessage';
import { RadioRow } from './RadioRow';
import { TextField, type TextFieldProps } from './TextField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  groupLabel: string;
  /** A choice's `title` is also its value. */
  choices: { title: string; subtitle?: string }[];
  /** Adds a last row, which reveals the text field. */
  otherChoiceTitle?: string;
}

/** Radio rows that set a text value. With no `choices`, it is only the text field. */
export function ChoiceField<Values extends FieldValues, Output>({
  groupLabel,
  choices,
  otherChoiceTitle,
  ...textFieldProps
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const { control, name } = textFieldProps;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOtherSelected, setIsOtherSelected] = useState(false);

  function selectChoice(title: string): void {
    setIsOtherSelected(false);
    onChange(title);
  }

  function selectOther(): void {
    if (!isOtherSelected) onChange('');
    setIsOtherSelected(true);
  }

  return (
    <>
      {choices.length > 0 && (
        <View role="radiogroup" aria-label={groupLabel}>
          <RowGroup>
            {choices.map((choice) => (
              <RadioRow
                key={choice.title}
                {...choice}
                isSelected={!isOtherSelected && choice.title === value}
                onSelect={() => selectChoice(choice.title)}
              />
            ))}
            {otherChoiceTitle !== undefined && (
              <RadioRow
                title={otherChoiceTitle}
                isSelected={isOtherSelected}
                onSelect={selectOther}
              />
            )}
          </RowGroup>
          {!isOtherSelected && <FieldMessage error={fieldState.error?.message} />}
        </View>
      )}
      {(choices.length === 0 || isOtherSelected) && (
        <TextField {...textFieldProps} onFocus={() => setIsOtherSelected(true)} />
      )}
    </>
  );
}
