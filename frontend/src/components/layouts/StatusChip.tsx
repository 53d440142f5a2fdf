import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { radius, spacing, type Tone, useAppTheme } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  /** With an icon the chip is larger, for a screen's main status. */
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactNode {
  const { main, container } = useAppTheme().tones[tone];
  return (
    <Row gap={spacing.xs} style={[styles.chip, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={16} color={main} />}
      <Text variant={icon ? 'labelLarge' : 'labelMedium'} style={[styles.label, { color: main }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
