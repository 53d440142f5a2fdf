import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { spacing, type Tone, useAppTheme } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';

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
    <Row gap={spacing.xs} style={{ minHeight: 22 }}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} style={{ flexShrink: 1, color }}>
        {label}
      </Text>
    </Row>
  );
}
