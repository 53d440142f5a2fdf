import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/forms/ActionButton';
import { RadioRow } from '../../components/forms/RadioRow';
import { DetailRow } from '../../components/lists/DetailRow';
import { AppDialog } from '../../components/modals/AppDialog';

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
              <RadioRow
                key={option}
                title={formatOption(option)}
                isSelected={option === minutes}
                onSelect={() => selectOption(option)}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
}
