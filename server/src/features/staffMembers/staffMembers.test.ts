import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createClient,
  createService,
  createStaffMember,
  signInAdmin,
} from '../../../test/factories';
import { listItems } from '../../../test/responses';
import { signInWithCode } from '../../../test/signIn';

let admin, service;

beforeEach(async () => {
  admin = await signInAdmin();
  service = await createService();
});

function postStaffMember(fields) {
  return admin.post('/staff/members', {
    email: 'noor@example.com',
    displayName: 'Noor',
    ...fields,
  });
}

test('creates a staff member with services, hours and days off', async () => {
  const fields = {
    serviceIds: [service.id],
    weeklyHours: [{ day: 2, start: '10:00', end: '18:00' }],
    daysOff: ['2027-02-02'],
  };

  const response = await postStaffMember(fields);

  expect(response.json()).toMatchObject({
    ...fields,
    email: 'noor@example.com',
    active: true,
    isAdmin: false,
  });
});

test('a new staff member signs in with the staff role', async () => {
  await postStaffMember({ email: 'Noor@Example.com' });

  expect((await signInWithCode('noor@example.com')).user.role).toBe('staff');
});

test('an existing client keeps the same account as staff', async () => {
  const client = await createClient();

  await postStaffMember({ email: client.email });

  expect((await client.get('/me')).json().role).toBe('staff');
});

test('refuses an e-mail address that is already on the team', async () => {
  await postStaffMember();

  expect((await postStaffMember()).json().code).toBe('staff_member_exists');
});

test('refuses an unknown service', async () => {
  expect(
    (await postStaffMember({ serviceIds: [randomUUID()] })).json().field,
  ).toBe('serviceIds');
});

test('refuses an inverted shift', async () => {
  const response = await postStaffMember({
    weeklyHours: [{ day: 1, start: '17:00', end: '09:00' }],
  });

  expect(response.json()).toMatchObject({
    field: 'weeklyHours.0.end',
    message: 'A shift must end after it starts',
  });
});

test('refuses overlapping shifts', async () => {
  const response = await postStaffMember({
    weeklyHours: [
      { day: 1, start: '09:00', end: '13:00' },
      { day: 1, start: '12:00', end: '17:00' },
    ],
  });

  expect(response.json().field).toBe('weeklyHours.1.start');
});

test('an update replaces the services', async () => {
  const staffMember = await createStaffMember(service);
  const lashLift = await createService({ name: 'Lash Lift' });

  const response = await admin.patch(`/staff/members/${staffMember.id}`, {
    serviceIds: [lashLift.id, lashLift.id],
  });

  expect(response.json().serviceIds).toEqual([lashLift.id]);
});

test('deactivation removes staff access at once', async () => {
  const staffMember = await createStaffMember(service);

  await admin.patch(`/staff/members/${staffMember.id}/access`, {
    active: false,
  });

  expect((await staffMember.user.get('/staff/members')).statusCode).toBe(403);
});

test.each(['active', 'isAdmin'])(
  'the last admin cannot have %s turned off',
  async field => {
    const [adminMember] = await listItems(admin, '/staff/members');

    expect(
      (
        await admin.patch(`/staff/members/${adminMember.id}/access`, {
          [field]: false,
        })
      ).json().code,
    ).toBe('last_admin');
  },
);

test('staff cannot make themselves an admin through an update', async () => {
  const staffMember = await createStaffMember(service);

  expect(
    (
      await staffMember.user.patch(`/staff/members/${staffMember.id}`, {
        isAdmin: true,
      })
    ).json().isAdmin,
  ).toBe(false);
});

describe('a mistyped e-mail address', () => {
  let memberUrl;

  beforeEach(async () => {
    memberUrl = `/staff/members/${(await postStaffMember({ email: 'typo@example.com' })).json().id}`;
  });

  test('loses staff access to the corrected one', async () => {
    await admin.patch(memberUrl, { email: 'noor@example.com' });

    expect((await signInWithCode('typo@example.com')).user.role).toBe('client');
    expect((await signInWithCode('noor@example.com')).user.role).toBe('staff');
  });

  test('can be corrected only by an admin', async () => {
    const { user } = await createStaffMember(service);

    expect(
      (await user.patch(memberUrl, { email: 'noor@example.com' })).statusCode,
    ).toBe(403);
  });

  test('cannot be changed once it is verified', async () => {
    await signInWithCode('typo@example.com');

    expect(
      (await admin.patch(memberUrl, { email: 'noor@example.com' })).json().code,
    ).toBe('account_claimed');
  });
});
