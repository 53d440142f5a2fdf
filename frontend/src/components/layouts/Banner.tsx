import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_TARGET, radius, spacing, type Tone, useAppTheme } from '../../constants/theme';
import { Icon } from './Icon';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** A chip, or a text button with a short label. */
  trailing?: ReactNode;
}

export function Banner({ tone, icon, title, message, trailing }: BannerProps): ReactNode {
  const { main, container } = useAppTheme().tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: container }]}
    >
      <Icon name={icon} color={main} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="labelLarge" style={{ color: main }}>
            {title}
          </Text>
        )}
        <Text variant="bodySmall" style={{ color: main }}>
          {message}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  // Two lines fit within minHeight, so a message that wraps does not move the content below.
  text: { flex: 1, paddingVertical: 6 },
});
