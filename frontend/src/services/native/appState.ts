import { AppState } from 'react-native';

import { ObservableValue, type ReadonlyObservableValue } from '../ObservableValue';

/** iOS reports 'inactive' under a system prompt, which still counts as the foreground. */
export function observeForeground(): ReadonlyObservableValue<boolean> {
  const isForeground = new ObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.set(state !== 'background'));
  return isForeground;
}
