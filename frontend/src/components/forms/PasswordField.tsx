import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MIN_TOUCH_TARGET } from '../../constants/theme';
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
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, margin: 0 },
});
