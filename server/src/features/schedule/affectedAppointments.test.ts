import { addDays } from '@featherline/contract/time/localTime';
import { beforeEach, describe, expect, test } from 'vitest';
import { bookAsStaff, listSlotTimes } from '../../../test/booking';
import {
  buildDailyShifts,
  createBookableStudio,
  createStaffMember,
} from '../../../test/factories';
import { readSuccessBody } from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';
import { anonymous } from '../../../test/testServer';

let studio, staff, staffId, appointment;

beforeEach(async () => {
  studio = await createBookableStudio();
  ({ staff } = studio);
  staffId = studio.staffMember.id;
  appointment = await bookAsStaff(studio, '2027-01-12 10:00');
});

async function previewIds(change) {
  return readSuccessBody(
    await staff.post('/staff/schedule/preview', change),
  ).items.map(({ id }) => id);
}

function previewStaffChanges(changes) {
  return previewIds({ type: 'staff_member', staffId, changes });
}

function buildTimeOff(start, end) {
  return {
    start: parseStudioTime(`2027-01-12 ${start}`),
    end: parseStudioTime(`2027-01-12 ${end}`),
  };
}

async function listConflicting() {
  return readSuccessBody(await staff.get('/staff/schedule/flagged'))
    .conflicting;
}

describe('the preview', () => {
  test.each([
    ['a day off', { daysOff: ['2027-01-12'] }],
    ['shorter hours', { weeklyHours: buildDailyShifts('10:30', '17:00') }],
    ['a dropped service', { serviceIds: [] }],
    ['deactivation', { active: false }],
  ])('lists an appointment that %s affects', async (_, changes) => {
    expect(await previewStaffChanges(changes)).toEqual([appointment.id]);
  });

  test('omits an appointment that was already outside the hours', async () => {
    await bookAsStaff(studio, '2027-01-13 19:00');

    expect(
      await previewStaffChanges({
        weeklyHours: buildDailyShifts('10:00', '16:00'),
      }),
    ).toEqual([]);
  });

  test('lists an appointment that overran its shift when the shift is removed', async () => {
    const { id } = await bookAsStaff(studio, '2027-01-13 16:15');

    expect(await previewStaffChanges({ weeklyHours: [] })).toContain(id);
  });

  test('lists an appointment outside the hours on a new day off', async () => {
    const eveningAppointment = await bookAsStaff(studio, '2027-01-13 19:00');

    expect(await previewStaffChanges({ daysOff: ['2027-01-13'] })).toEqual([
      eveningAppointment.id,
    ]);
  });

  test.each([
    ['10:30', 1],
    ['11:00', 0],
  ])(
    'a closure from %s affects %i appointments',
    async (start, expectedCount) => {
      expect(
        await previewIds({
          type: 'time_off',
          timeOff: buildTimeOff(start, '12:00'),
        }),
      ).toHaveLength(expectedCount);
    },
  );

  test('omits other staff members’ appointments from time off', async () => {
    const { id } = await createStaffMember(studio.service);

    expect(
      await previewIds({
        type: 'time_off',
        timeOff: { ...buildTimeOff('09:00', '12:00'), staffId: id },
      }),
    ).toEqual([]);
  });
});

describe('after a day off is saved', () => {
  beforeEach(async () => {
    await staff.patch(`/staff/members/${staffId}`, { daysOff: ['2027-01-12'] });
  });

  test('the appointment stays booked and is flagged', async () => {
    expect(await listConflicting()).toMatchObject([
      { id: appointment.id, status: 'booked' },
    ]);
  });

  test.each([
    ['keep', undefined],
    ['cancel', undefined],
    ['reschedule', { start: parseStudioTime('2027-01-13 10:00') }],
  ])('%s resolves the flag', async (action, body) => {
    await staff.post(`/staff/appointments/${appointment.id}/${action}`, body);

    expect(await listConflicting()).toEqual([]);
  });

  test('removing the day off resolves the flag', async () => {
    await staff.patch(`/staff/members/${staffId}`, { daysOff: [] });

    expect(await listConflicting()).toEqual([]);
  });
});

describe('after a closure is saved', () => {
  let closure;

  beforeEach(async () => {
    closure = readSuccessBody(
      await staff.post('/staff/time-off', {
        ...buildTimeOff('09:00', '17:00'),
        reason: 'Plumber',
      }),
    );
  });

  test('its appointments are flagged', async () => {
    expect(await listConflicting()).toMatchObject([{ id: appointment.id }]);
  });

  test('the public studio lists it without its reason', async () => {
    expect((await anonymous.get('/studio')).json().closures).toEqual([
      buildTimeOff('09:00', '17:00'),
    ]);
  });

  test('deleting it restores the slots', async () => {
    await staff.delete(`/staff/time-off/${closure.id}`);

    expect(
      await listSlotTimes(studio.client, studio.service, '2027-01-12'),
    ).toContain('14:00');
  });
});

test('a preview with too many days off names the limit', async () => {
  const daysOff = Array.from({ length: 1001 }, (_, index) =>
    addDays('2027-02-01', index),
  );

  const response = await staff.post('/staff/schedule/preview', {
    type: 'staff_member',
    staffId,
    changes: { daysOff },
  });

  expect(response.json().message).toBe('Enter at most 1000 days off');
});
