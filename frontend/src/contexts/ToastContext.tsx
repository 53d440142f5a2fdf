import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';

import { Toast, type ToastContent } from '../components/modals/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);
const ToastHeightContext = createContext(0);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ key: number; content: ToastContent }>();
  const [height, setHeight] = useState(0);
  // A new key remounts the toast, which restarts its timer.
  const showToast = useCallback<ShowToast>(
    (content) => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, content })),
    [],
  );

  return (
    <ToastContext value={showToast}>
      <ToastHeightContext value={toast ? height : 0}>{children}</ToastHeightContext>
      {toast && (
        <Toast
          key={toast.key}
          {...toast.content}
          onDismiss={() => setToast(undefined)}
          onHeightChange={setHeight}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** 0 while no toast shows. */
export function useToastHeight(): number {
  return useContext(ToastHeightContext);
}
