import NetInfo from '@react-native-community/netinfo';

import { ObservableValue, type ReadonlyObservableValue } from '../ObservableValue';

export function observeConnection(
  isForeground: ReadonlyObservableValue<boolean>,
): ReadonlyObservableValue<boolean> {
  // Stops iOS from polling a Google address. `configure` discards existing listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = new ObservableValue(true);
  // isConnected is null while unknown.
  NetInfo.addEventListener((state) => isOnline.set(state.isConnected !== false));
  // iOS sends no event for a change that happens in the background. `refresh` calls the listener.
  isForeground.subscribe((value) => {
    if (value) void NetInfo.refresh();
  });
  return isOnline;
}
