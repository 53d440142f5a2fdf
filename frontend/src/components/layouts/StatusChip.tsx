import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { radius, spacing, type Tone, useAppTheme } from '../../constants/theme';
import { Icon } from './Icon';

interface StatusChipProps {
  label: string;
  tone: Tone;
  /** With an icon the chip is larger, for a screen's main status. */
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactNode {
  const { main, container } = useAppTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={16} color={main} />}
      <Text variant={icon ? 'labelLarge' : 'labelMedium'} style={[styles.label, { color: main }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
