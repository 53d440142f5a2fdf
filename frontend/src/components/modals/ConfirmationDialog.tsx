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
  isDestructive?: boolean;
}

export function ConfirmationDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}: ConfirmationContent & { onClose: (isConfirmed: boolean) => void }): ReactNode {
  const tone = isDestructive ? 'error' : 'primary';
  return (
    <AppDialog
      icon={icon}
      iconTone={tone}
      title={title}
      onDismiss={() => onClose(false)}
      actions={
        <>
          {cancelLabel !== undefined && (
            <ActionButton mode="text" label={cancelLabel} onPress={() => onClose(false)} />
          )}
          <ActionButton tone={tone} label={confirmLabel} onPress={() => onClose(true)} />
        </>
      }
    >
      <Text variant="bodyMedium">{message}</Text>
    </AppDialog>
  );
}
