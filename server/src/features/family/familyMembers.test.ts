import { beforeEach, describe, expect, test } from 'vitest';
import {
  bookAppointment,
  cancelAppointment,
  createCompletedAppointment,
  createHold,
  getAppointment,
} from '../../../test/booking';
import {
  createBookableStudio,
  createFamilyMember,
} from '../../../test/factories';
import {
  countStatusCodes,
  listItems,
  sendConcurrently,
} from '../../../test/responses';

const DAUGHTER = { firstName: 'Lia', lastName: 'Silva', relation: 'child' };

let studio, client, service;

beforeEach(async () => {
  studio = await createBookableStudio();
  ({ client, service } = studio);
});

test('lists an added member', async () => {
  await client.post('/family-members', { ...DAUGHTER, birthday: '2010-03-01' });

  expect(await listItems(client, '/family-members')).toMatchObject([
    { ...DAUGHTER, birthday: '2010-03-01' },
  ]);
});

test('an edit keeps the fields that it omits', async () => {
  const member = await createFamilyMember(client);

  const response = await client.patch(`/family-members/${member.id}`, {
    firstName: 'Leah',
  });

  expect(response.json()).toMatchObject({ ...DAUGHTER, firstName: 'Leah' });
});

test('concurrent requests add at most 8 members', async () => {
  const responses = await sendConcurrently(12, () =>
    client.post('/family-members', DAUGHTER),
  );

  expect(countStatusCodes(responses)).toEqual({ 201: 8, 422: 4 });
});

test('a removed member does not count towards the limit', async () => {
  const [firstResponse] = await sendConcurrently(8, () =>
    client.post('/family-members', DAUGHTER),
  );
  await client.delete(`/family-members/${firstResponse.json().id}`);

  expect((await client.post('/family-members', DAUGHTER)).statusCode).toBe(201);
});

describe('removal', () => {
  let member, memberUrl;

  beforeEach(async () => {
    member = await createFamilyMember(client);
    memberUrl = `/family-members/${member.id}`;
  });

  test('is blocked by an upcoming appointment, which the error identifies', async () => {
    const appointment = await bookAppointment(
      client,
      service,
      '2027-01-12 10:00',
      { personId: member.id },
    );

    expect((await client.delete(memberUrl)).json()).toEqual({
      code: 'family_member_has_appointments',
      message: 'Lia has 1 upcoming visit. Cancel it first.',
      appointmentIds: [appointment.id],
    });
  });

  test('succeeds once the appointment is cancelled', async () => {
    await cancelAppointment(
      client,
      await bookAppointment(client, service, '2027-01-12 10:00', {
        personId: member.id,
      }),
    );

    await client.delete(memberUrl);

    expect(await listItems(client, '/family-members')).toEqual([]);
  });

  test('keeps the member’s name on past appointments', async () => {
    const appointment = await createCompletedAppointment(
      studio,
      '2027-01-02 10:00',
      { personId: member.id },
    );

    await client.delete(memberUrl);

    expect((await getAppointment(client, appointment)).personName).toBe(
      'Lia Silva',
    );
  });

  test('deletes the member’s hold', async () => {
    const hold = await createHold(client, service, '2027-01-12 10:00', {
      personId: member.id,
    });

    await client.delete(memberUrl);

    expect(
      (await client.post(`/appointments/${hold.id}/confirm`)).statusCode,
    ).toBe(409);
  });

  test('and a concurrent confirm do not both succeed', async () => {
    const hold = await createHold(client, service, '2027-01-12 10:00', {
      personId: member.id,
    });

    const responses = await Promise.all([
      client.delete(memberUrl),
      client.post(`/appointments/${hold.id}/confirm`),
    ]);

    expect(
      responses.filter(response => response.statusCode < 300),
    ).toHaveLength(1);
  });
});
