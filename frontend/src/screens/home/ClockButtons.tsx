import { type ClockState, listKindsForPress } from '@shiftlark/domain/clock/clockState';
import type { PressKind } from '@shiftlark/domain/schemas/clockEvent';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '../../components/forms/ActionButton';
import { CLOCK_EVENT_APPEARANCES } from '../../constants/clockAppearance';
import { spacing } from '../../constants/theme';
import { useClockPress } from '../../hooks/useClockPress';

const BUTTONS: { kind: PressKind; label: string; mode: ActionButtonProps['mode'] }[] = [
  { kind: 'shift_on', label: 'Clock on', mode: 'contained' },
  { kind: 'shift_off', label: 'Clock off', mode: 'contained' },
  { kind: 'break_on', label: 'Start break', mode: 'tonal' },
  { kind: 'break_off', label: 'End break', mode: 'contained' },
];

export function ClockButtons({ state }: { state: ClockState }): ReactNode {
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '40%', minHeight: 56, paddingHorizontal: spacing.xs },
});
