import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { Row } from '../layouts/Row';

/** Below this text width, at fontScale 1, `trailing` wraps to the next line. */
const MIN_TEXT_WIDTH = 126;

export interface ListRowProps {
  /** A string is set in bold. */
  title: ReactNode;
  /** A string is set as a caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A chevron or a switch. Unlike `trailing`, `accessory` never wraps. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <Row gap={spacing.md} style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {typeof title === 'string' ? <Text variant="titleSmall">{title}</Text> : title}
          {typeof subtitle === 'string' ? <Caption>{subtitle}</Caption> : subtitle}
        </View>
        {trailing}
      </View>
      {accessory}
    </Row>
  );
  return onPress ? (
    <TouchableRipple role="button" onPress={onPress}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
