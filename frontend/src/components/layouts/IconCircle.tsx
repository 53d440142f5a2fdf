import type { ReactNode } from 'react';
import { Avatar } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { type Tone, useAppTheme } from '../../constants/theme';

interface IconCircleProps {
  icon: IconName;
  size: number;
  tone?: Tone;
  isSolid?: boolean;
}

export function IconCircle({
  icon,
  size,
  tone = 'primary',
  isSolid = false,
}: IconCircleProps): ReactNode {
  const { main, onMain, container } = useAppTheme().tones[tone];
  const [color, backgroundColor] = isSolid ? [onMain, main] : [main, container];
  return <Avatar.Icon icon={icon} size={size} color={color} style={{ backgroundColor }} />;
}
