import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '../../components/layouts/Card';
import { Icon } from '../../components/layouts/Icon';
import type { IconName } from '../../constants/icons';
import { spacing, type Tone, useAppTheme } from '../../constants/theme';

interface PromptCardProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

/** Something about the employee's hours that needs an answer. `children` are its buttons. */
export function PromptCard({ tone, icon, title, message, children }: PromptCardProps): ReactNode {
  const color = useAppTheme().tones[tone].main;
  return (
    <Card tone={tone}>
      <View style={styles.heading}>
        <Icon name={icon} color={color} />
        <Text
          role="heading"
          aria-live="polite"
          variant="titleSmall"
          style={[styles.title, { color }]}
        >
          {title}
        </Text>
      </View>
      <Text variant="bodyMedium">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
