import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, keychainEntries } from '../../test/nativeMocks/keychain';
import { PLATFORMS, setPlatform } from '../../test/nativeMocks/platform';
import { keychainTokenStorage } from './keychainTokenStorage';

jest.mock('react-native-keychain', () =>
  jest.requireActual('../../test/nativeMocks/keychain'),
);

const TOKEN = 'secret-token';

describe.each(PLATFORMS)('on %s, after a token is stored', platform => {
  beforeEach(async () => {
    setPlatform(platform);
    await keychainTokenStorage.setToken(TOKEN);
  });

  test('returns the token', async () => {
    expect(await keychainTokenStorage.getToken()).toBe(TOKEN);
  });

  test('keeps the token out of AsyncStorage', async () => {
    const values = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(values)).not.toContain(TOKEN);
  });

  test('makes the token readable on this phone alone, also while it is locked', () => {
    expect([...keychainEntries.values()]).toMatchObject([
      { accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ]);
  });

  test('removes a cleared token from the keychain', async () => {
    await keychainTokenStorage.clearToken();

    expect(keychainEntries.size).toBe(0);
  });

  test('returns null when the keychain has lost the entry', async () => {
    keychainEntries.clear();

    expect(await keychainTokenStorage.getToken()).toBeNull();
  });

  test('discards a token that outlived an uninstall', async () => {
    await AsyncStorage.clear();

    expect(await keychainTokenStorage.getToken()).toBeNull();
    expect(keychainEntries.size).toBe(0);
  });
});
