import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  bookAppointment,
  createHold,
  getAppointment,
  listAppointmentIds,
  postHold,
} from '../../../test/booking';
import {
  createBookableStudio,
  createClient,
  createFamilyMember,
  createStaffMember,
} from '../../../test/factories';
import { countStatusCodes } from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';
import { context, db } from '../../../test/testServer';
import { appointments } from '../../db/schema/appointments';

let client, service, staffMember, staff;

beforeEach(async () => {
  ({ client, service, staffMember, staff } = await createBookableStudio());
});

test('holds a slot for five minutes', async () => {
  const hold = await createHold(client, service, '2027-01-12 10:00');

  expect(hold).toMatchObject({
    status: 'held',
    personId: client.id,
    staffId: staffMember.id,
    end: parseStudioTime('2027-01-12 11:00'),
    holdExpiresAt: parseStudioTime('2027-01-04 08:05'),
  });
});

test('refuses a slot that another account holds', async () => {
  await createHold(await createClient(), service, '2027-01-12 10:00');

  const response = await postHold(client, service, '2027-01-12 10:00');

  expect([response.statusCode, response.json().message]).toEqual([
    409,
    'That time was just booked',
  ]);
});

test('gives one slot to exactly one of 200 concurrent holds', async () => {
  const clients = await Promise.all(
    Array.from({ length: 200 }, () => createClient()),
  );

  const responses = await Promise.all(
    clients.map(caller => postHold(caller, service, '2027-01-12 10:00')),
  );

  expect(countStatusCodes(responses)).toEqual({ 201: 1, 409: 199 });
});

test('the database rejects overlapping appointments of one staff member', async () => {
  await bookAppointment(client, service, '2027-01-12 10:00');
  const [row] = await db.select().from(appointments);

  const insertion = db
    .insert(appointments)
    .values({ ...row, id: randomUUID(), originalAppointmentId: randomUUID() });

  await expect(insertion).rejects.toMatchObject({
    cause: { constraint: 'appointments_no_overlap' },
  });
});

test.each([
  ['off the grid', '2027-01-12 10:05'],
  ['inside the two-hour notice', '2027-01-04 09:45'],
  ['in the past', '2027-01-03 10:00'],
  ['beyond the 60 days', '2027-03-05 10:00'],
  ['that ends after the shift', '2027-01-12 16:15'],
])('refuses a start %s', async (_, localStart) => {
  const response = await postHold(client, service, localStart);

  expect(response.statusCode).toBe(409);
});

test('a new hold frees the slot of the previous one', async () => {
  await createHold(client, service, '2027-01-12 10:00');
  await createHold(client, service, '2027-01-12 14:00');

  const response = await postHold(
    await createClient(),
    service,
    '2027-01-12 10:00',
  );

  expect(response.statusCode).toBe(201);
});

test('an expired hold blocks nobody', async () => {
  await createHold(client, service, '2027-01-12 10:00');
  context.clock.advanceTime({ minutes: 5 });

  const response = await postHold(
    await createClient(),
    service,
    '2027-01-12 10:00',
  );

  expect(response.statusCode).toBe(201);
});

test('release frees the slot', async () => {
  const hold = await createHold(client, service, '2027-01-12 10:00');
  await client.post(`/appointments/${hold.id}/release`);

  const response = await postHold(
    await createClient(),
    service,
    '2027-01-12 10:00',
  );

  expect(response.statusCode).toBe(201);
});

test('release leaves a booked appointment unchanged', async () => {
  const appointment = await bookAppointment(
    client,
    service,
    '2027-01-12 10:00',
  );

  await client.post(`/appointments/${appointment.id}/release`);

  expect((await getAppointment(client, appointment)).status).toBe('booked');
});

test('release leaves another account’s hold unchanged', async () => {
  const hold = await createHold(client, service, '2027-01-12 10:00');

  await (await createClient()).post(`/appointments/${hold.id}/release`);

  expect((await getAppointment(client, hold)).status).toBe('held');
});

test.each(['upcoming', 'past'])('the %s list omits holds', async period => {
  await createHold(client, service, '2027-01-12 10:00');

  expect(await listAppointmentIds(client, period)).toEqual([]);
});

test('"Any" takes the staff member with the fewest booked minutes that day', async () => {
  const secondStaffMember = await createStaffMember(service);
  await bookAppointment(await createClient(), service, '2027-01-12 14:00', {
    staffId: staffMember.id,
  });

  const hold = await createHold(client, service, '2027-01-12 10:00');

  expect(hold.staffId).toBe(secondStaffMember.id);
});

test('refuses a second appointment for one person at the same time', async () => {
  await createStaffMember(service);
  await bookAppointment(client, service, '2027-01-12 10:00');

  const response = await postHold(client, service, '2027-01-12 10:00');

  expect(response.json().code).toBe('person_unavailable');
});

test('lets two people on one account book the same time', async () => {
  await createStaffMember(service);
  const daughter = await createFamilyMember(client);
  await bookAppointment(client, service, '2027-01-12 10:00');

  const appointment = await bookAppointment(
    client,
    service,
    '2027-01-12 10:00',
    { personId: daughter.id },
  );

  expect(appointment).toMatchObject({
    status: 'booked',
    personName: 'Lia Silva',
  });
});

test('responds with 404 for a family member of another account', async () => {
  const familyMember = await createFamilyMember(await createClient());

  const response = await postHold(client, service, '2027-01-12 10:00', {
    personId: familyMember.id,
  });

  expect(response.statusCode).toBe(404);
});

test('refuses an inactive service', async () => {
  await staff.patch(`/staff/services/${service.id}`, { active: false });

  const response = await postHold(client, service, '2027-01-12 10:00');

  expect(response.json().code).toBe('service_inactive');
});

test('refuses the 21st upcoming appointment', async () => {
  for (let day = 10; day < 30; day += 1) {
    await bookAppointment(client, service, `2027-01-${day} 10:00`);
  }

  const response = await postHold(client, service, '2027-01-30 10:00');

  expect(response.json().message).toBe(
    'An account can have at most 20 upcoming visits',
  );
});
