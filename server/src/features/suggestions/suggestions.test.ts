import { beforeEach, describe, expect, test } from 'vitest';
import { bookAsStaff, createCompletedAppointment } from '../../../test/booking';
import {
  createBookableStudio,
  createFamilyMember,
  createService,
  createStaffMember,
} from '../../../test/factories';
import { readSuccessBody } from '../../../test/responses';

let studio, client, service, staff;

beforeEach(async () => {
  studio = await createBookableStudio({
    name: 'Lash Fill',
    category: 'lash',
    rebookIntervalDays: 21,
  });
  ({ client, service, staff } = studio);
});

async function createOfferedService(category) {
  const otherService = await createService({ category });
  return {
    serviceId: otherService.id,
    staffId: (await createStaffMember(otherService)).id,
  };
}

async function getSuggestion() {
  return readSuccessBody(await client.get('/suggestion')).suggestion;
}

describe('the day after a completed visit', () => {
  let appointmentId;

  beforeEach(async () => {
    appointmentId = (
      await createCompletedAppointment(studio, '2027-01-03 10:00')
    ).id;
  });

  test('a review is invited first', async () => {
    expect(await getSuggestion()).toMatchObject({
      type: 'review',
      appointment: { id: appointmentId },
    });
  });

  test.each([
    ['reviewed', '/reviews', { stars: 5 }],
    ['dismissed', '/suggestion/dismiss', { type: 'review' }],
  ])('the rebooking follows once it is %s', async (_, url, body) => {
    await client.post(url, { ...body, appointmentId });

    expect(await getSuggestion()).toMatchObject({
      type: 'rebooking',
      dueDate: '2027-01-24',
    });
  });
});

describe('two weeks after a completed visit', () => {
  let appointment;

  beforeEach(async () => {
    appointment = await createCompletedAppointment(studio, '2026-12-21 20:00');
  });

  test('the rebooking is due one interval after the studio’s date of the visit', async () => {
    expect(await getSuggestion()).toMatchObject({
      type: 'rebooking',
      dueDate: '2027-01-11',
      appointment: { id: appointment.id },
    });
  });

  test.each([
    [
      'it is dismissed',
      () =>
        client.post('/suggestion/dismiss', {
          type: 'rebooking',
          appointmentId: appointment.id,
        }),
    ],
    [
      'the person has an upcoming appointment in the category',
      async () =>
        bookAsStaff(
          studio,
          '2027-02-01 10:00',
          await createOfferedService('lash'),
        ),
    ],
    [
      'the service is inactive',
      () => staff.patch(`/staff/services/${service.id}`, { active: false }),
    ],
    [
      'the service has no interval',
      () =>
        staff.patch(`/staff/services/${service.id}`, {
          rebookIntervalDays: null,
        }),
    ],
    [
      'the due date is beyond the booking window',
      () =>
        staff.patch(`/staff/services/${service.id}`, {
          rebookIntervalDays: 90,
        }),
    ],
  ])('there is none when %s', async (_, arrange) => {
    await arrange();

    expect(await getSuggestion()).toBeNull();
  });

  test.each([
    ['in another category', () => createOfferedService('brow')],
    [
      'for another person',
      async () => ({ personId: (await createFamilyMember(client)).id }),
    ],
  ])(
    'an upcoming appointment %s leaves it in place',
    async (_, createFields) => {
      await bookAsStaff(studio, '2027-02-01 10:00', await createFields());

      expect((await getSuggestion()).type).toBe('rebooking');
    },
  );

  test('a later add-on without an interval leaves it in place', async () => {
    await createCompletedAppointment(
      studio,
      '2026-12-22 10:00',
      await createOfferedService('lash'),
    );

    expect((await getSuggestion()).appointment.id).toBe(appointment.id);
  });

  test('an earlier visit in the category is not suggested', async () => {
    await createCompletedAppointment(studio, '2026-11-30 10:00');

    expect((await getSuggestion()).appointment.id).toBe(appointment.id);
  });
});
