import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { scheduleBackgroundSync } from './src/services/native/backgroundTask';
import { startCrashlytics } from './src/services/native/crashlytics';
import { createNativeServices } from './src/services/native/nativeServices';
import { SanitizingErrorBoundary } from './src/services/native/SanitizingErrorBoundary';

const services = createNativeServices({
  crashReporter: startCrashlytics(),
  // app.config.ts fails a release build that lacks either variable.
  apiUrl: process.env.EXPO_PUBLIC_API_URL as string,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL as string,
});

scheduleBackgroundSync(services);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() =>
  createElement(SanitizingErrorBoundary, null, createElement(App, { services })),
);
