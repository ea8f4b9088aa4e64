import { beforeEach, expect, test } from 'vitest';
import { createClient, signInAdmin } from '../../../test/factories';
import { listItems, sendConcurrently } from '../../../test/responses';

let admin;

beforeEach(async () => {
  admin = await signInAdmin();
  await createClient({
    firstName: 'Zoë',
    lastName: 'O’Neill-Søndergård',
    email: 'zo_n@example.com',
    phone: '+12125550147',
  });
  await createClient({
    firstName: 'Ирина',
    lastName: 'Novak',
    email: 'zoxn@example.com',
    phone: '+442079460958',
  });
});

async function searchFirstNames(search) {
  return (await listItems(admin, '/staff/clients', { search })).map(
    client => client.firstName,
  );
}

test.each([
  'zoe',
  'ZOË',
  "o'neill",
  'oneill',
  'sondergard, zoe',
  'ZO_N@',
  '(212) 555-0147',
  '+1 212.555',
  '0147',
])('%j finds Zoë', async search => {
  expect(await searchFirstNames(search)).toEqual(['Zoë']);
});

test.each(['ирина', '020 7946 0958'])('%j finds Ирина', async search => {
  expect(await searchFirstNames(search)).toEqual(['Ирина']);
});

test.each(['%', '％', '\\', 'z%k'])(
  '%j is text, not a pattern',
  async search => {
    expect(await searchFirstNames(search)).toEqual([]);
  },
);

test('pages the results by name', async () => {
  await sendConcurrently(51, index =>
    createClient({ firstName: `Client${index + 10}` }),
  );

  const { nextCursor } = (
    await admin.get('/staff/clients', { search: 'client' })
  ).json();

  expect(
    await listItems(admin, '/staff/clients', {
      search: 'client',
      cursor: nextCursor,
    }),
  ).toMatchObject([{ firstName: 'Client60' }]);
});

test('names that start with the search come first, across pages', async () => {
  await sendConcurrently(49, () => createClient({ firstName: 'Maria' }));
  await createClient({ firstName: 'Amara' });
  await createClient({ firstName: 'Tamar' });

  const { items, nextCursor } = (
    await admin.get('/staff/clients', { search: 'mar' })
  ).json();

  expect(items.at(-1).firstName).toBe('Amara');
  expect(
    await listItems(admin, '/staff/clients', {
      search: 'mar',
      cursor: nextCursor,
    }),
  ).toMatchObject([{ firstName: 'Tamar' }]);
});
