import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useState } from 'react';

import { useActivationLinks } from '../contexts/ActivationLinkContext';
import { useSession } from '../contexts/SessionContext';
import { useNotificationDelivery } from '../hooks/useNotifications';
import { useOfflineRecords } from '../hooks/useOfflineRecords';
import { useReminderSchedule } from '../hooks/useReminders';
import { useSyncTriggers } from '../hooks/useSync';
import { ActivationScreen } from '../screens/signIn/ActivationScreen';
import { AppHeader } from './AppHeader';
import type { SignedOutParamList, StackParamList } from './routes';
import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<StackParamList & Pick<SignedOutParamList, 'Activation'>>();

/** A component of its own, so that a clock event or a download re-renders no navigator. */
function BackgroundQueries(): ReactNode {
  useOfflineRecords();
  useReminderSchedule();
  return null;
}

export function SignedInNavigator(): ReactNode {
  const { queryClient, updatePoller } = useSession();
  const navigationTheme = useNavigationTheme();
  const isCacheRestoring = useIsRestoring();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useSyncTriggers();
  useNotificationDelivery();
  useNotificationTaps(navigationRef, isNavigationReady);
  useActivationLinks(navigationRef, isNavigationReady);
  if (isCacheRestoring) return null;

  // Screens stay mounted when they lose focus, so returning to one does not refetch by itself.
  function refetchStaleQueries(): void {
    updatePoller.pollIfActive();
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsNavigationReady(true)}
      theme={navigationTheme}
      onStateChange={refetchStaleQueries}
    >
      <BackgroundQueries />
      <Stack.Navigator
        screenOptions={{
          header: ({ navigation, options, route }) => (
            <AppHeader title={options.title ?? route.name} onBack={() => navigation.goBack()} />
          ),
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen
          name="Activation"
          component={ActivationScreen}
          options={{ headerShown: false }}
        />
        {STACK_SCREENS.map(({ name, title, component, getId }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            getId={getId as (route: { params: unknown }) => string}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
