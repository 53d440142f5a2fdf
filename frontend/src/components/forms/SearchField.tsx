import { MAX_SEARCH_LENGTH } from '@shiftlark/domain/schemas/staff';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  fontFamilies,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  useAppTheme,
} from '../../constants/theme';
import { Icon } from '../layouts/Icon';
import { IconAction } from './IconAction';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="magnify" color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== '' && (
        <IconAction icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
