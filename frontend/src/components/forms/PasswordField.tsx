import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';

import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isVisible ? 'Hide characters' : 'Show characters'}
          forceTextInputFocus={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
