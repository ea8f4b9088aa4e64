import { beforeEach, describe, expect, test } from 'vitest';
import { getAppointment } from '../../../test/booking';
import { signInAdmin } from '../../../test/factories';
import { createFullAccount, PERSONAL_TEXT } from '../../../test/fullAccount';
import { listItems } from '../../../test/responses';
import { db, listTableNames, runTasks } from '../../../test/testServer';
import { appointments } from '../../db/schema/appointments';

let account;

beforeEach(async () => {
  account = await createFullAccount();
});

async function listTablesMatching(pattern) {
  const matchingNames = [];
  for (const tableName of await listTableNames()) {
    const { rows } = await db.$client.query(
      `select record::text from ${tableName} record`,
    );
    if (rows.some(({ record }) => pattern.test(record))) {
      matchingNames.push(tableName.replace('public.', ''));
    }
  }
  return matchingNames.sort();
}

test('before deletion, the search finds the account’s personal text', async () => {
  expect(await listTablesMatching(PERSONAL_TEXT)).toEqual([
    'appointments',
    'chat_messages',
    'family_members',
    'points_entries',
    'pushes',
    'queued_messages',
    'staff_notes',
    'users',
  ]);
});

test('active staff cannot delete their account', async () => {
  expect((await account.staff.delete('/me')).json().code).toBe(
    'staff_account_active',
  );
});

test('a former staff member’s deletion removes their name', async () => {
  await (
    await signInAdmin()
  ).patch(`/staff/members/${account.staffMember.id}/access`, { active: false });

  await account.staff.delete('/me');

  expect(
    (await getAppointment(account.client, account.completedAppointment))
      .staffName,
  ).toBe('Former artist');
});

describe('after deletion', () => {
  beforeEach(async () => {
    expect((await account.client.delete('/me')).statusCode).toBe(204);
  });

  test('no table has the account’s names, e-mail address or phone numbers', async () => {
    expect(await listTablesMatching(PERSONAL_TEXT)).toEqual([]);
  });

  test('no table has the id of the account, its family member or its try-on', async () => {
    const ids = [account.client, account.familyMember, account.browTryOn].map(
      ({ id }) => id,
    );

    expect(await listTablesMatching(new RegExp(ids.join('|')))).toEqual([]);
  });

  test('the token is refused', async () => {
    expect((await account.client.get('/me')).statusCode).toBe(401);
  });

  test('past appointments stay, future ones are cancelled, and the hold is gone', async () => {
    const rows = await db
      .select()
      .from(appointments)
      .orderBy(appointments.startAt);

    expect(rows.map(row => row.status)).toEqual([
      'completed',
      'cancelled',
      'cancelled',
    ]);
  });

  test('the review stays without a name', async () => {
    expect(await listItems(account.staff, '/staff/reviews')).toMatchObject([
      { comment: 'Lovely', ownerId: null, clientName: null },
    ]);
  });

  test('the artist is told of each cancellation without the name', async () => {
    await runTasks();

    const anonymousPush = {
      title: 'Booking cancelled',
      body: expect.stringMatching(/^A client: /),
    };
    expect(await listItems(account.staff, '/notifications')).toMatchObject([
      anonymousPush,
      anonymousPush,
    ]);
  });
});
