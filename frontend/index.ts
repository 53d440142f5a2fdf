import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { DISABLED_CRASH_REPORTER } from './src/services/crashReports';
import { createNativeServices } from './src/services/native/nativeServices';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL must be set at build time');

const services = createNativeServices(apiUrl, DISABLED_CRASH_REPORTER);

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
