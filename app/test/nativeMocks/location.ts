import type {
  GeolocationConfiguration,
  GeolocationOptions,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS, RESULTS } from 'react-native-permissions/mock';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const DEFAULT_TIMEOUT_MS = 600_000;

function createState() {
  return {
    promptResult: 'precise' as 'precise' | 'approximate' | 'denied',
    promptCount: 0,
    grantedPermissions: [] as string[],
    skipPermissionRequests: false,
    isLocationOn: true,
    position: { latitude: 45.52, longitude: -122.68 },
    positionDelayMs: 0,
    cachedPosition: { latitude: 47.6, longitude: -122.33 },
    cachedPositionAgeMs: 3_600_000,
  };
}

export const locationState = createState();

beforeEach(() => {
  Object.assign(locationState, createState());
});

function showPrompt(permissions: string[]) {
  // Android 12 ignores a request for the precise location alone.
  if (
    Platform.OS === 'android' &&
    !permissions.includes(ACCESS_COARSE_LOCATION)
  ) {
    return;
  }
  locationState.promptCount += 1;
  locationState.grantedPermissions = {
    precise: permissions,
    approximate: permissions.filter(name => name !== ACCESS_FINE_LOCATION),
    denied: [],
  }[locationState.promptResult];
}

function getStatus(permission: string) {
  if (!permission.startsWith(Platform.OS)) {
    return RESULTS.UNAVAILABLE;
  }
  return locationState.grantedPermissions.includes(permission)
    ? RESULTS.GRANTED
    : RESULTS.DENIED;
}

async function checkMultiple(permissions: string[]) {
  return Object.fromEntries(permissions.map(name => [name, getStatus(name)]));
}

/** Replaces react-native-permissions. */
export const fakePermissions = {
  PERMISSIONS,
  RESULTS,
  checkMultiple,

  requestMultiple(permissions: string[]) {
    showPrompt(permissions);
    return checkMultiple(permissions);
  },
};

/** Replaces @react-native-community/geolocation. */
export const fakeGeolocation = {
  setRNConfiguration({ skipPermissionRequests }: GeolocationConfiguration) {
    locationState.skipPermissionRequests = skipPermissionRequests;
  },

  getCurrentPosition(
    onSuccess: (response: object) => void,
    onError: (error: object) => void,
    {
      timeout = DEFAULT_TIMEOUT_MS,
      maximumAge = Infinity,
    }: GeolocationOptions = {},
  ) {
    if (
      !locationState.skipPermissionRequests &&
      getStatus(ACCESS_FINE_LOCATION) === RESULTS.DENIED
    ) {
      showPrompt([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
    }
    if (!locationState.isLocationOn) {
      onError({ message: 'No location provider available.' });
    } else if (locationState.cachedPositionAgeMs < maximumAge) {
      onSuccess({ coords: locationState.cachedPosition });
    } else if (locationState.positionDelayMs > timeout) {
      onError({ message: 'Location request timed out' });
    } else {
      onSuccess({ coords: { ...locationState.position, accuracy: 20 } });
    }
  },
};
