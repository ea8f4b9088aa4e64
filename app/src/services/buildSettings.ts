import { Platform } from 'react-native';
import Config from 'react-native-config';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEBUG_API_URLS = {
  ios: 'http://127.0.0.1:3000',
  android: 'http://10.0.2.2:3000',
};

export function getApiUrl(): string {
  if (__DEV__) {
    return (
      Config.API_URL ||
      (Platform.OS === 'android' ? DEBUG_API_URLS.android : DEBUG_API_URLS.ios)
    );
  }
  if (!Config.API_URL?.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, received ${Config.API_URL}`,
    );
  }
  return Config.API_URL;
}

export function hasGoogleMapsApiKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY);
}
