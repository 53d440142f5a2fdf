import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '../components/layouts/Icon';
import type { IconName } from '../constants/icons';
import { radius, useAppTheme } from '../constants/theme';

const MAX_BADGE_COUNT = 99;
const BADGE_CHARACTER_WIDTH = 6;
/** The longest label fits a fifth of the screen at up to this font size per point of width. */
const MAX_LABEL_SIZE_RATIO = 0.035;

function TabIcon({ icon, isFocused }: { icon: IconName; isFocused: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.indicator, isFocused && { backgroundColor: colors.primaryContainer }]}>
      <Icon name={icon} color={isFocused ? colors.onPrimaryContainer : colors.onSurfaceVariant} />
    </View>
  );
}

function TabLabel({ label, isFocused }: { label: string; isFocused: boolean }): ReactNode {
  const { colors, fonts } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(fonts.labelSmall.fontSize * fontScale, width * MAX_LABEL_SIZE_RATIO);
  const color = isFocused ? colors.onSurface : colors.onSurfaceVariant;
  return (
    <Text
      variant={isFocused ? 'labelMedium' : 'labelSmall'}
      allowFontScaling={false}
      style={[styles.label, { fontSize, color }]}
    >
      {label}
    </Text>
  );
}

/** `badgeCount` is the number of new items in the tab. */
export function buildTabOptions(
  label: string,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : `${badgeCount}`;
  return {
    title: label,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
    tabBarLabel: ({ focused }) => <TabLabel label={label} isFocused={focused} />,
    tabBarBadge: badgeCount > 0 ? badgeText : undefined,
    // A badge grows towards its icon, so each character moves it further out.
    tabBarBadgeStyle: { top: -4, end: -BADGE_CHARACTER_WIDTH * (badgeText.length + 1) },
    tabBarAllowFontScaling: false,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${label}, ${badgeCount} new` : label,
  };
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radius.summary,
  },
  // The negative margin cancels the tab's padding.
  label: { marginTop: 4, marginHorizontal: -5, textAlign: 'center' },
});
