import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';

import { radius, TAB_BAR_HEIGHT, type Tone, useAppTheme } from '../../constants/theme';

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
      action={action && { ...action, textColor: onMain }}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={[styles.toast, { backgroundColor: main }]}
    >
      <Text variant="labelLarge" style={{ color: onMain }}>
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT },
  toast: { borderRadius: radius.card },
});
