import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { scheduleBackgroundSync } from './src/services/native/backgroundTask';
import { startCrashlytics } from './src/services/native/crashlytics';
import { createNativeServices } from './src/services/native/nativeServices';
import { SanitizingErrorBoundary } from './src/services/native/SanitizingErrorBoundary';

const crashReporter = startCrashlytics();

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL must be set at build time');

const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
const services = createNativeServices({ apiUrl, crashReporter, privacyPolicyUrl });

scheduleBackgroundSync(services);
void SplashScreen.preventAutoHideAsync();
registerRootComponent(() =>
  createElement(SanitizingErrorBoundary, null, createElement(App, { services })),
);
