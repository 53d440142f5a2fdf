import type { ReactNode } from 'react';

import { useConfirmation } from '../../contexts/ConfirmationContext';
import type { ConfirmationContent } from '../modals/ConfirmationDialog';
import { ActionButton, type ActionButtonProps } from './ActionButton';

interface ConfirmButtonProps extends ActionButtonProps {
  /** If undefined, a press calls `onPress` without a dialog. */
  confirmation: ConfirmationContent | undefined;
}

/** An `ActionButton` that calls `onPress` after the user accepts `confirmation`. */
export function ConfirmButton({ confirmation, onPress, ...props }: ConfirmButtonProps): ReactNode {
  const requestConfirmation = useConfirmation();

  async function confirmPress(): Promise<void> {
    const isDestructive = props.tone === 'error';
    if (!confirmation || (await requestConfirmation({ ...confirmation, isDestructive })))
      await onPress();
  }

  return <ActionButton {...props} onPress={confirmPress} />;
}
