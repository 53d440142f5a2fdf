import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../../components/layouts/Icon';
import type { IconName } from '../../constants/icons';
import { spacing, type Tone, useAppTheme } from '../../constants/theme';

interface IconLabelProps {
  icon: IconName;
  tone: Tone;
  label: string;
  variant?: 'labelMedium' | 'titleSmall';
}

export function IconLabel({
  icon,
  tone,
  label,
  variant = 'labelMedium',
}: IconLabelProps): ReactNode {
  const color = useAppTheme().tones[tone].main;
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 22 },
  label: { flexShrink: 1 },
});
