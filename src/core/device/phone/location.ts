import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { DeviceLocation } from '../types';

const TIMEOUT_MS = 5_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

type Coordinates = GeolocationResponse['coords'];

async function requestAndroidPermission(): Promise<boolean> {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

function getCoordinates(): Promise<Coordinates> {
  Geolocation.setRNConfiguration({
    // On Android the library would also request the precise location.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Coordinates>((resolve, reject) => {
    // The native timeout stops the location updates; this one holds if no callback ever runs.
    timer = setTimeout(() => reject(new Error(`No position after ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
    Geolocation.getCurrentPosition(({ coords }) => resolve(coords), reject, {
      timeout: TIMEOUT_MS,
      maximumAge: MAX_POSITION_AGE_MS,
      enableHighAccuracy: false,
    });
  }).finally(() => clearTimeout(timer));
}

function findCountryCode({ longitude, latitude }: Coordinates): string | null {
  // Loaded on first use: the module indexes the borders of every country when it is evaluated.
  const countryCoder: typeof import('@rapideditor/country-coder') = require('@rapideditor/country-coder');
  return countryCoder.iso1A2Code([longitude, latitude], { level: 'country' });
}

export const location: DeviceLocation = {
  async getCountryCode() {
    try {
      if (Platform.OS === 'android' && !(await requestAndroidPermission())) {
        return null;
      }
      return findCountryCode(await getCoordinates());
    } catch {
      // A denied permission, disabled location services and a timeout all mean "unknown".
      return null;
    }
  },
};
