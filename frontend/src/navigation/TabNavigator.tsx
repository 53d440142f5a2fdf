import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '../constants/theme';
import { useUnreadMessageCount } from '../hooks/useMessages';
import { useProfile } from '../hooks/useProfile';
import { useChangedShifts } from '../hooks/useRoster';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { PayScreen } from '../screens/pay/PayScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { TimesheetsScreen } from '../screens/timesheets/TimesheetsScreen';
import { AppHeader } from './AppHeader';
import type { TabParamList } from './routes';
import { buildTabOptions } from './tabOptions';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { firstName } = useProfile();
  const rosterChangeCount = useChangedShifts().length;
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
