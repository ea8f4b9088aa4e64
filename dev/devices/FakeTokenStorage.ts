import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from '../../app/src/domain/deviceAdapters';

const TOKEN_KEY = 'fakeKeychainToken';

/** Keeps the token in AsyncStorage, so the preview stays signed in across reloads. */
export class FakeTokenStorage implements TokenStorage {
  getToken(): Promise<string | null> {
    return AsyncStorage.getItem(TOKEN_KEY);
  }

  setToken(token: string): Promise<void> {
    return AsyncStorage.setItem(TOKEN_KEY, token);
  }

  clearToken(): Promise<void> {
    return AsyncStorage.removeItem(TOKEN_KEY);
  }
}
