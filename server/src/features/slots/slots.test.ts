import { beforeEach, expect, test } from 'vitest';
import {
  bookAppointment,
  createCompletedAppointment,
  createHold,
  listSlotTimes,
} from '../../../test/booking';
import {
  buildDailyShifts,
  createBookableStudio,
  createClient,
  createService,
  createStaffMember,
  createTimeOff,
} from '../../../test/factories';
import { parseStudioTime } from '../../../test/studioTime';
import { context } from '../../../test/testServer';

let client, service, staffMember, staff;

beforeEach(async () => {
  ({ client, service, staffMember, staff } = await createBookableStudio());
});

test('lists today and the next 59 days', async () => {
  const { days } = (
    await client.get('/slots', { serviceId: service.id })
  ).json();

  expect([days.length, days[0].date, days.at(-1).date]).toEqual([
    60,
    '2027-01-04',
    '2027-03-04',
  ]);
});

test('takes today from the studio’s zone when UTC is already on the next date', async () => {
  context.clock.setTime(parseStudioTime('2027-01-04 22:00'));

  const { days } = (
    await client.get('/slots', { serviceId: service.id })
  ).json();

  expect(days[0].date).toBe('2027-01-04');
});

test('offers 09:00 to 16:00 on an empty day', async () => {
  const times = await listSlotTimes(client, service, '2027-01-12');

  expect([times[0], times[1], times.at(-1)]).toEqual([
    '09:00',
    '09:15',
    '16:00',
  ]);
});

test.each([
  ['10:05', '12:15'],
  ['10:00', '12:00'],
])('at %s the first slot is %s', async (now, expectedTime) => {
  context.clock.setTime(parseStudioTime(`2027-01-04 ${now}`));

  const times = await listSlotTimes(client, service, '2027-01-04');

  expect(times[0]).toBe(expectedTime);
});

test.each([
  ['2027-11-05', '2027-11-05T13:00:00.000Z'],
  ['2027-11-08', '2027-11-08T14:00:00.000Z'],
])('09:00 on %s is %s', async (date, expectedInstant) => {
  context.clock.setTime(parseStudioTime('2027-11-01 08:00'));
  const novemberClient = await createClient();

  const { days } = (
    await novemberClient.get('/slots', { serviceId: service.id })
  ).json();

  expect(days.find(day => day.date === date).startTimes[0]).toBe(
    expectedInstant,
  );
});

test('keeps the buffer on both sides of a booking', async () => {
  await bookAppointment(await createClient(), service, '2027-01-12 10:00');

  const times = await listSlotTimes(client, service, '2027-01-12');

  expect(times[0]).toBe('11:15');
});

test('does not let a service span two shifts', async () => {
  const weeklyHours = [
    ...buildDailyShifts('09:00', '10:00'),
    ...buildDailyShifts('10:00', '11:00'),
  ];
  await staff.patch(`/staff/members/${staffMember.id}`, { weeklyHours });

  expect(await listSlotTimes(client, service, '2027-01-12')).toEqual([
    '09:00',
    '10:00',
  ]);
});

test('offers nothing on a day off', async () => {
  await staff.patch(`/staff/members/${staffMember.id}`, {
    daysOff: ['2027-01-12'],
  });

  expect(await listSlotTimes(client, service, '2027-01-12')).toEqual([]);
});

test('lets the buffer run into time off', async () => {
  await createTimeOff('2027-01-12 10:00', '2027-01-12 16:00', staffMember.id);

  expect(await listSlotTimes(client, service, '2027-01-12')).toEqual([
    '09:00',
    '16:00',
  ]);
});

test('offers nothing during a closure', async () => {
  await createTimeOff('2027-01-12 00:00', '2027-01-13 00:00');

  expect(await listSlotTimes(client, service, '2027-01-12')).toEqual([]);
});

test('offers nothing for a service that nobody provides', async () => {
  const otherService = await createService({ name: 'Lash Lift' });

  expect(await listSlotTimes(client, otherService, '2027-01-12')).toEqual([]);
});

test('limits the slots to the requested staff member', async () => {
  const eveningStaff = await createStaffMember(service, {
    weeklyHours: buildDailyShifts('18:00', '19:00'),
  });

  expect(
    await listSlotTimes(client, service, '2027-01-12', {
      staffId: eveningStaff.id,
    }),
  ).toEqual(['18:00']);
});

test('keeps a slot while another staff member is free', async () => {
  await createStaffMember(service);
  await bookAppointment(await createClient(), service, '2027-01-12 10:00');

  expect(await listSlotTimes(client, service, '2027-01-12')).toContain('10:00');
});

test('hides the times at which the person has another appointment', async () => {
  await createStaffMember(service);
  await bookAppointment(client, service, '2027-01-12 10:00');

  expect(await listSlotTimes(client, service, '2027-01-12')).not.toContain(
    '10:30',
  );
});

test('hides a slot that another account holds', async () => {
  await createHold(await createClient(), service, '2027-01-12 10:00');

  expect(await listSlotTimes(client, service, '2027-01-12')).not.toContain(
    '10:00',
  );
});

test('shows an account the slot that it holds', async () => {
  await createHold(client, service, '2027-01-12 10:00');

  expect(await listSlotTimes(client, service, '2027-01-12')).toContain('10:00');
});

test('ignores an expired hold', async () => {
  await createHold(await createClient(), service, '2027-01-12 10:00');
  context.clock.advanceTime({ minutes: 5 });

  expect(await listSlotTimes(client, service, '2027-01-12')).toContain('10:00');
});

test('ignores the appointment that is being rescheduled', async () => {
  const appointment = await bookAppointment(
    client,
    service,
    '2027-01-12 11:30',
  );

  expect(
    await listSlotTimes(client, service, '2027-01-12', {
      replacedAppointmentId: appointment.id,
    }),
  ).toContain('11:45');
});

test('a visit that was completed early still occupies its time', async () => {
  await staff.patch(`/staff/services/${service.id}`, { durationMin: 240 });
  await createCompletedAppointment(
    { staff, staffMember, service, client: await createClient() },
    '2027-01-04 08:00',
  );

  expect((await listSlotTimes(client, service, '2027-01-04'))[0]).toBe('12:15');
});
