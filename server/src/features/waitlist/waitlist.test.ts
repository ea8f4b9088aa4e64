import { addDays } from '@featherline/contract/time/localTime';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAppointment,
  bookAsStaff,
  cancelAppointment,
  createHold,
  rescheduleAppointment,
} from '../../../test/booking';
import {
  buildDailyShifts,
  createBookableStudio,
  createClient,
  createFamilyMember,
  createStaffMember,
  registerDevice,
} from '../../../test/factories';
import {
  countStatusCodes,
  listItems,
  readSuccessBody,
  sendConcurrently,
} from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';
import { context, runTasks } from '../../../test/testServer';
import { alertWaitlist } from './alerts';

const DATE = '2027-01-12';

let studio, client, otherClient, service, staff;

/** The artist works 09:00 to 10:00, so one appointment fills the day. */
beforeEach(async () => {
  studio = await createBookableStudio();
  ({ client, service, staff } = studio);
  otherClient = await createClient();
  await setShiftEnd('10:00');
  await registerDevice(client);
});

function setShiftEnd(end) {
  return staff.patch(`/staff/members/${studio.staffMember.id}`, {
    weeklyHours: buildDailyShifts('09:00', end),
  });
}

function postEntry(fields) {
  return client.post('/waitlist', {
    serviceId: service.id,
    date: DATE,
    ...fields,
  });
}

async function listAlerts() {
  await runTasks();
  return (await listItems(client, '/notifications')).filter(
    push => push.target.type === 'slots',
  );
}

describe('on a full day', () => {
  let appointment;

  beforeEach(async () => {
    appointment = await bookAppointment(otherClient, service, `${DATE} 09:00`);
    await postEntry();
  });

  test('nothing is sent while it stays full', async () => {
    expect(await listAlerts()).toEqual([]);
  });

  test.each([
    ['a cancellation', () => cancelAppointment(otherClient, appointment)],
    [
      'a reschedule',
      () => rescheduleAppointment(otherClient, appointment, '2027-01-13 09:00'),
    ],
    ['added hours', () => setShiftEnd('17:00')],
  ])(
    '%s sends one push that opens the day, and one e-mail',
    async (_, freeSlot) => {
      await freeSlot();

      expect(await listAlerts()).toMatchObject([
        { target: { date: DATE, serviceId: service.id, personId: client.id } },
      ]);
      expect(
        context.emailSender.messages.filter(
          message => message.to === client.email,
        ),
      ).toHaveLength(1);
    },
  );

  test('concurrent and repeated checks alert once for one opening', async () => {
    await cancelAppointment(otherClient, appointment);

    await Promise.all([alertWaitlist(context), alertWaitlist(context)]);

    expect(await listAlerts()).toHaveLength(1);
  });

  test('a hold that is abandoned after the alert sends no second one', async () => {
    await cancelAppointment(otherClient, appointment);
    await runTasks();
    await createHold(otherClient, service, `${DATE} 09:00`);
    await runTasks();

    context.clock.advanceTime({ minutes: 6 });

    expect(await listAlerts()).toHaveLength(1);
  });

  test('a slot that is booked and freed again is a new opening', async () => {
    await cancelAppointment(otherClient, appointment);
    await runTasks();
    const secondAppointment = await bookAppointment(
      otherClient,
      service,
      `${DATE} 09:00`,
    );
    await runTasks();

    await cancelAppointment(otherClient, secondAppointment);

    expect(await listAlerts()).toHaveLength(2);
  });

  test('a gap too short for the service alerts nobody', async () => {
    await setShiftEnd('11:00');

    expect(await listAlerts()).toEqual([]);
  });

  test('an opening inside the two-hour notice alerts nobody', async () => {
    context.clock.setTime(parseStudioTime(`${DATE} 07:01`));

    await cancelAppointment(otherClient, appointment);

    expect(await listAlerts()).toEqual([]);
  });

  test('an opening with another artist than the requested one alerts nobody', async () => {
    await postEntry({ staffId: studio.staffMember.id });

    await createStaffMember(service);

    expect(await listAlerts()).toEqual([]);
  });

  test('staff see the entry on that day', async () => {
    const { waitlist } = (
      await staff.get('/staff/schedule', { date: DATE })
    ).json();

    expect(waitlist).toMatchObject([
      { personName: 'Ana Silva', serviceName: 'Brow Shaping', staffName: null },
    ]);
  });
});

test('a hold that was there on joining alerts nobody when it is released', async () => {
  const hold = await createHold(otherClient, service, `${DATE} 09:00`);
  await postEntry();

  await otherClient.post(`/appointments/${hold.id}/release`);

  expect(await listAlerts()).toEqual([]);
});

test.each([
  [
    'the client books that service on that day',
    () => bookAppointment(client, service, `${DATE} 09:00`),
  ],
  ['staff book it for the client', () => bookAsStaff(studio, `${DATE} 18:00`)],
  ['the client leaves', entry => client.delete(`/waitlist/${entry.id}`)],
  [
    'the day passes',
    () => context.clock.setTime(parseStudioTime('2027-01-13 00:00')),
  ],
])('an entry ends when %s', async (_, endEntry) => {
  const entry = readSuccessBody(await postEntry());

  await endEntry(entry);

  expect(await listItems(client, '/waitlist')).toEqual([]);
});

test('a booking for another person keeps the entry', async () => {
  await postEntry();

  await bookAppointment(client, service, `${DATE} 09:00`, {
    personId: (await createFamilyMember(client)).id,
  });

  expect(await listItems(client, '/waitlist')).toHaveLength(1);
});

test('removing a family member ends their entry', async () => {
  const member = await createFamilyMember(client);
  readSuccessBody(await postEntry({ personId: member.id }));

  await client.delete(`/family-members/${member.id}`);

  expect(await listItems(client, '/waitlist')).toEqual([]);
});

test('concurrent requests create at most 5 entries', async () => {
  const responses = await sendConcurrently(8, index =>
    postEntry({ date: addDays(DATE, index) }),
  );

  expect(countStatusCodes(responses)).toEqual({ 201: 5, 422: 3 });
});

test.each(['2027-01-03', '2027-03-05'])(
  'refuses %s, which is outside the booking window',
  async date => {
    expect((await postEntry({ date })).json().field).toBe('date');
  },
);
