import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../domain/deviceAdapters';

const SERVICE = 'studio.featherline.app.token';

// An iOS keychain entry outlives an uninstall and this key does not, so it marks a token as this installation's.
const TOKEN_STORED_KEY = 'tokenStored';

export const keychainTokenStorage: TokenStorage = {
  async getToken() {
    if (!(await AsyncStorage.getItem(TOKEN_STORED_KEY))) {
      await Keychain.resetGenericPassword({ service: SERVICE });
      return null;
    }
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await Keychain.setGenericPassword('token', token, {
      service: SERVICE,
      // A background refresh reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(TOKEN_STORED_KEY, 'true');
  },

  async clearToken() {
    await AsyncStorage.removeItem(TOKEN_STORED_KEY);
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
