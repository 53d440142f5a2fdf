import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { MemberDay } from '@shiftlark/domain/roster/teamRoster';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../../../components/layouts/Icon';
import { LEAVE_APPEARANCES } from '../../../constants/appearances';
import type { IconName } from '../../../constants/icons';
import { fontFamilies, radius, spacing, type Tone, useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { ABSENCE_APPEARANCE } from './rosterLabels';

interface TileProps {
  tone: Tone;
  icon?: IconName;
  lines?: string[];
}

function Tile({ tone, icon, lines }: TileProps): ReactNode {
  const { main, container } = useAppTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={16} color={main} />}
      {lines && (
        <Text
          variant="labelSmall"
          maxFontSizeMultiplier={1}
          style={[styles.times, { color: main }]}
        >
          {lines.join('\n')}
        </Text>
      )}
    </View>
  );
}

/** One column of a person's week: a tile for each shift, and for each kind of leave. */
export function DayCell({ day }: { day: MemberDay }): ReactNode {
  const { colors } = useAppTheme();
  const { today, timezone, formatShortTime } = useBusinessTime();
  const isToday = day.date === today;

  return (
    <View style={styles.cell}>
      <Text
        variant="labelSmall"
        style={[
          styles.weekday,
          isToday
            ? { color: colors.onPrimary, backgroundColor: colors.primary }
            : { color: colors.onSurfaceVariant },
        ]}
      >
        {formatDate(day.date, 'weekday')}
      </Text>
      {day.shifts.map(({ id, start, end, isAbsent }) => {
        const endDate = toBusinessDate(end, timezone);
        const endWeekday = endDate !== day.date && formatDate(endDate, 'weekday');
        const lines = compact([formatShortTime(start), formatShortTime(end), endWeekday]);
        return <Tile key={id} tone="primary" {...(isAbsent && ABSENCE_APPEARANCE)} lines={lines} />;
      })}
      {uniq(day.leaveBlocks.map((block) => block.kind)).map((kind) => (
        <Tile key={kind} {...LEAVE_APPEARANCES[kind]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: 2 },
  weekday: { textAlign: 'center', borderRadius: radius.chip, overflow: 'hidden' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  // "10:30p" fits a seventh of a 320 px screen at this size.
  times: { fontFamily: fontFamilies.bold, fontSize: 11, textAlign: 'center' },
});
