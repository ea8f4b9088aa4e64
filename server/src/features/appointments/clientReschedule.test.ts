import { beforeEach, describe, expect, test } from 'vitest';
import {
  cancelAppointment,
  createHold,
  createRescheduleHold,
  getAppointment,
  listAppointmentIds,
  listSlotTimes,
  postHold,
  postReschedule,
  rescheduleAppointment,
} from '../../../test/booking';
import {
  createBookableStudio,
  createClient,
  createFamilyMember,
} from '../../../test/factories';
import { parseStudioTime } from '../../../test/studioTime';
import { context } from '../../../test/testServer';

let client, service;

beforeEach(async () => {
  ({ client, service } = await createBookableStudio());
});

describe('reschedule', () => {
  let appointment;

  beforeEach(async () => {
    const hold = await createHold(client, service, '2027-01-12 11:30');
    appointment = (
      await client.post(`/appointments/${hold.id}/confirm`, {
        notes: 'Sensitive skin',
      })
    ).json();
  });

  test('moves an appointment to a time that overlaps its old one', async () => {
    const replacement = await rescheduleAppointment(
      client,
      appointment,
      '2027-01-12 11:45',
    );

    expect(replacement).toMatchObject({
      status: 'booked',
      start: parseStudioTime('2027-01-12 11:45'),
      notes: 'Sensitive skin',
    });
  });

  test('keeps originalAppointmentId through a chain of reschedules', async () => {
    const second = await rescheduleAppointment(
      client,
      appointment,
      '2027-01-13 10:00',
    );

    const third = await rescheduleAppointment(
      client,
      second,
      '2027-01-14 10:00',
    );

    expect(third.originalAppointmentId).toBe(appointment.id);
  });

  test('lists only the replacement', async () => {
    const replacement = await rescheduleAppointment(
      client,
      appointment,
      '2027-01-13 10:00',
    );

    expect(await listAppointmentIds(client, 'upcoming')).toEqual([
      replacement.id,
    ]);
    expect(await listAppointmentIds(client, 'past')).toEqual([]);
  });

  test('the latest version of the old appointment is its replacement', async () => {
    const replacement = await rescheduleAppointment(
      client,
      appointment,
      '2027-01-13 10:00',
    );
    await createRescheduleHold(client, replacement, '2027-01-14 10:00');

    expect(
      (await client.get(`/appointments/${appointment.id}/latest`)).json(),
    ).toEqual(replacement);
  });

  test('frees the old slot', async () => {
    await rescheduleAppointment(client, appointment, '2027-01-13 10:00');

    expect(await listSlotTimes(client, service, '2027-01-12')).toContain(
      '11:30',
    );
  });

  test('a retry returns the same replacement', async () => {
    const replacement = await rescheduleAppointment(
      client,
      appointment,
      '2027-01-13 10:00',
    );

    const response = await postReschedule(client, appointment, replacement);

    expect(response.json()).toEqual(replacement);
  });

  test('leaves the old appointment booked when the hold has expired', async () => {
    const hold = await createRescheduleHold(
      client,
      appointment,
      '2027-01-13 10:00',
    );
    context.clock.advanceTime({ minutes: 6 });

    const response = await postReschedule(client, appointment, hold);

    expect(response.statusCode).toBe(409);
    expect((await getAppointment(client, appointment)).status).toBe('booked');
  });

  test.each([
    ['the same time', '2027-01-12 11:30', () => ({})],
    [
      'another person',
      '2027-01-13 10:00',
      async () => ({ personId: (await createFamilyMember(client)).id }),
    ],
  ])(
    'refuses a reschedule hold for %s',
    async (_, localStart, createFields) => {
      const response = await postHold(client, service, localStart, {
        ...(await createFields()),
        replacedAppointmentId: appointment.id,
      });

      expect(response.json().code).toBe('hold_mismatch');
    },
  );

  test('confirm refuses a reschedule hold', async () => {
    const hold = await createRescheduleHold(
      client,
      appointment,
      '2027-01-13 10:00',
    );

    const response = await client.post(`/appointments/${hold.id}/confirm`);

    expect(response.json().code).toBe('hold_mismatch');
  });

  test('refuses a hold that was not made for this appointment', async () => {
    const hold = await createHold(client, service, '2027-01-13 10:00');

    const response = await postReschedule(client, appointment, hold);

    expect(response.json().code).toBe('hold_mismatch');
  });

  test('refuses an appointment that was cancelled after the hold', async () => {
    const hold = await createRescheduleHold(
      client,
      appointment,
      '2027-01-13 10:00',
    );
    await cancelAppointment(client, appointment);

    const response = await postReschedule(client, appointment, hold);

    expect(response.json().code).toBe('appointment_not_booked');
  });

  test('refuses an appointment that has started', async () => {
    context.clock.setTime(appointment.start);

    const response = await postHold(client, service, '2027-01-13 10:00', {
      replacedAppointmentId: appointment.id,
    });

    expect(response.json().code).toBe('appointment_started');
  });

  test('responds with 404 to a hold that replaces another account’s appointment', async () => {
    const response = await postHold(
      await createClient(),
      service,
      '2027-01-12 11:45',
      { replacedAppointmentId: appointment.id },
    );

    expect(response.statusCode).toBe(404);
  });
});
