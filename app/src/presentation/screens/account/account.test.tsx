import { screen, waitFor } from '@testing-library/react-native';
import { addReminders } from '../../../../test/fixtures';
import {
  api,
  devices,
  expectText,
  fillField,
  pressButton,
  renderSignedInApp,
  restartApp,
  returnToForeground,
  selectOption,
  selectTab,
  setSwitch,
  user,
  waitForRequest,
} from '../../../../test/renderApp';
import { themes } from '../../theme/themes';

async function openAccountRow(title) {
  await renderSignedInApp();
  await selectTab('Account');
  await pressButton(title);
}

test('an edited name shows on Account', async () => {
  await openAccountRow('Edit profile');

  await fillField('First name', 'Anita');
  await pressButton('Save');

  await expectText('Anita Silva');
});

test('leaving an edited form asks first and can keep the input', async () => {
  await openAccountRow('Edit profile');
  await fillField('First name', 'Anita');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Anita');
});

test('Back during a save keeps the form open for its outcome', async () => {
  api.setResponse('PATCH /me', () => new Promise(() => {}));
  await openAccountRow('Edit profile');
  await pressButton('Save');
  await waitForRequest('PATCH /me');

  await pressButton('Back');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
});

test('the chosen theme survives a restart', async () => {
  await openAccountRow('Appearance');
  await selectOption('Dark');

  restartApp();

  expect(await screen.findByText('Hello, Ana')).toHaveStyle({
    color: themes.dark.colors.text,
  });
});

test('a ninth family member cannot be added', async () => {
  const items = Array.from({ length: 8 }, (_, index) => ({
    id: String(index),
    firstName: 'Lia',
    lastName: 'Silva',
    relation: 'child',
  }));
  api.setResponse('GET /family-members', { items });

  await openAccountRow('Family');

  await expectText('An account can have up to 8 family members.');
  expect(
    screen.getByRole('button', { name: 'Add a family member' }),
  ).toBeDisabled();
});

describe('notification permission', () => {
  test('is not requested at launch', async () => {
    await openAccountRow('Notifications');

    expect(devices.notifications.requestCount).toBe(0);
  });

  test('is requested when the client turns reminders on', async () => {
    await openAccountRow('Notifications');

    await setSwitch('Visit reminders', true);

    await waitFor(() => expect(devices.notifications.requestCount).toBe(1));
  });

  test('is offered on Home when a visit’s reminders cannot be shown', async () => {
    devices.notifications.isAllowed = false;
    addReminders(api.addAppointment({ owner: user }));

    await renderSignedInApp();

    await expectText('Allow notifications');
  });

  test('is read again on return from the system settings', async () => {
    devices.notifications.isAllowed = false;
    await openAccountRow('Notifications');
    await expectText('Notifications are off on this phone');

    devices.notifications.isAllowed = true;
    returnToForeground();

    await expectText('Notifications are allowed');
  });
});

test.each([
  ['Sign out', 'Yes, sign out'],
  ['Delete account', 'Delete my account'],
])('"%s" cancels the scheduled reminders', async (rowTitle, confirmLabel) => {
  addReminders(api.addAppointment({ owner: user }));
  api.setResponse('DELETE /me', {});
  await openAccountRow(rowTitle);
  await waitFor(() => expect(devices.notifications.triggers.size).toBe(2));

  await pressButton(confirmLabel);

  await expectText('Welcome');
  await waitFor(() => expect(devices.notifications.triggers.size).toBe(0));
});

test('a client has no switch to staff mode', async () => {
  await renderSignedInApp();

  await selectTab('Account');

  await expectText('Edit profile');
  expect(screen.queryByText('Switch to staff mode')).toBeNull();
});
