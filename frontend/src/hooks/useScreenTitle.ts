import { useLayoutEffect } from 'react';

import { useAppNavigation } from '../navigation/routes';

/** Sets the app bar's title. While `title` is undefined, the screen's default title stays. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);
}
