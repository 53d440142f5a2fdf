import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_TARGET, radius, spacing, type Tone, useAppTheme } from '../../constants/theme';
import { ActionButton, type ActionButtonProps } from '../forms/ActionButton';
import { Icon } from './Icon';
import { Row } from './Row';

/** Below this text width, at fontScale 1, `trailing` wraps to the next line. */
const MIN_TEXT_WIDTH = 110;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** A text button with a short label. */
  action?: ActionButtonProps;
  /** Shown if there is no `action`. */
  chip?: ReactNode;
}

export function Banner({ tone, icon, title, message, action, chip }: BannerProps): ReactNode {
  const { main, container } = useAppTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const trailing = action ? <ActionButton mode="text" {...action} /> : chip;
  return (
    <Row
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
        {trailing ? (
          <View style={[styles.trailing, action && styles.action]}>{trailing}</View>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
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
  // Offsets the button's padding, so that a wrapped label is aligned with the message.
  action: { marginHorizontal: -spacing.md },
});
