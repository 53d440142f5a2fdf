import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import iconFont from '../assets/fonts/icons.ttf';
import { Icon } from './components/layouts/Icon';
import { ICON_FONT_FAMILY, type IconName } from './constants/icons';
import { darkTheme, fontFamilies, lightTheme } from './constants/theme';
import { ActivationLinkProvider } from './contexts/ActivationLinkContext';
import { ServicesContext } from './contexts/ServicesContext';
import { useObservableValue } from './hooks/useObservableValue';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/errors/ErrorBoundary';
import { reportUnexpectedError } from './services/crashReports';
import type { Services } from './services/Services';
import { getSessionManager } from './services/session/SessionManager';

const FONTS = {
  [fontFamilies.regular]: Nunito_400Regular,
  [fontFamilies.semiBold]: Nunito_600SemiBold,
  [fontFamilies.bold]: Nunito_700Bold,
  [ICON_FONT_FAMILY]: iconFont,
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

export function App({ services }: { services: Services }): ReactNode {
  const sessionManager = getSessionManager(services);
  const sessionState = useObservableValue(sessionManager.state);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  // A font that fails to load must not stop anyone from clocking on.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = (areFontsLoaded || fontError !== null) && sessionState.status !== 'restoring';

  useEffect(() => void sessionManager.restoreSession(), [sessionManager]);
  // Home waits for the clock queue, so SQLite opens while the fonts and the cache load.
  useEffect(() => {
    if (sessionState.status === 'signed_in') sessionState.session.database.openInBackground();
  }, [sessionState]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="light" />
            <ActivationLinkProvider>
              <ErrorBoundary
                onError={(error) => reportUnexpectedError(services.crashReporter, error)}
              >
                <RootNavigator sessionState={sessionState} />
              </ErrorBoundary>
            </ActivationLinkProvider>
          </PaperProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
