import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';

/** Lays out `children` horizontally, centred on the cross axis. */
export function Row({
  gap = spacing.sm,
  style,
  ...props
}: ViewProps & { gap?: number }): ReactNode {
  return <View {...props} style={[{ flexDirection: 'row', alignItems: 'center', gap }, style]} />;
}
