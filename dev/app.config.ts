import type { ExpoConfig } from 'expo/config';

import appJson from '../frontend/app.json';

// Expo resolves asset paths against this project's directory.
const productionConfig = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('./assets/', '../frontend/assets/'),
) as ExpoConfig;
const androidGoogleMapsApiKey: unknown = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

export default {
  ...productionConfig,
  name: 'Shiftlark Dev',
  slug: 'shiftlark-dev',
  platforms: ['ios', 'android', 'web'],
  plugins: [
    ...(productionConfig.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
};
