import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import {
  type AppTheme,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  type Tone,
  useAppTheme,
} from '../../constants/theme';
import { Icon } from '../layouts/Icon';
import { useIsLargeText } from '../layouts/useIsLargeText';

type ButtonMode = 'contained' | 'tonal' | 'outlined' | 'text';

export interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  mode?: ButtonMode;
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** For a `label` that is ambiguous without the enclosing row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones, onSolid }: AppTheme,
  { mode, tone, isDisabled }: { mode: ButtonMode; tone: Tone; isDisabled: boolean },
): { color: string; backgroundColor?: string } {
  const { main, container, solid } = tones[tone];
  if (isDisabled) {
    return {
      color: colors.onSurfaceDisabled,
      backgroundColor: mode === 'text' ? undefined : colors.surfaceDisabled,
    };
  }
  if (mode === 'contained') return { color: onSolid, backgroundColor: solid };
  return { color: main, backgroundColor: mode === 'tonal' ? container : undefined };
}

/** Wraps `label` at large text sizes, where Paper's Button truncates. */
export function ActionButton(props: ActionButtonProps): ReactNode {
  const {
    label,
    icon,
    mode = 'contained',
    tone = 'primary',
    isDisabled = false,
    isLoading = false,
  } = props;
  const theme = useAppTheme();
  // With large text, the icon and the padding are omitted to widen the label.
  const isLargeText = useIsLargeText();
  const { color, backgroundColor } = getButtonColors(theme, { mode, tone, isDisabled });

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void props.onPress()}
      style={[
        styles.button,
        { backgroundColor },
        mode !== 'text' && !isLargeText && styles.filledButton,
        mode === 'outlined' && { borderWidth: 1, borderColor: theme.colors.outline },
        props.style,
      ]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isLoading && !isLargeText && <Icon name={icon} color={color} />}
        <Text
          variant={mode === 'text' ? 'labelLarge' : 'titleSmall'}
          maxFontSizeMultiplier={1.75}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  filledButton: { minWidth: 80, paddingHorizontal: spacing.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { flexShrink: 1, marginHorizontal: spacing.xs, textAlign: 'center' },
});
