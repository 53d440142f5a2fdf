import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { spacing, type Tone, useAppTheme } from '../../constants/theme';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What will appear here, or what to do next. */
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={64} tone={tone} />
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      <Text variant="bodyMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
        {message}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  action: { maxWidth: '100%', marginTop: spacing.sm },
  text: { textAlign: 'center' },
});
