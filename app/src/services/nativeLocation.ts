import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { DeviceLocation } from '../domain/deviceAdapters';

const POSITION_TIMEOUT_MS = 4000;
const MAX_POSITION_AGE_MS = 60_000;

function getLocationPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
}

export const nativeLocation: DeviceLocation = {
  async requestPermission() {
    return (await request(getLocationPermission())) === RESULTS.GRANTED;
  },

  async getPosition() {
    if ((await check(getLocationPermission())) !== RESULTS.GRANTED) {
      return null;
    }
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ latitude, longitude }),
        () => resolve(null),
        { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      );
    });
  },
};
