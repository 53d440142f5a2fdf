import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** Whether the phone's text size calls for a stacked layout. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
