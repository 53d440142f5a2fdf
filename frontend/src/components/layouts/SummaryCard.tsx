import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '../../constants/theme';
import { SplitRow } from './SplitRow';

interface SummaryCardProps {
  label: string;
  value: string;
  caption?: string;
  secondary?: { label: string; value: string };
}

/** The one figure that a screen is about, above its list. */
export function SummaryCard({ label, value, caption, secondary }: SummaryCardProps): ReactNode {
  const { brand } = useAppTheme();
  const textStyle = { color: brand.text };
  return (
    <View style={[styles.card, { backgroundColor: brand.background }]}>
      <SplitRow>
        <View accessible style={styles.primary}>
          <Text variant="bodyMedium" style={textStyle}>
            {label}
          </Text>
          <Text variant="headlineMedium" maxFontSizeMultiplier={1.5} style={textStyle}>
            {value}
          </Text>
          {caption !== undefined && (
            <Text variant="bodySmall" style={textStyle}>
              {caption}
            </Text>
          )}
        </View>
        {secondary && (
          <View accessible>
            <Text variant="bodyMedium" style={textStyle}>
              {secondary.label}
            </Text>
            <Text variant="titleMedium" style={textStyle}>
              {secondary.value}
            </Text>
          </View>
        )}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.summary, padding: spacing.lg },
  primary: { flexShrink: 1 },
});
