import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useLayoutEffect } from 'react';

import type { StackParamList } from '../navigation/routes';

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}

/** Returns a function that closes the stack's screens and shows the roster's week of `date`, or today's. */
export function useOpenRoster(): (date?: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (date) => navigation.popTo('Tabs', { screen: 'Roster', params: { segment: 'roster', date } }),
    [navigation],
  );
}

/** Sets the app bar's title. While `title` is undefined, the screen's default title stays. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);
}
