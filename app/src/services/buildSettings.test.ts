import config from '../../test/nativeMocks/config';
import { setPlatform } from '../../test/nativeMocks/platform';
import { getApiUrl } from './buildSettings';

jest.mock('react-native-config', () =>
  jest.requireActual('../../test/nativeMocks/config'),
);

function setBuildType(buildType: 'debug' | 'release') {
  Object.assign(globalThis, { __DEV__: buildType === 'debug' });
}

afterEach(() => setBuildType('debug'));

describe.each([
  ['ios', 'http://127.0.0.1:3000'],
  ['android', 'http://10.0.2.2:3000'],
] as const)('on %s', (platform, hostUrl) => {
  beforeEach(() => setPlatform(platform));

  test.each([undefined, ''])(
    'a debug build uses the host computer when API_URL is %p',
    apiUrl => {
      config.API_URL = apiUrl;

      expect(getApiUrl()).toBe(hostUrl);
    },
  );

  test.each([
    ['debug', 'http://192.168.1.20:3000'],
    ['release', 'https://api.example.com'],
  ] as const)('a %s build accepts %s', (buildType, apiUrl) => {
    setBuildType(buildType);
    config.API_URL = apiUrl;

    expect(getApiUrl()).toBe(apiUrl);
  });

  test.each([undefined, 'http://api.example.com'])(
    'a release build rejects %p',
    apiUrl => {
      setBuildType('release');
      config.API_URL = apiUrl;

      expect(getApiUrl).toThrow('API_URL must start with https://');
    },
  );
});
