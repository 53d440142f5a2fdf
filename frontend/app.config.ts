import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

const FIREBASE_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const RELEASE_URL_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'];

const environment = process.env as Record<string, string | undefined>;
const { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } =
  environment;

function assertReleaseUrls(): void {
  for (const name of RELEASE_URL_VARIABLES) {
    const value = environment[name] ?? '';
    if (!/^https?:\/\/\S+$/.test(value)) {
      throw new Error(
        `A release build requires an http or https URL in ${name}, but it is "${value}"`,
      );
    }
  }
}

/** Adds to app.json what depends on the build's environment. */
export default function buildConfig({ config }: ConfigContext): ExpoConfig {
  // Expo sets NODE_ENV, also when Xcode or Gradle makes the bundle.
  if (environment.NODE_ENV === 'production') assertReleaseUrls();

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
