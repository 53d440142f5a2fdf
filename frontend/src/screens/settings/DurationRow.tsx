import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { ActionButton } from '../../components/forms/ActionButton';
import { Icon } from '../../components/layouts/Icon';
import { DetailRow } from '../../components/lists/DetailRow';
import { AppDialog } from '../../components/modals/AppDialog';
import { MIN_TOUCH_TARGET, spacing, useAppTheme } from '../../constants/theme';

interface DurationRowProps {
  title: string;
  minutes: number;
  minuteOptions: number[];
  formatOption: (minutes: number) => string;
  onChange: (minutes: number) => void;
}

/** A row that shows one of `minuteOptions`, and opens a dialog to choose another. */
export function DurationRow(props: DurationRowProps): ReactNode {
  const { title, minutes, minuteOptions, formatOption, onChange } = props;
  const { colors } = useAppTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function selectOption(option: number): void {
    closeDialog();
    onChange(option);
  }

  return (
    <>
      <DetailRow
        icon="clock-outline"
        title={title}
        subtitle={formatOption(minutes)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog
          title={title}
          onDismiss={closeDialog}
          actions={<ActionButton mode="text" label="Cancel" onPress={closeDialog} />}
        >
          <View role="radiogroup" aria-label={title}>
            {minuteOptions.map((option) => (
              <TouchableRipple
                key={option}
                role="radio"
                aria-checked={option === minutes}
                onPress={() => selectOption(option)}
              >
                <View style={styles.option}>
                  <Icon
                    name={option === minutes ? 'radiobox-marked' : 'radiobox-blank'}
                    color={option === minutes ? colors.primary : colors.onSurfaceVariant}
                  />
                  <Text variant="bodyLarge" style={styles.label}>
                    {formatOption(option)}
                  </Text>
                </View>
              </TouchableRipple>
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  label: { flexShrink: 1 },
});
