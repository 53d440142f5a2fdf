import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import {
  type ConfirmationContent,
  ConfirmationDialog,
} from '../components/modals/ConfirmationDialog';
import { useRequiredContext } from './useRequiredContext';

/** Shows a dialog and resolves with whether the employee confirmed. */
type RequestConfirmation = (content: ConfirmationContent) => Promise<boolean>;

interface PendingConfirmation {
  content: ConfirmationContent;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const [current] = queue;

  const requestConfirmation = useCallback<RequestConfirmation>((content) => {
    // The dialog's KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    return new Promise((resolve) => setQueue((pending) => [...pending, { content, resolve }]));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    current?.resolve(isConfirmed);
    setQueue((pending) => pending.filter((confirmation) => confirmation !== current));
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {current && <ConfirmationDialog {...current.content} onClose={closeDialog} />}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
