import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing, useAppTheme } from '../../constants/theme';

export function SectionTitle({ children }: { children: string }): ReactNode {
  const color = useAppTheme().colors.onSurfaceVariant;
  return (
    <Text role="heading" variant="labelLarge" style={[styles.title, { color }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
