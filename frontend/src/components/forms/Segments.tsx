import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../constants/theme';
import { useIsLargeText } from '../layouts/useIsLargeText';

interface SegmentsProps<Value> {
  accessibilityLabel: string;
  segments: [value: Value, label: string][];
  value: Value;
  onChange: (value: Value) => void;
}

/** Unlike Paper's SegmentedButtons, these are a full touch target high and wrap their labels. */
export function Segments<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  // With large text, a narrow phone fits two labels side by side.
  const flexDirection = useIsLargeText() && segments.length > 2 ? 'column' : 'row';
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, { flexDirection, borderColor: colors.outline }]}
    >
      {segments.map(([segment, label]) => (
        <TouchableRipple
          key={segment}
          role="radio"
          aria-checked={segment === value}
          onPress={() => onChange(segment)}
          style={[
            styles.segment,
            segment === value && { backgroundColor: colors.primaryContainer },
          ]}
        >
          <Text
            variant="labelLarge"
            style={[styles.label, segment !== value && { color: colors.onSurfaceVariant }]}
          >
            {label}
          </Text>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  label: { textAlign: 'center' },
});
