import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAppointment,
  cancelAppointment,
  rescheduleAppointment,
} from '../../../test/booking';
import {
  createBookableStudio,
  createClient,
  registerDevice,
  signInUser,
} from '../../../test/factories';
import { listItems } from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';
import { context } from '../../../test/testServer';
import { sendDueReminders } from './sendReminders';

let client, service, pushToken, appointment;

beforeEach(async () => {
  ({ service } = await createBookableStudio());
  client = await createClient({ remindersOn: true });
  pushToken = await registerDevice(client);
  appointment = await bookAppointment(client, service, '2027-01-05 09:00');
});

function runSchedulerAt(localTime) {
  context.clock.setTime(parseStudioTime(localTime));
  return sendDueReminders(context);
}

function listSentIds() {
  return context.pushGateway.sends.map(send => send.payload.id);
}

test('the appointment carries each reminder’s id, time and text', () => {
  const body =
    'Tue, Jan 5 at 9:00 AM EST with Maya. Tap for the latest details.';

  expect(appointment.reminders).toMatchObject([
    {
      id: `${appointment.id}:24h`,
      dueAt: parseStudioTime('2027-01-04 09:00'),
      title: 'Reminder: Brow Shaping',
      body,
    },
    {
      id: `${appointment.id}:2h`,
      dueAt: parseStudioTime('2027-01-05 07:00'),
      body,
    },
  ]);
});

test('sends nothing before a reminder is due', async () => {
  await runSchedulerAt('2027-01-04 08:59');

  expect(listSentIds()).toEqual([]);
});

test('three runs after the 24-hour mark send once', async () => {
  await runSchedulerAt('2027-01-04 09:00');
  await runSchedulerAt('2027-01-04 09:01');
  await runSchedulerAt('2027-01-04 09:02');

  expect(listSentIds()).toEqual([`${appointment.id}:24h`]);
});

test('sends the 2-hour reminder after the 24-hour one', async () => {
  await runSchedulerAt('2027-01-04 09:00');
  await runSchedulerAt('2027-01-05 07:00');

  expect(listSentIds()).toEqual([
    `${appointment.id}:24h`,
    `${appointment.id}:2h`,
  ]);
});

test('two schedulers at once send once', async () => {
  await Promise.all([
    runSchedulerAt('2027-01-04 09:00'),
    runSchedulerAt('2027-01-04 09:00'),
  ]);

  expect(listSentIds()).toHaveLength(1);
});

test('sends to each device of the account', async () => {
  const secondToken = await registerDevice(await signInUser(client));

  await runSchedulerAt('2027-01-04 09:00');

  expect(context.pushGateway.sends.map(send => send.token).sort()).toEqual(
    [pushToken, secondToken].sort(),
  );
});

test.each([
  [
    'the appointment is cancelled',
    () => cancelAppointment(client, appointment),
  ],
  ['reminders are off', () => client.patch('/me', { remindersOn: false })],
  ['sign-out removed the push token', () => client.post('/auth/sign-out')],
])('sends nothing when %s', async (_, arrange) => {
  await arrange();

  await runSchedulerAt('2027-01-04 09:00');

  expect(listSentIds()).toEqual([]);
});

test('a rescheduled appointment is reminded only at its new time', async () => {
  const replacement = await rescheduleAppointment(
    client,
    appointment,
    '2027-01-06 09:00',
  );

  await runSchedulerAt('2027-01-04 09:00');
  await runSchedulerAt('2027-01-05 09:00');

  expect(listSentIds()).toEqual([`${replacement.id}:24h`]);
});

test('a short-notice booking gets only the 2-hour reminder', async () => {
  const replacement = await rescheduleAppointment(
    client,
    appointment,
    '2027-01-04 14:00',
  );

  await runSchedulerAt('2027-01-04 08:01');
  await runSchedulerAt('2027-01-04 12:00');

  expect(listSentIds()).toEqual([`${replacement.id}:2h`]);
});

test('after downtime past both due times only the latest is sent', async () => {
  await runSchedulerAt('2027-01-05 08:00');

  expect(listSentIds()).toEqual([`${appointment.id}:2h`]);
});

test('sends nothing after the start', async () => {
  await runSchedulerAt('2027-01-05 09:00');

  expect(listSentIds()).toEqual([]);
});

test('retries a failed send once the gateway recovers', async () => {
  context.pushGateway.failingTokens.add(pushToken);
  await runSchedulerAt('2027-01-04 09:00');
  context.pushGateway.failingTokens.clear();

  await runSchedulerAt('2027-01-04 09:01');

  expect(listSentIds()).toEqual([`${appointment.id}:24h`]);
});

test('a failed send blocks no other reminder', async () => {
  const otherClient = await createClient({ remindersOn: true });
  await registerDevice(otherClient);
  const otherAppointment = await bookAppointment(
    otherClient,
    service,
    '2027-01-05 11:00',
  );
  context.pushGateway.failingTokens.add(pushToken);

  await runSchedulerAt('2027-01-04 11:00');

  expect(listSentIds()).toEqual([`${otherAppointment.id}:24h`]);
});

describe('a sent reminder', () => {
  beforeEach(() => runSchedulerAt('2027-01-04 09:00'));

  test('is listed for the device', async () => {
    expect(await listItems(client, '/notifications')).toMatchObject([
      {
        id: `${appointment.id}:24h`,
        target: { appointmentId: appointment.id },
      },
    ]);
  });

  test.each([
    ['the appointment starts', () => context.clock.setTime(appointment.start)],
    [
      'the appointment is cancelled',
      () => cancelAppointment(client, appointment),
    ],
    [
      'reminders are turned off',
      () => client.patch('/me', { remindersOn: false }),
    ],
  ])('is no longer listed once %s', async (_, arrange) => {
    await arrange();

    expect(await listItems(client, '/notifications')).toEqual([]);
  });
});
