import * as Location from 'expo-location';

import type { LocationFix, LocationPermission, LocationProvider } from '../Services';
import { openSystemSettings } from './device';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's default of 50 m would report nothing while the phone stands still.
  distanceInterval: 0,
  // Android rejects the watch if its dialog about network location is declined.
  mayShowUserSettingsDialog: false,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

function toFix({ coords, mocked, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isLocationMocked: mocked ?? false,
    timestamp,
  };
}

export const nativeLocation: LocationProvider = {
  isServiceEnabled: () => Location.hasServicesEnabledAsync(),
  openServiceSettings: () => openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  // A watch, because getCurrentPositionAsync has no timeout and cannot be cancelled.
  watchPosition: (onFix, onError) => {
    const pendingSubscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => onFix(toFix(position)),
      onError,
    ).catch(onError);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },

  getLastKnownPosition: async (maxAgeMs) => {
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position && toFix(position);
  },
};
