import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../../constants/theme';

interface CaptionProps extends TextProps {
  children: ReactNode;
  isCentered?: boolean;
}

/** Small secondary text. */
export function Caption({ isCentered, style, ...textProps }: CaptionProps): ReactNode {
  const color = useAppTheme().colors.onSurfaceVariant;
  return (
    <Text
      {...textProps}
      variant="bodySmall"
      style={[{ color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
