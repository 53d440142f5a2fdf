import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing, useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { Icon } from '../layouts/Icon';

interface MapNoticeProps {
  title: string;
  message: string;
  minHeight?: number;
}

/** Replaces a map that cannot be rendered. */
export function MapNotice({ title, message, minHeight }: MapNoticeProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.notice, { minHeight, backgroundColor: colors.surfaceVariant }]}>
      <Icon name="map-marker-off-outline" size={28} color={colors.onSurfaceVariant} />
      <Text variant="titleSmall" style={styles.title}>
        {title}
      </Text>
      <Caption isCentered>{message}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xl },
  title: { textAlign: 'center' },
});
