import { render, screen } from '@testing-library/react-native';
import config from '../../test/nativeMocks/config';
import { PLATFORMS, setPlatform } from '../../test/nativeMocks/platform';
import { getStudioMap } from './studioMap';

jest.mock('react-native-config', () =>
  jest.requireActual('../../test/nativeMocks/config'),
);
jest.mock('react-native-maps', () =>
  jest.requireActual('../../test/nativeMocks/maps'),
);

const coordinates = { latitude: 45.52, longitude: -122.68 };

function createMap(colorScheme: 'light' | 'dark' = 'light') {
  const StudioMap = getStudioMap();
  return (
    <>
      {StudioMap && (
        <StudioMap
          {...coordinates}
          title="Featherline"
          colorScheme={colorScheme}
        />
      )}
    </>
  );
}

test('has no map on Android without a Google Maps key', () => {
  setPlatform('android');

  expect(getStudioMap()).toBeNull();
});

test('shows the map on iOS without a Google Maps key', () => {
  setPlatform('ios');

  render(createMap());

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => {
    setPlatform(platform);
    config.GOOGLE_MAPS_API_KEY = 'test-key';
  });

  test('centres on a pin at the coordinates', () => {
    render(createMap());

    expect(screen.getByTestId('map').props.region).toMatchObject(coordinates);
    expect(screen.getByTestId('marker')).toHaveProp('coordinate', coordinates);
  });

  test('is an image that receives no touches', () => {
    render(createMap());

    expect(
      screen.getByRole('img', { name: 'Map showing Featherline' }),
    ).toHaveProp('pointerEvents', 'none');
  });

  test('follows a change of colour scheme', () => {
    render(createMap('light'));

    screen.rerender(createMap('dark'));

    expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
  });
});
