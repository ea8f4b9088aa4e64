import { beforeEach, expect, test } from 'vitest';
import { bookAppointment } from '../../../test/booking';
import {
  createBookableStudio,
  createFamilyMember,
} from '../../../test/factories';
import {
  countStatusCodes,
  listItems,
  sendConcurrently,
} from '../../../test/responses';
import { context } from '../../../test/testServer';

let client, service, staff, appointment;

beforeEach(async () => {
  ({ client, service, staff } = await createBookableStudio({
    priceCents: 6099,
  }));
  appointment = await bookAppointment(client, service, '2027-01-12 10:00');
  context.clock.setTime(appointment.start);
});

function postOutcome(action) {
  return staff.post(`/staff/appointments/${appointment.id}/${action}`);
}

async function listLedger() {
  return (await listItems(client, '/rewards/history'))
    .map(({ reason, delta }) => [reason, delta])
    .reverse();
}

test('completing earns one point per whole dollar', async () => {
  await postOutcome('complete');

  expect(await listItems(client, '/rewards/history')).toMatchObject([
    { reason: 'visit', delta: 60, serviceName: 'Brow Shaping' },
  ]);
});

test('points follow the booked price, not a later one', async () => {
  await staff.patch(`/staff/services/${service.id}`, { priceCents: 7500 });

  await postOutcome('complete');

  expect(await listLedger()).toEqual([['visit', 60]]);
});

test('concurrent completes award once', async () => {
  const responses = await sendConcurrently(10, () => postOutcome('complete'));

  expect(countStatusCodes(responses)).toEqual({ 200: 10 });
  expect(await listLedger()).toEqual([['visit', 60]]);
});

test('a no-show earns nothing', async () => {
  expect((await postOutcome('no-show')).json().status).toBe('no_show');
  expect(await listLedger()).toEqual([]);
});

test('corrections move the points with adjust entries', async () => {
  await postOutcome('complete');
  await postOutcome('no-show');
  await postOutcome('complete');

  expect(await listLedger()).toEqual([
    ['visit', 60],
    ['adjust', -60],
    ['adjust', 60],
  ]);
});

test('a family member’s appointment earns for the account holder', async () => {
  appointment = await bookAppointment(client, service, '2027-01-13 10:00', {
    personId: (await createFamilyMember(client)).id,
  });
  context.clock.setTime(appointment.start);

  await postOutcome('complete');

  expect((await client.get('/me')).json().points).toBe(60);
});

test.each(['complete', 'no-show'])(
  '%s is refused before the start',
  async action => {
    context.clock.advanceTime({ seconds: -1 });

    expect((await postOutcome(action)).json().code).toBe(
      'appointment_not_started',
    );
  },
);

test('a cancelled appointment cannot be completed', async () => {
  await postOutcome('cancel');

  expect((await postOutcome('complete')).json().code).toBe(
    'appointment_not_booked',
  );
});
