import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { radius, useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { useIsLargeText } from '../layouts/useIsLargeText';
import { FieldMessage } from './FieldMessage';

export interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  icon?: IconName;
  hint?: string;
}

/** An outlined input that is bound to a react-hook-form field and shows that field's error. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { colors } = useAppTheme();
  // A floating label has one line, which large text does not fit.
  const isLabelAbove = useIsLargeText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <View>
      {isLabelAbove && <Caption aria-hidden>{label}</Caption>}
      <TextInput
        mode="outlined"
        label={isLabelAbove ? undefined : label}
        maxFontSizeMultiplier={2}
        aria-label={label}
        left={icon && <TextInput.Icon icon={icon} aria-hidden tabIndex={-1} />}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.card },
});
