import { Linking } from 'react-native';
import { PLATFORMS, setPlatform } from '../../test/nativeMocks/platform';
import { nativeSystemLinks } from './nativeSystemLinks';

const PHONE_URL = 'tel:+15035550142';

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => {
    setPlatform(platform);
    jest.clearAllMocks();
  });

  test('opens a URL whose scheme the app may not query', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

    await nativeSystemLinks.openUrl(PHONE_URL);

    expect(Linking.openURL).toHaveBeenCalledWith(PHONE_URL);
  });

  test('rejects when no app can open the URL', async () => {
    const error = new Error('Unable to open URL');
    jest.mocked(Linking.openURL).mockRejectedValueOnce(error);

    await expect(nativeSystemLinks.openUrl(PHONE_URL)).rejects.toBe(error);
  });

  test('opens the system settings', async () => {
    await nativeSystemLinks.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
