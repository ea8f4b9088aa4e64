import { beforeEach, expect, test } from 'vitest';
import {
  bookAppointment,
  cancelAppointment,
  createRescheduleHold,
  listAppointmentIds,
  listSlotTimes,
  rescheduleAppointment,
} from '../../../test/booking';
import { createBookableStudio, createClient } from '../../../test/factories';
import { parseStudioTime } from '../../../test/studioTime';
import { context } from '../../../test/testServer';

let client, service, staff, appointment;

beforeEach(async () => {
  ({ client, service, staff } = await createBookableStudio());
  appointment = await bookAppointment(client, service, '2027-01-12 10:00');
});

test('records who cancelled and when', async () => {
  expect(await cancelAppointment(client, appointment)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'client',
    cancelledAt: parseStudioTime('2027-01-04 08:00'),
    rescheduled: false,
  });
});

test.each([
  ['2027-01-11 10:00', false],
  ['2027-01-11 10:01', true],
])('at %s lateCancellation is %s', async (now, expected) => {
  context.clock.setTime(parseStudioTime(now));

  expect((await cancelAppointment(client, appointment)).lateCancellation).toBe(
    expected,
  );
});

test('a retry returns the first cancellation', async () => {
  const cancelled = await cancelAppointment(client, appointment);
  context.clock.advanceTime({ minutes: 1 });

  expect(await cancelAppointment(client, appointment)).toEqual(cancelled);
});

test('moves the appointment to the past list', async () => {
  await cancelAppointment(client, appointment);

  expect(await listAppointmentIds(client, 'past')).toEqual([appointment.id]);
});

test('frees the slot of the appointment’s reschedule hold', async () => {
  await createRescheduleHold(client, appointment, '2027-01-13 10:00');

  await cancelAppointment(client, appointment);

  expect(
    await listSlotTimes(await createClient(), service, '2027-01-13'),
  ).toContain('10:00');
});

test('refuses an appointment that a reschedule replaced', async () => {
  await rescheduleAppointment(client, appointment, '2027-01-13 10:00');

  const response = await client.post(`/appointments/${appointment.id}/cancel`);

  expect(response.json().message).toBe(
    'This visit has been moved to another time',
  );
});

test('a client cannot cancel after the start', async () => {
  context.clock.setTime(appointment.start);

  const response = await client.post(`/appointments/${appointment.id}/cancel`);

  expect(response.json().code).toBe('appointment_started');
});

test('staff can cancel after the start', async () => {
  context.clock.setTime(appointment.end);

  const response = await staff.post(
    `/staff/appointments/${appointment.id}/cancel`,
  );

  expect(response.json()).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'staff',
  });
});
