import { beforeEach, expect, test } from 'vitest';
import { bookAsStaff, createCompletedAppointment } from '../../../test/booking';
import {
  createBookableStudio,
  createStaffMember,
  createTimeOff,
} from '../../../test/factories';
import { readSuccessBody } from '../../../test/responses';
import { getStudioTimeOfDay } from '../../../test/studioTime';

let studio, staff;

beforeEach(async () => {
  studio = await createBookableStudio();
  ({ staff } = studio);
});

async function getSchedule(query) {
  return readSuccessBody(
    await staff.get('/staff/schedule', { date: '2027-01-03', ...query }),
  );
}

test('lists the appointments of the studio’s date in time order', async () => {
  for (const localStart of [
    '2027-01-03 22:00',
    '2027-01-03 09:00',
    '2027-01-02 22:00',
    '2027-01-04 00:00',
  ]) {
    await bookAsStaff(studio, localStart);
  }

  expect(
    (await getSchedule()).appointments.map(({ start }) =>
      getStudioTimeOfDay(start),
    ),
  ).toEqual(['09:00', '22:00']);
});

test('limits the day to one staff member', async () => {
  await bookAsStaff(studio, '2027-01-03 10:00');
  const otherStaffMember = await createStaffMember(studio.service, {
    displayName: 'Noor',
  });

  expect(await getSchedule({ staffId: otherStaffMember.id })).toMatchObject({
    appointments: [],
    gaps: [{ staffName: 'Noor' }],
  });
});

test('gaps are the shift less appointments, buffers and time off', async () => {
  await bookAsStaff(studio, '2027-01-03 10:00');
  await bookAsStaff(studio, '2027-01-03 11:15');
  await createTimeOff(
    '2027-01-03 15:00',
    '2027-01-03 18:00',
    studio.staffMember.id,
  );

  const { gaps } = await getSchedule();

  expect(
    gaps.map(({ start, end }) => [start, end].map(getStudioTimeOfDay)),
  ).toEqual([
    ['09:00', '10:00'],
    ['12:25', '15:00'],
  ]);
});

test('the summary counts bookings, completed value and no-shows, but not cancellations', async () => {
  await createCompletedAppointment(studio, '2027-01-03 09:00');
  await bookAsStaff(studio, '2027-01-03 11:00');
  await staff.post(
    `/staff/appointments/${(await bookAsStaff(studio, '2027-01-03 13:00')).id}/no-show`,
  );
  await staff.post(
    `/staff/appointments/${(await bookAsStaff(studio, '2027-01-03 15:00')).id}/cancel`,
  );

  expect((await getSchedule()).summary).toEqual({
    bookingCount: 3,
    completedCents: 6000,
    noShowCount: 1,
  });
});

test('flags a booking 12 hours after its end', async () => {
  const overdueAppointment = await bookAsStaff(studio, '2027-01-03 19:00');
  await bookAsStaff(studio, '2027-01-03 20:15');
  await createCompletedAppointment(studio, '2027-01-02 10:00');

  const { overdue } = (await staff.get('/staff/schedule/flagged')).json();

  expect(overdue).toMatchObject([
    { id: overdueAppointment.id, status: 'booked' },
  ]);
});
