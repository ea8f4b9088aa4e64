import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { DeviceLocation } from '../domain/deviceAdapters';

const POSITION_TIMEOUT_MS = 4000;
const MAX_POSITION_AGE_MS = 60_000;

/** Android 12 ignores a request for the precise location alone, and lets the client grant only the approximate one. */
function getLocationPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

function isAnyGranted(statuses: Record<Permission, PermissionStatus>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export const nativeLocation: DeviceLocation = {
  async requestPermission() {
    return isAnyGranted(await requestMultiple(getLocationPermissions()));
  },

  async getPosition() {
    if (!isAnyGranted(await checkMultiple(getLocationPermissions()))) {
      return null;
    }
    // After an approximate grant, the library would otherwise prompt for the precise location.
    Geolocation.setRNConfiguration({ skipPermissionRequests: true });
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
