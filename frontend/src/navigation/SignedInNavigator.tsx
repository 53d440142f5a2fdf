import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useSyncTriggers } from '../hooks/useSyncTriggers';
import { AppHeader } from './AppHeader';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackParamList>();

export function SignedInNavigator(): ReactNode {
  const queryClient = useQueryClient();
  const navigationTheme = useNavigationTheme();
  const isCacheRestoring = useIsRestoring();
  useSyncTriggers();
  if (isCacheRestoring) return null;

  // Screens stay mounted when they lose focus, so returning to one does not refetch by itself.
  const refetchStaleQueries = (): void =>
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });

  return (
    <NavigationContainer theme={navigationTheme} onStateChange={refetchStaleQueries}>
      <Stack.Navigator
        screenOptions={{
          header: ({ navigation, options, route }) => (
            <AppHeader title={options.title ?? route.name} onBack={() => navigation.goBack()} />
          ),
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
