import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_TARGET, radius, spacing, type Tone, useAppTheme } from '../../constants/theme';
import { Icon } from './Icon';

/** When less than this is left for the text, at normal font size, `trailing` moves below it. */
const MIN_TEXT_WIDTH = 110;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: container }]}
    >
      <Icon name={icon} color={main} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title !== undefined && (
            <Text variant="labelLarge" style={{ color: main }}>
              {title}
            </Text>
          )}
          <Text variant="bodySmall" style={{ color: main }}>
            {message}
          </Text>
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // Two lines fit within minHeight, so a message that wraps does not move the content below.
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  trailing: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_TARGET },
});
