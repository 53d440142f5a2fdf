import { darkTheme } from '@shiftlark/frontend/src/constants/theme';
import { useObservableValue } from '@shiftlark/frontend/src/hooks/useObservableValue';
import type { NotificationContent } from '@shiftlark/frontend/src/services/notifications/NotificationDisplay';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { FakeNotificationDisplay } from './FakeNotificationDisplay';

const BANNER_DURATION_MS = 10_000;
const APP_BAR_BUTTON_WIDTH = 56;

function NotificationBanner({
  notification: { title, body },
  onPress,
}: {
  notification: NotificationContent;
  onPress: () => void;
}): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const hideTimer = setTimeout(() => setIsVisible(false), BANNER_DURATION_MS);
    return () => clearTimeout(hideTimer);
  }, []);
  if (!isVisible) return null;

  // A link with hidden text, so that a test's search for the app's buttons and text skips it.
  return (
    <Pressable
      role="link"
      aria-label={`${title}. ${body}`}
      testID="system-notification"
      onPress={onPress}
      style={styles.banner}
    >
      <View aria-hidden>
        <Text style={[styles.text, styles.title]}>{title}</Text>
        <Text style={styles.text}>{body}</Text>
      </View>
    </Pressable>
  );
}

/** Draws the system's banners over the app bar, between its buttons. */
export function FakeNotificationBanners({
  display,
}: {
  display: FakeNotificationDisplay;
}): ReactNode {
  const notifications = useObservableValue(display.notifications);
  return (
    <View style={styles.stack}>
      {notifications.map((notification) => (
        <NotificationBanner
          key={notification.id}
          notification={notification}
          onPress={() => display.tapNotification(notification)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: 4,
    left: APP_BAR_BUTTON_WIDTH,
    right: APP_BAR_BUTTON_WIDTH,
    gap: 4,
  },
  banner: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
    backgroundColor: darkTheme.colors.elevation.level3,
    boxShadow: darkTheme.cardShadow,
  },
  text: { fontSize: 12, lineHeight: 16, color: darkTheme.colors.onSurface },
  title: { fontWeight: '700' },
});
