import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';

import { Toast, type ToastContent } from '../components/modals/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ key: number; content: ToastContent }>();
  // A new key remounts the toast, which restarts its timer.
  const showToast = useCallback<ShowToast>(
    (content) => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, content })),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.key} {...toast.content} onDismiss={() => setToast(undefined)} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
