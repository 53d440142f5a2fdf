import { getStateAfter } from '@shiftlark/domain/clock/clockState';
import { findOpenWorkPeriod } from '@shiftlark/domain/hours/workPeriod';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/layouts/Card';
import { Skeleton } from '../../components/layouts/Skeleton';
import { StatusChip } from '../../components/layouts/StatusChip';
import { CLOCK_STATE_APPEARANCES } from '../../constants/clockAppearance';
import { radius, spacing } from '../../constants/theme';
import { useLocalClockEvents, useRecentClockEvents } from '../../hooks/useClockEvents';
import { ClockButtons } from './ClockButtons';
import { LiveTime } from './LiveTime';

export function ClockCard(): ReactNode {
  const isQueueLoading = useLocalClockEvents().isPending;
  const openWorkPeriod = findOpenWorkPeriod(useRecentClockEvents());
  const state = getStateAfter(openWorkPeriod?.events.at(-1));
  if (isQueueLoading) return <Skeleton />;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <StatusChip {...CLOCK_STATE_APPEARANCES[state]} />
        <LiveTime openWorkPeriod={openWorkPeriod} />
      </View>
      <ClockButtons state={state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radius.summary },
  status: { alignItems: 'center' },
});
