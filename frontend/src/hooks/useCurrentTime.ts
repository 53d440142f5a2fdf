import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';

const CHECK_INTERVAL_MS = 1000;

// Checking each second also notices a resumed app and a changed system clock.
function subscribeToTime(onChange: () => void): () => void {
  const intervalTimer = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(intervalTimer);
}

/** Returns the start of the current minute, and re-renders when that changes. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useServices();
  const epochMinute = useSyncExternalStore(subscribeToTime, () =>
    Math.floor(getCurrentTime().getTime() / millisecondsInMinute),
  );
  return useMemo(() => new Date(epochMinute * millisecondsInMinute), [epochMinute]);
}
