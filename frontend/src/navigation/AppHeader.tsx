import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appbar, Text } from 'react-native-paper';

import { IconAction } from '../components/forms/IconAction';
import { useIsLargeText } from '../components/layouts/useIsLargeText';
import { spacing, useAppTheme } from '../constants/theme';
import { AccountMenu } from './AccountMenu';

interface AppHeaderProps {
  title: string;
  /** A header without a back button has the account menu. */
  onBack?: () => void;
}

export function AppHeader({ title, onBack }: AppHeaderProps): ReactNode {
  const { brand } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <Appbar.Header mode="small" style={{ backgroundColor: brand.background }}>
      {onBack && <IconAction icon="arrow-left" label="Back" color={brand.text} onPress={onBack} />}
      <Text
        role="heading"
        variant="titleLarge"
        numberOfLines={isLargeText ? 2 : 1}
        maxFontSizeMultiplier={1.3}
        style={[styles.title, { color: brand.text }]}
      >
        {title}
      </Text>
      {!onBack && <AccountMenu />}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  // Two lines at the largest size fit the bar's height.
  title: { flex: 1, lineHeight: 24, marginHorizontal: spacing.md },
});
