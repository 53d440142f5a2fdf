import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/layouts/Icon';
import type { IconName } from '../constants/icons';
import { radius, spacing, TAB_BAR_HEIGHT, useAppTheme } from '../constants/theme';
import { useUnreadMessageCount } from '../hooks/useMessages';
import { useProfile } from '../hooks/useProfile';
import { useRosterChangeCount } from '../hooks/useRosterChanges';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { PayScreen } from '../screens/pay/PayScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { TimesheetsScreen } from '../screens/timesheets/TimesheetsScreen';
import { AppHeader } from './AppHeader';
import type { TabParamList } from './routes';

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
function buildTabOptions(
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

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { firstName } = useProfile();
  const rosterChangeCount = useRosterChangeCount();
  const unreadMessageCount = useUnreadMessageCount();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        header: ({ options, route }) => <AppHeader title={options.title ?? route.name} />,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ ...buildTabOptions('Home', 'clock-outline'), title: `Hi, ${firstName}` }}
      />
      <Tab.Screen
        name="Roster"
        component={RosterScreen}
        options={buildTabOptions('Roster', 'calendar-text-outline', rosterChangeCount)}
      />
      <Tab.Screen
        name="Timesheets"
        component={TimesheetsScreen}
        options={buildTabOptions('Timesheets', 'clipboard-text-clock-outline')}
      />
      <Tab.Screen
        name="Pay"
        component={PayScreen}
        options={buildTabOptions('Pay', 'wallet-outline')}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={buildTabOptions('Messages', 'message-outline', unreadMessageCount)}
      />
    </Tab.Navigator>
  );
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
