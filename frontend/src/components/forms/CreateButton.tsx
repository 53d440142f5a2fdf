import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FAB } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import { spacing, useAppTheme } from '../../constants/theme';
import { useToastHeight } from '../../contexts/ToastContext';
import { useBottomInset, useHasTabBar } from '../layouts/useScreenContentStyle';

/** At normal font size. In a shorter window, a labelled button would hide too much of the content. */
const MIN_LABELLED_WINDOW_HEIGHT = 640;

interface CreateButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The floating button. Pass it as the `createButton` of a `Screen` or a `ListScreen`. */
export function CreateButton({ label, icon, onPress }: CreateButtonProps): ReactNode {
  const { tones, onSolid } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const toastHeight = useToastHeight();
  // A toast shows just above the tab bar. On a screen without one, the button fits below the toast.
  const bottom = spacing.lg + useBottomInset() + (useHasTabBar() ? toastHeight : 0);
  const hasLabel = height / fontScale >= MIN_LABELLED_WINDOW_HEIGHT;
  return (
    <FAB
      label={hasLabel ? label : undefined}
      accessibilityLabel={label}
      icon={icon}
      color={onSolid}
      labelMaxFontSizeMultiplier={1.5}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: tones.primary.solid }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg },
});
