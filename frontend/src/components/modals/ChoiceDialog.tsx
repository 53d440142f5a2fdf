import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { ActionButton } from '../forms/ActionButton';
import { RadioRow } from '../forms/RadioRow';
import { AppDialog } from './AppDialog';

interface ChoiceDialogProps<Value> {
  title: string;
  options: Value[];
  formatOption: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A dialog of radio rows that closes when one is selected. Mount it to show it. */
export function ChoiceDialog<Value>({
  title,
  options,
  formatOption,
  value,
  onChange,
  onClose,
}: ChoiceDialogProps<Value>): ReactNode {
  function selectOption(option: Value): void {
    onClose();
    onChange(option);
  }

  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={<ActionButton mode="text" label="Cancel" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <RadioRow
            key={String(option)}
            title={formatOption(option)}
            isSelected={option === value}
            onSelect={() => selectOption(option)}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.md },
});
