import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';

import { ModalHost } from '../components/modals/ModalPortal';
import { useActivationLinks } from '../contexts/ActivationLinkContext';
import { BusinessTimeProvider } from '../contexts/BusinessTimeContext';
import { ClockEventsProvider } from '../contexts/ClockEventsContext';
import { ConfirmationProvider } from '../contexts/ConfirmationContext';
import { SessionContext } from '../contexts/SessionContext';
import { ToastProvider } from '../contexts/ToastContext';
import { ActivationScreen } from '../screens/signIn/ActivationScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StorageErrorScreen } from '../screens/signIn/StorageErrorScreen';
import type { Session } from '../services/session/Session';
import type { SessionState } from '../services/session/SessionManager';
import type { SignedOutParamList } from './routes';
import { SignedInNavigator } from './SignedInNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignedOutParamList>();

function SignedOutNavigator(signInParams: SignedOutParamList['SignIn']): ReactNode {
  const navigationRef = useNavigationContainerRef<SignedOutParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useActivationLinks(navigationRef, isNavigationReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsNavigationReady(true)}
      theme={useNavigationTheme()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Shiftlark' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} initialParams={signInParams} />
        <Stack.Screen name="Activation" component={ActivationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Toasts and dialogs are inside the session, so that sign-out unmounts them. */
function SignedInApp({ session }: { session: Session }): ReactNode {
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={session.queryClient}
        persistOptions={session.persistOptions}
      >
        <BusinessTimeProvider>
          <ToastProvider>
            <ModalHost>
              <ConfirmationProvider>
                <ClockEventsProvider>
                  <SignedInNavigator />
                </ClockEventsProvider>
              </ConfirmationProvider>
            </ModalHost>
          </ToastProvider>
        </BusinessTimeProvider>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

export function RootNavigator({ sessionState }: { sessionState: SessionState }): ReactNode {
  switch (sessionState.status) {
    case 'restoring':
      return null;
    case 'storage_unreadable':
      return <StorageErrorScreen />;
    case 'signed_out':
      return (
        <SignedOutNavigator
          businessCode={sessionState.businessCode}
          wasRevoked={sessionState.wasRevoked}
        />
      );
    case 'signed_in':
      return <SignedInApp key={sessionState.sessionKey} session={sessionState.session} />;
  }
}
