import { type ReactNode, useState } from 'react';

import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { ActionButton } from '../forms/ActionButton';
import { AppDialog } from './AppDialog';

interface PickerDialogProps extends DateTimePickerProps {
  renderInput: (value: string, onChange: (value: string) => void) => ReactNode;
}

/** Adds a title, Cancel and Done to a picker that has no dialog of its own. */
export function PickerDialog({ title, value, onClose, renderInput }: PickerDialogProps): ReactNode {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <AppDialog
      title={title}
      onDismiss={() => onClose(null)}
      actions={
        <>
          <ActionButton mode="text" label="Cancel" onPress={() => onClose(null)} />
          <ActionButton
            label="Done"
            isDisabled={draftValue === ''}
            onPress={() => onClose(draftValue)}
          />
        </>
      }
    >
      {renderInput(draftValue, setDraftValue)}
    </AppDialog>
  );
}
