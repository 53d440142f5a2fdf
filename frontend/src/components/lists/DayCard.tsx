import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing, type Tone, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { Caption } from '../layouts/Caption';
import { Card } from '../layouts/Card';

/** Up to this scale every date fits the column's width, so the dividers of a list line up. */
const MAX_DATE_FONT_SCALE = 1.5;

interface DayCardProps {
  date: string;
  tone?: Tone;
  /** One `ListRow` for each item of the day. */
  children: ReactNode;
}

/** A card with a date column. Today's is outlined. */
export function DayCard({ date, tone, children }: DayCardProps): ReactNode {
  const { colors } = useAppTheme();
  const isToday = date === useBusinessTime().today;

  return (
    <Card
      tone={tone}
      isPadded={false}
      style={[styles.card, isToday && [styles.today, { outlineColor: colors.primary }]]}
    >
      <View
        accessible
        role="heading"
        aria-label={formatDate(date, 'long')}
        style={[styles.dateColumn, { borderColor: colors.outlineVariant }]}
      >
        <Caption maxFontSizeMultiplier={MAX_DATE_FONT_SCALE} style={styles.weekday}>
          {formatDate(date, 'weekday')}
        </Caption>
        <Text variant="titleLarge" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE} style={styles.day}>
          {formatDate(date, 'day')}
        </Text>
      </View>
      <View style={styles.items}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  today: { outlineWidth: 2, outlineStyle: 'solid' },
  dateColumn: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 54,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRightWidth: 1,
  },
  weekday: { fontSize: 12, textTransform: 'uppercase' },
  day: { lineHeight: 24 },
  items: { flex: 1, justifyContent: 'center' },
});
