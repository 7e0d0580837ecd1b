import {Linking, PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {
  type AuthorizationResult,
  type GeoError,
  PositionError,
} from 'react-native-geolocation-service';

import type {LocationPermission, LocationProvider, PositionResult} from './LocationProvider';

const MAX_POSITION_AGE_MS = 30_000;

// iOS shows its prompt only once, so a refusal can be changed only in the app's settings.
const IOS_PERMISSIONS: Record<AuthorizationResult, LocationPermission> = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'disabled',
};

export const deviceLocationProvider: LocationProvider = {
  requestPermission: Platform.OS === 'android' ? requestAndroidPermission : requestIosPermission,
  getPosition,
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings,
};

async function requestAndroidPermission(): Promise<LocationPermission> {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PermissionsAndroid.PERMISSIONS;
  // Another request would prompt a user who chose approximate location to upgrade to precise.
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return 'granted';

  const statuses = Object.values(
    await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
  );
  if (statuses.includes('granted')) return 'granted';
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

async function requestIosPermission(): Promise<LocationPermission> {
  return IOS_PERMISSIONS[await Geolocation.requestAuthorization('whenInUse')];
}

function getPosition(timeoutMs: number): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'located',
          coordinates: {lat: coords.latitude, lng: coords.longitude},
          accuracyM: coords.accuracy,
        }),
      error => resolve(convertPositionError(error)),
      {
        timeout: timeoutMs,
        maximumAge: MAX_POSITION_AGE_MS,
        // iOS withholds a fix until it reaches the requested accuracy, which is slow indoors.
        accuracy: {android: 'high', ios: 'hundredMeters'},
        // Use the providers that are switched on, without Google's prompt to enable its own.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
  });
}

function convertPositionError({code}: GeoError): PositionResult {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return {status: 'denied'};
    case PositionError.TIMEOUT:
      return {status: 'timeout'};
    case PositionError.POSITION_UNAVAILABLE:
      // Android returns this code when location is switched off. iOS reports that as a permission.
      return {status: Platform.OS === 'android' ? 'disabled' : 'unavailable'};
    default:
      return {status: 'unavailable'};
  }
}

function openLocationSettings(): Promise<void> {
  // iOS has no public link to the system's Location Services page.
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
