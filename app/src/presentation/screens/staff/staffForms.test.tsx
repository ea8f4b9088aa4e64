import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  expectText,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  user,
  waitForRequest,
} from '../../../../test/renderApp';

let staffMember;

beforeEach(async () => {
  Object.assign(user, { role: 'staff', isAdmin: true });
  staffMember = {
    ...api.staffProfile,
    userId: user.id,
    email: user.email,
    isAdmin: true,
    active: true,
    serviceIds: [api.services[0].id],
    weeklyHours: [{ day: 1, start: '09:00', end: '13:00' }],
    daysOff: [],
  };
  api.setResponse('GET /staff/members', { items: [staffMember] });
  api.setResponse('GET /staff/services', { items: api.services });
  api.setResponse('GET /staff/time-off', { items: [] });
  api.setResponse('POST /staff/schedule/preview', { items: [] });
  await renderSignedInApp();
});

describe('the service form', () => {
  async function submitService(duration, price) {
    await selectTab('Services');
    await pressButton('New service');
    await fillField('Name', 'Powder Brows');
    await fillField('Duration in minutes', duration);
    await fillField('Price', price);
    await pressButton('Save service');
  }

  test('sends a typed price in cents', async () => {
    await submitService('2h 30', '$1,200.00');

    expect((await waitForRequest('POST /staff/services')).body).toMatchObject({
      durationMin: 150,
      priceCents: 120000,
      rebookIntervalDays: null,
    });
  });

  test('shows an error beside an invalid duration and price', async () => {
    await submitService('0', 'free');

    await expectText('Duration must be between 5 and 480 minutes');
    await expectText('Enter a price such as 60 or 62.50');
  });
});

describe('the weekly hours form', () => {
  async function submitSecondShift(start, end) {
    await selectTab('Team');
    await pressButton(/Maya/);
    await pressButton('Edit hours');
    await pressButton('Add Monday shift');
    fireEvent.changeText(screen.getAllByLabelText('Monday from')[1], start);
    fireEvent.changeText(screen.getAllByLabelText('Monday until')[1], end);
    await pressButton('Save');
  }

  test('saves a split shift', async () => {
    await submitSecondShift('2pm', '1730');

    expect(
      (await waitForRequest(`PATCH /staff/members/${staffMember.id}`)).body,
    ).toEqual({
      weeklyHours: [
        ...staffMember.weeklyHours,
        { day: 1, start: '14:00', end: '17:30' },
      ],
    });
  });

  test.each([
    ['5pm', '2pm', 'A shift must end after it starts'],
    ['noon', '5pm', 'This shift overlaps another one on the same day'],
  ])('refuses a second shift from %s to %s', async (start, end, message) => {
    await submitSecondShift(start, end);

    await expectText(message);
  });
});

test('staff switch to the client view', async () => {
  await selectTab('More');

  await pressButton('Switch to client view');

  await expectText('Hello, Ana');
});

test('a deactivated staff member lands in the client view', async () => {
  user.role = 'client';
  api.setError(
    'GET /staff/clients',
    'forbidden',
    'Only studio staff can do this',
  );

  await selectTab('Clients');

  await expectText('Hello, Ana');
});
