import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';

/** The height of `CreateButton` and the gap above it. */
const CREATE_BUTTON_CLEARANCE = 56 + spacing.lg;

export function useHasTabBar(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The height of the home indicator, or 0 on a screen with a tab bar. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useHasTabBar() ? 0 : insets.bottom;
}

/** The content container of a scrolling screen. `paddingBottom` includes the overlays' heights. */
export function useScreenContentStyle({ hasCreateButton = false } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.lg + bottomInset + (hasCreateButton ? CREATE_BUTTON_CLEARANCE : 0),
  };
}
