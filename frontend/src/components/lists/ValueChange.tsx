import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing, useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { Icon } from '../layouts/Icon';

/** One field's old and new values. */
export function ValueChange({
  label,
  before,
  after,
}: {
  label: string;
  before: string;
  after: string;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View accessible role="group" aria-label={`${label}: from ${before} to ${after}`}>
      <Caption>{label}</Caption>
      <View style={styles.values}>
        <Text variant="bodyMedium" style={[styles.value, styles.before]}>
          {before}
        </Text>
        <View style={[styles.value, styles.after]}>
          <Icon name="arrow-right" size={16} color={colors.onSurface} />
          <Text variant="titleSmall" style={styles.afterText}>
            {after}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  value: { maxWidth: '100%' },
  before: { textDecorationLine: 'line-through' },
  after: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  afterText: { flexShrink: 1 },
});
