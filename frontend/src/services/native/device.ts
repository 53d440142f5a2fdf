import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { Linking, Share } from 'react-native';

import type { Device } from '../Services';

/** Opens the Android settings page of `intentAction`. Without that page, as on iOS, opens the app's. */
export function openSystemSettings(intentAction: string): void {
  Linking.sendIntent(intentAction).catch(() => Linking.openSettings());
}

export const nativeDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Medium),
  openSettings: () => void Linking.openSettings(),
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  onIncomingUrl: (listener) => {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
};
