import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { IconName } from '../../constants/icons';

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
