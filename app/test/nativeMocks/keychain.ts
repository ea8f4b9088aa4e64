// Replaces react-native-keychain.

interface Options {
  service?: string;
  accessible?: string;
}

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const keychainEntries = new Map<
  Options['service'],
  Options & { password: string }
>();

beforeEach(() => {
  keychainEntries.clear();
});

export async function setGenericPassword(
  _username: string,
  password: string,
  options: Options,
) {
  keychainEntries.set(options.service, { ...options, password });
}

export async function getGenericPassword({ service }: Options) {
  return keychainEntries.get(service) ?? false;
}

export async function resetGenericPassword({ service }: Options) {
  return keychainEntries.delete(service);
}
