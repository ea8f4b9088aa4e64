import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../../../test/fakeRoutes/auth';
import {
  api,
  devices,
  expectText,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  returnToForeground,
} from '../../../../test/renderApp';

async function requestCode(email) {
  renderApp();
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

async function enterWrongCode() {
  await fillField('6-digit code', '999999');
  await waitFor(() =>
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''),
  );
}

async function fillNewProfile() {
  await requestCode('eva@example.com');
  await fillField('6-digit code', SIGN_IN_CODE);
  await fillField('First name', 'Eva');
  await fillField('Last name', 'Stone');
  await fillField('Phone number', '646 555 0123');
}

test('a new user completes the profile and sees "No visits yet"', async () => {
  await fillNewProfile();

  await pressButton('Save and continue');

  await expectText('No visits yet');
});

test('a returning user goes straight to Home with a pasted code', async () => {
  await requestCode(' Ana@Example.com ');

  await fillField('6-digit code', '012 345 is your code');

  await expectText('Hello, Ana');
});

test('an invalid e-mail address gets an error beside the field', async () => {
  await requestCode('ana@');

  await expectText('Enter a valid e-mail address');
});

test('offers no phone sign-in when the studio cannot send text messages', async () => {
  api.studio.signInChannels = ['email'];

  renderApp();

  await expectText(/at Arch Studio/);
  expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
});

test('a double tap sends one code', async () => {
  renderApp();
  await fillField('E-mail address', 'ana@example.com');

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');

  await expectText('Enter your code');
  expect(api.listRequests('POST /auth/code')).toHaveLength(1);
});

test('a wrong code shows "Code incorrect"', async () => {
  await requestCode('ana@example.com');

  await enterWrongCode();

  await expectText('Code incorrect');
});

test('after five wrong codes the user signs in with a new code', async () => {
  await requestCode('ana@example.com');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterWrongCode();
  }
  await expectText('Code incorrect 5 times. Request a new code.');

  await pressButton('Send a new code');
  await expectText('We sent you a new code');
  await fillField('6-digit code', SIGN_IN_CODE);

  await expectText('Hello, Ana');
});

test('a refused profile shows the server’s message and keeps the input', async () => {
  api.setError('PATCH /me', 'invalid_input', 'Enter a valid phone number', {
    field: 'phone',
  });
  await fillNewProfile();

  await pressButton('Save and continue');

  await expectText('Enter a valid phone number');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Eva');
});

test('a 401 signs out and clears the token and the cached data', async () => {
  await renderSignedInApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queryCache')).toContain('Silva'),
  );
  api.usersByToken.clear();

  returnToForeground();

  await expectText('Welcome');
  expect(await devices.tokenStorage.getToken()).toBeNull();
  expect(String(await AsyncStorage.getItem('queryCache'))).not.toContain(
    'Silva',
  );
});
