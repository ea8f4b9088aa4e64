import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  expectText,
  fillField,
  pressButton,
  renderSignedInApp,
  selectOption,
  selectTab,
  waitForRequest,
} from '../../../../test/renderApp';

const TEN_O_CLOCK = '2027-01-12T15:00:00.000Z';

async function selectService() {
  await renderSignedInApp();
  await pressButton('Book');
  await pressButton('Continue');
  await selectOption(/Brow Shaping/);
}

async function openTimeStep() {
  await selectService();
  await pressButton('Continue');
  await expectText('10:00 AM');
}

async function openConfirmStep() {
  await openTimeStep();
  await pressButton('10:00 AM');
  await expectText('Confirm your visit');
}

async function expectConflict() {
  await expectText('That time was just booked');
  await expectText('2:00 PM');
  await waitFor(() => expect(screen.queryByText('10:00 AM')).toBeNull());
}

test('a visit booked with "Any" artist appears under Upcoming', async () => {
  await openConfirmStep();

  await pressButton('Confirm');
  await pressButton('Done');
  await selectTab('Visits');

  await expectText(/Tue 10:00 AM.* with Maya/);
  await expectText('Booked');
});

test('picking a slot that was taken meanwhile refreshes the list', async () => {
  await openTimeStep();
  api.addAppointment({
    start: TEN_O_CLOCK,
    status: 'held',
    holdExpiresAt: '2027-01-04T13:05:00.000Z',
  });

  await pressButton('10:00 AM');

  await expectConflict();
});

test('confirming an expired hold whose slot was booked returns to the list and keeps the notes', async () => {
  await openConfirmStep();
  await fillField(/^Notes/, 'Sensitive skin');
  api.advanceMinutes(6);
  api.addAppointment({ start: TEN_O_CLOCK });

  await pressButton('Confirm');

  await expectConflict();
  await pressButton('2:00 PM');
  expect(await screen.findByLabelText(/^Notes/)).toHaveDisplayValue(
    'Sensitive skin',
  );
});

test('confirming an expired hold books the slot if it is still free', async () => {
  await openConfirmStep();
  api.advanceMinutes(6);

  await pressButton('Confirm');

  await expectText('Booked');
  expect(api.appointments).toMatchObject([
    { status: 'booked', start: TEN_O_CLOCK },
  ]);
});

test('asks again when the price changed after the hold expired', async () => {
  await openConfirmStep();
  api.advanceMinutes(6);
  api.services[0].priceCents = 7500;

  await pressButton('Confirm');

  await expectText(/has just changed/);
  await expectText('$75');
  expect(api.appointments).toMatchObject([{ status: 'held' }]);
});

test('counts the hold down by the server’s clock, whatever the phone’s says', async () => {
  await openConfirmStep();

  await expectText(/Held for you for (5:00|4:[45]\d)/);
});

test('the confirm step shows the cancellation policy', async () => {
  await openConfirmStep();

  await expectText('Late cancellations cost half the price.');
});

test('notes over 300 characters block Confirm and name the limit', async () => {
  await openConfirmStep();

  await fillField(/^Notes/, 'a'.repeat(301));

  await expectText('A note can have at most 300 characters');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('leaving the confirm step releases the hold', async () => {
  await openConfirmStep();

  await pressButton('Back');

  await waitFor(() => expect(api.appointments).toEqual([]));
});

test('prefetches the slots when a service is chosen', async () => {
  await selectService();

  expect((await waitForRequest('GET /slots')).query).toEqual({
    serviceId: api.services[0].id,
  });
});

test('opens on the first day with a free slot', async () => {
  api.slotDays.unshift({ date: '2027-01-11', startTimes: [] });

  await openTimeStep();

  expect(
    screen.getByRole('radio', { name: 'Tuesday, January 12' }),
  ).toBeChecked();
});

test('changing the day sends no request', async () => {
  api.slotDays.push({
    date: '2027-01-13',
    startTimes: ['2027-01-13T23:00:00.000Z'],
  });
  await openTimeStep();

  await selectOption('Wednesday, January 13');

  await expectText('6:00 PM');
  expect(api.listRequests('GET /slots')).toHaveLength(1);
});

test('Continue tells Android that it is enabled once a service is chosen', async () => {
  await selectService();

  expect(
    screen.getByRole('button', { name: 'Continue' }).props.accessibilityState
      .disabled,
  ).toBe(false);
});
