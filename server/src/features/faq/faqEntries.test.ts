import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createClient, signInAdmin } from '../../../test/factories';
import {
  listItems,
  readSuccessBody,
  sendConcurrently,
} from '../../../test/responses';

const PARKING = { question: 'Where can I park?', answer: 'Behind the studio.' };

let staff, entry;

beforeEach(async () => {
  staff = await signInAdmin();
  entry = readSuccessBody(await staff.post('/staff/faq', PARKING));
});

test('a new entry is listed', async () => {
  expect(await listItems(staff, '/staff/faq')).toEqual([
    { id: entry.id, ...PARKING },
  ]);
});

test('the oldest of 51 entries is on the second page', async () => {
  await sendConcurrently(50, () => staff.post('/staff/faq', PARKING));

  const { nextCursor } = readSuccessBody(await staff.get('/staff/faq'));

  expect(await listItems(staff, '/staff/faq', { cursor: nextCursor })).toEqual([
    entry,
  ]);
});

test('an update keeps the field that it omits', async () => {
  const response = await staff.patch(`/staff/faq/${entry.id}`, {
    answer: 'On the street.',
  });

  expect(response.json()).toEqual({ ...entry, answer: 'On the street.' });
});

test('a deleted entry is no longer listed', async () => {
  await staff.delete(`/staff/faq/${entry.id}`);

  expect(await listItems(staff, '/staff/faq')).toEqual([]);
});

test('a blank answer is refused', async () => {
  const response = await staff.post('/staff/faq', { ...PARKING, answer: ' ' });

  expect(response.json()).toMatchObject({
    code: 'invalid_input',
    field: 'answer',
  });
});

test.each(['patch', 'delete'])(
  '%s of an unknown entry gets 404',
  async method => {
    const response = await staff[method](`/staff/faq/${randomUUID()}`, {});

    expect(response.statusCode).toBe(404);
  },
);

test('a client cannot add an entry', async () => {
  const client = await createClient();

  expect((await client.post('/staff/faq', PARKING)).statusCode).toBe(403);
});
