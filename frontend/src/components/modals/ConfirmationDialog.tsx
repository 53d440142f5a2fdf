import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { ActionButton } from '../forms/ActionButton';
import { AppDialog } from './AppDialog';

export interface ConfirmationContent {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** If undefined, the dialog has one button. */
  cancelLabel?: string;
}

export function ConfirmationDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onClose,
}: ConfirmationContent & { onClose: (isConfirmed: boolean) => void }): ReactNode {
  return (
    <AppDialog
      icon={icon}
      title={title}
      onDismiss={() => onClose(false)}
      actions={
        <>
          {cancelLabel !== undefined && (
            <ActionButton mode="text" label={cancelLabel} onPress={() => onClose(false)} />
          )}
          <ActionButton label={confirmLabel} onPress={() => onClose(true)} />
        </>
      }
    >
      <Text variant="bodyMedium">{message}</Text>
    </AppDialog>
  );
}
