import {
  type ClockState,
  getStateAfter,
  listKindsForPress,
} from '@shiftlark/domain/clock/clockState';
import type { PressKind } from '@shiftlark/domain/schemas/clockEvent';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '../../components/forms/ActionButton';
import { Card } from '../../components/layouts/Card';
import { Skeleton } from '../../components/layouts/Skeleton';
import { StatusChip } from '../../components/layouts/StatusChip';
import { CLOCK_EVENT_APPEARANCES, CLOCK_STATE_APPEARANCES } from '../../constants/appearances';
import { radius, spacing } from '../../constants/theme';
import { useIsClockStateKnown, useLocalClockEvents } from '../../hooks/useClockEvents';
import { useClockPress } from '../../hooks/useClockPress';
import { useOpenWorkPeriod } from '../../hooks/useOpenWorkPeriod';
import { LiveTime } from './LiveTime';

const BUTTONS: { kind: PressKind; label: string; mode: ActionButtonProps['mode'] }[] = [
  { kind: 'shift_on', label: 'Clock on', mode: 'contained' },
  { kind: 'shift_off', label: 'Clock off', mode: 'contained' },
  { kind: 'break_on', label: 'Start break', mode: 'tonal' },
  { kind: 'break_off', label: 'End break', mode: 'contained' },
];

const CHECKING_APPEARANCE = { label: 'Checking…', icon: 'sync', tone: 'neutral' } as const;

function ClockButtons({ state }: { state: ClockState }): ReactNode {
  const handlePress = useClockPress();
  return (
    <View style={styles.grid}>
      {BUTTONS.map(({ kind, label, mode }) => (
        <ActionButton
          key={kind}
          label={label}
          mode={mode}
          icon={CLOCK_EVENT_APPEARANCES[kind].icon}
          tone={CLOCK_EVENT_APPEARANCES[kind].tone}
          isDisabled={listKindsForPress(state, kind).length === 0}
          onPress={() => handlePress(kind)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

export function ClockCard(): ReactNode {
  const isQueueLoading = useLocalClockEvents().isPending;
  const openWorkPeriod = useOpenWorkPeriod();
  const state = getStateAfter(openWorkPeriod?.events.at(-1));
  const isChecking = !useIsClockStateKnown() && state === 'off';
  if (isQueueLoading) return <Skeleton />;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <StatusChip {...(isChecking ? CHECKING_APPEARANCE : CLOCK_STATE_APPEARANCES[state])} />
        <LiveTime openWorkPeriod={openWorkPeriod} />
      </View>
      <ClockButtons state={state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '40%', minHeight: 56, paddingHorizontal: spacing.xs },
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radius.summary },
  status: { alignItems: 'center' },
});
