import { useSyncExternalStore } from 'react';

import type { ReadonlyObservableValue } from '../services/ObservableValue';

export function useObservableValue<Value>(observable: ReadonlyObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
