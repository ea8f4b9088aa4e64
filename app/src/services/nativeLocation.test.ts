import { locationState } from '../../test/nativeMocks/location';
import { PLATFORMS, setPlatform } from '../../test/nativeMocks/platform';
import { nativeLocation } from './nativeLocation';

jest.mock(
  '@react-native-community/geolocation',
  () => jest.requireActual('../../test/nativeMocks/location').fakeGeolocation,
);
jest.mock(
  'react-native-permissions',
  () => jest.requireActual('../../test/nativeMocks/location').fakePermissions,
);

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test.each([
    ['precise', true],
    ['approximate', true],
    ['denied', false],
  ] as const)('maps the prompt result %s to %s', async (result, expected) => {
    locationState.promptResult = result;

    expect(await nativeLocation.requestPermission()).toBe(expected);
  });

  test('returns null without a prompt when it has no permission', async () => {
    expect(await nativeLocation.getPosition()).toBeNull();
    expect(locationState.promptCount).toBe(0);
  });

  test('returns the position without a second prompt after an approximate grant', async () => {
    locationState.promptResult = 'approximate';
    await nativeLocation.requestPermission();

    expect(await nativeLocation.getPosition()).toEqual(locationState.position);
    expect(locationState.promptCount).toBe(1);
  });

  test('ignores a position cached ten minutes ago', async () => {
    await nativeLocation.requestPermission();
    locationState.cachedPositionAgeMs = 600_000;

    expect(await nativeLocation.getPosition()).toEqual(locationState.position);
  });

  test('returns null when location is off', async () => {
    await nativeLocation.requestPermission();
    locationState.isLocationOn = false;

    expect(await nativeLocation.getPosition()).toBeNull();
  });

  test('returns null when the position takes five seconds', async () => {
    await nativeLocation.requestPermission();
    locationState.positionDelayMs = 5000;

    expect(await nativeLocation.getPosition()).toBeNull();
  });
});
