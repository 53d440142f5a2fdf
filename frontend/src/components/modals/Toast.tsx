import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';

import {
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  TAB_BAR_HEIGHT,
  type Tone,
  useAppTheme,
} from '../../constants/theme';

/** Limits the toast's height, because the toast overlays the screen. */
const MAX_FONT_SCALE = 1.3;

export interface ToastContent {
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  onDismiss: () => void;
  onHeightChange: (height: number) => void;
}

export function Toast({ tone, message, action, onDismiss, onHeightChange }: ToastProps): ReactNode {
  const { tones, onSolid } = useAppTheme();

  // Snackbar is a live region, which VoiceOver does not support.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Snackbar
      visible
      testID="toast"
      duration={tone === 'success' ? Snackbar.DURATION_SHORT : Snackbar.DURATION_LONG}
      action={
        action && {
          ...action,
          textColor: onSolid,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
          contentStyle: styles.action,
          labelStyle: styles.actionLabel,
        }
      }
      onDismiss={onDismiss}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      contentStyle={styles.content}
      wrapperStyle={styles.wrapper}
      style={[styles.toast, { backgroundColor: tones[tone].solid }]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.message, { color: onSolid }]}
      >
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT },
  toast: { borderRadius: radius.card },
  // Six lines fit between the clock buttons and the tab bar of a 320 × 568 screen.
  content: { justifyContent: 'center', marginVertical: 6, marginHorizontal: spacing.md },
  message: { lineHeight: 18 },
  action: { minHeight: MIN_TOUCH_TARGET },
  actionLabel: { textDecorationLine: 'underline' },
});
