import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';

/** The content container of a scrolling screen. Without a tab bar, it clears the home indicator. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.lg + (hasTabBar ? 0 : insets.bottom),
  };
}
