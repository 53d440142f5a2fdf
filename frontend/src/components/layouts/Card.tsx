import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, type Tone, useAppTheme } from '../../constants/theme';

interface CardProps extends ViewProps {
  /** The background tint. Defaults to the surface colour. */
  tone?: Tone;
  /** False for content that reaches the edges, such as rows. */
  isPadded?: boolean;
}

export function Card({ tone, isPadded = true, style, ...viewProps }: CardProps): ReactNode {
  const { colors, tones, cardShadow } = useAppTheme();
  const backgroundColor = tone ? tones[tone].container : colors.surface;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor, boxShadow: cardShadow },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.sm },
});
