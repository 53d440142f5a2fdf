import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

import type { StackParamList } from '../navigation/routes';

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}

/** Sets the app bar's title. While `title` is undefined, the screen's default title stays. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);
}
