import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../contexts/SessionContext';
import { useObservableValue } from './useObservableValue';

/** Sends the queue and refetches at start-up, on reconnecting and on returning to the foreground. */
export function useSyncTriggers(): void {
  const { services, syncEngine } = useSession();
  const isOnline = useObservableValue(services.isOnline);
  const isForeground = useObservableValue(services.isForeground);

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isForeground);
    void syncEngine.requestSync();
  }, [isOnline, isForeground, syncEngine]);
}
