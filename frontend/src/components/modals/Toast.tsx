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

/** A toast floats over the screen, so it must stay short. */
const MAX_FONT_SCALE = 1.3;

export interface ToastContent {
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({
  tone,
  message,
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactNode {
  const { main, onMain } = useAppTheme().tones[tone];

  // Snackbar is a live region, which VoiceOver does not support.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Snackbar
      visible
      duration={tone === 'success' ? Snackbar.DURATION_SHORT : Snackbar.DURATION_LONG}
      action={
        action && {
          ...action,
          textColor: onMain,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
          contentStyle: styles.action,
          labelStyle: styles.actionLabel,
        }
      }
      onDismiss={onDismiss}
      contentStyle={styles.content}
      wrapperStyle={styles.wrapper}
      style={[styles.toast, { backgroundColor: main }]}
    >
      <Text variant="labelLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color: onMain }}>
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT },
  toast: { borderRadius: radius.card },
  content: { marginVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_TARGET },
  actionLabel: { textDecorationLine: 'underline' },
});
