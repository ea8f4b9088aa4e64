import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAppointment,
  createCompletedAppointment,
  createHold,
  createRescheduleHold,
  getAppointment,
  postReschedule,
} from '../../../test/booking';
import {
  createBookableStudio,
  createClient,
  createService,
  createStaffMember,
} from '../../../test/factories';
import { parseStudioTime } from '../../../test/studioTime';

let client, service, staffMember, staff;

beforeEach(async () => {
  ({ client, service, staffMember, staff } = await createBookableStudio());
});

describe('booking', () => {
  function postBooking(localStart, fields) {
    return staff.post('/staff/appointments', {
      ownerId: client.id,
      serviceId: service.id,
      staffId: staffMember.id,
      start: parseStudioTime(localStart),
      ...fields,
    });
  }

  test.each([
    ['inside the two-hour notice', '2027-01-04 09:00'],
    ['beyond the 60 days', '2027-06-01 10:00'],
    ['outside the hours and off the grid', '2027-01-12 19:20'],
  ])('books a start %s', async (_, localStart) => {
    const response = await postBooking(localStart);

    expect(response.json()).toMatchObject({
      status: 'booked',
      ownerId: client.id,
      start: parseStudioTime(localStart),
    });
  });

  test('refuses a start inside another appointment’s buffer', async () => {
    await bookAppointment(await createClient(), service, '2027-01-12 10:00');

    expect((await postBooking('2027-01-12 11:05')).statusCode).toBe(409);
  });

  test('refuses a start over a completed appointment', async () => {
    await createCompletedAppointment(
      { client, service, staffMember, staff },
      '2027-01-03 10:00',
    );

    expect((await postBooking('2027-01-03 10:00')).statusCode).toBe(409);
  });

  test('refuses overlapping past appointments for one person', async () => {
    await postBooking('2027-01-03 10:00');

    const response = await postBooking('2027-01-03 10:30', {
      staffId: (await createStaffMember(service)).id,
    });

    expect(response.json().code).toBe('person_unavailable');
  });

  test('books a slot that the same client holds', async () => {
    await createHold(client, service, '2027-01-12 10:00');

    expect((await postBooking('2027-01-12 10:00')).statusCode).toBe(201);
  });

  test('refuses a service that the staff member does not offer', async () => {
    const { id: serviceId } = await createService({ name: 'Lash Lift' });

    expect(
      (await postBooking('2027-01-12 10:00', { serviceId })).json().message,
    ).toBe('Maya doesn’t offer Lash Lift');
  });

  test('refuses an inactive staff member', async () => {
    const inactiveStaffMember = await createStaffMember(service, {
      active: false,
    });

    const response = await postBooking('2027-01-12 10:00', {
      staffId: inactiveStaffMember.id,
    });

    expect(response.json().code).toBe('staff_member_unavailable');
  });

  test.each(['ownerId', 'personId', 'serviceId', 'staffId'])(
    'responds with 404 for an unknown %s',
    async field => {
      expect(
        (await postBooking('2027-01-12 10:00', { [field]: randomUUID() }))
          .statusCode,
      ).toBe(404);
    },
  );
});

describe('moving', () => {
  let appointment;

  beforeEach(async () => {
    appointment = await bookAppointment(client, service, '2027-01-12 10:00');
  });

  function postMove(localStart) {
    return staff.post(`/staff/appointments/${appointment.id}/reschedule`, {
      start: parseStudioTime(localStart),
    });
  }

  test('continues the chain of reschedules', async () => {
    const response = await postMove('2027-01-12 10:20');

    expect(response.json()).toMatchObject({
      status: 'booked',
      start: parseStudioTime('2027-01-12 10:20'),
      originalAppointmentId: appointment.id,
    });
  });

  test('reassigns at the same time', async () => {
    const otherStaffMember = await createStaffMember(service);

    const response = await staff.post(
      `/staff/appointments/${appointment.id}/reschedule`,
      { staffId: otherStaffMember.id },
    );

    expect(response.json()).toMatchObject({
      staffId: otherStaffMember.id,
      start: appointment.start,
    });
  });

  test('keeps the booked price', async () => {
    await staff.patch(`/staff/services/${service.id}`, { priceCents: 7500 });

    expect((await postMove('2027-01-13 10:00')).json().priceCents).toBe(6000);
  });

  test('a retry returns the same replacement', async () => {
    const firstResponse = await postMove('2027-01-13 10:00');

    expect((await postMove('2027-01-13 10:00')).json()).toEqual(
      firstResponse.json(),
    );
  });

  test('leaves the appointment booked when the new time is taken', async () => {
    await bookAppointment(await createClient(), service, '2027-01-13 10:00');

    expect((await postMove('2027-01-13 10:30')).statusCode).toBe(409);
    expect((await getAppointment(client, appointment)).status).toBe('booked');
  });

  test('invalidates the client’s reschedule hold', async () => {
    const hold = await createRescheduleHold(
      client,
      appointment,
      '2027-01-14 10:00',
    );

    await postMove('2027-01-13 10:00');

    expect((await postReschedule(client, appointment, hold)).json().code).toBe(
      'appointment_not_booked',
    );
  });
});
