import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

const FIREBASE_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } =
  process.env as Record<string, string | undefined>;

/** Adds to app.json what depends on the build's environment. */
export default function buildConfig({ config }: ConfigContext): ExpoConfig {
  // Firebase's plugins fail a prebuild that lacks the platform's file.
  const hasFirebaseFile = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST);

  // Applied here, because the `plugins` list and its options are embedded in the app's JavaScript.
  return withPlugins(
    {
      ...(config as ExpoConfig),
      ios: { ...config.ios, googleServicesFile: GOOGLE_SERVICE_INFO_PLIST },
      android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
      extra: { ...config.extra, hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY) },
    },
    [
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
      ...(hasFirebaseFile ? FIREBASE_PLUGINS : []),
    ],
  );
}
