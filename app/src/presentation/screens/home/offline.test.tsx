import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../../../test/fakeRoutes/auth';
import {
  api,
  devices,
  expectText,
  fillField,
  pressButton,
  renderSignedInApp,
  restartApp,
  selectTab,
  user,
} from '../../../../test/renderApp';

beforeEach(async () => {
  user.points = 120;
  api.addAppointment({ owner: user, notes: 'Sensitive skin' });
  await renderSignedInApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queryCache')).toMatch(
      /^(?=.*Sensitive skin)(?=.*pointsToNextTier)/,
    ),
  );
});

test('cached Home renders before any reply arrives', async () => {
  for (const route of [
    'GET /me',
    'GET /studio',
    'GET /appointments',
    'GET /rewards',
  ]) {
    api.setResponse(route, () => new Promise(() => {}));
  }

  restartApp();

  await expectText('Brow Shaping');
});

test('the next account sees nothing of the previous one', async () => {
  api.addUser({ email: 'eva@example.com', firstName: 'Eva' });
  await devices.tokenStorage.clearToken();
  api.setError(
    'GET /appointments',
    'internal_error',
    'Something went wrong on our side.',
  );
  restartApp();

  await fillField('E-mail address', 'eva@example.com');
  await pressButton('Send code');
  await fillField('6-digit code', SIGN_IN_CODE);

  await expectText('Hello, Eva');
  expect(screen.queryByText('Brow Shaping')).toBeNull();
});

describe('after a cold start with the server unreachable', () => {
  beforeEach(async () => {
    api.isReachable = false;
    restartApp();
    await expectText('Offline. Changes need a connection.');
  });

  test('the banner has the time of the last update', async () => {
    await expectText(/^Last updated \w{3}, \w{3} \d+ at \d+:\d\d [AP]M/);
  });

  test('a visit is readable but cannot be changed', async () => {
    await pressButton('View visit');

    await expectText('Sensitive skin');
    expect(screen.getByRole('button', { name: 'Cancel visit' })).toBeDisabled();
  });

  test('rewards are readable', async () => {
    await selectTab('Rewards');

    await expectText('380 points to Silver');
  });

  test('the app recovers by itself', async () => {
    user.firstName = 'Anita';

    api.isReachable = true;

    await expectText('Hello, Anita');
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});
