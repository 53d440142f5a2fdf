import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '../constants/theme';
import { useProfile } from '../hooks/session/useProfile';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TimesheetsScreen } from '../screens/timesheets/TimesheetsScreen';
import { AppHeader } from './AppHeader';
import type { TabParamList } from './routes';
import { buildTabOptions } from './tabOptions';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { firstName } = useProfile();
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
        name="Timesheets"
        component={TimesheetsScreen}
        options={buildTabOptions('Timesheets', 'clipboard-text-clock-outline')}
      />
    </Tab.Navigator>
  );
}
