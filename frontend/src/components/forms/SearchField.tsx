import { MAX_SEARCH_LENGTH } from '@shiftlark/domain/schemas/staff';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MIN_TOUCH_TARGET, radius, useAppTheme } from '../../constants/theme';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const clearButton = (
    <TextInput.Icon
      icon="close"
      accessibilityLabel="Clear search"
      onPress={() => onChange('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextInput
      mode="outlined"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      left={<TextInput.Icon icon="magnify" aria-hidden tabIndex={-1} />}
      right={value !== '' && clearButton}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={1.5}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      outlineStyle={styles.outline}
      style={{ height: MIN_TOUCH_TARGET, backgroundColor: colors.surface }}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.card },
  clearButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, margin: 0 },
});
