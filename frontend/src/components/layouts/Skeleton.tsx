import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useAppTheme } from '../../constants/theme';
import { Card } from './Card';

export function Skeleton({ cardCount = 4 }: { cardCount?: number }): ReactNode {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, { width: '60%', backgroundColor }]} />
          <View style={[styles.line, { width: '35%', backgroundColor }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  line: { height: 12, borderRadius: radius.chip },
});
