import { beforeEach, expect, test } from 'vitest';
import { bookAppointment } from '../../../test/booking';
import {
  createBookableStudio,
  createClient,
  createService,
  createStaffMember,
  signInAdmin,
} from '../../../test/factories';
import { listItems } from '../../../test/responses';

const LASH_LIFT = {
  name: 'Lash Lift',
  category: 'lash',
  durationMin: 45,
  priceCents: 8500,
};

let admin, client;

beforeEach(async () => {
  admin = await signInAdmin();
  client = await createClient();
});

async function listMenuNames() {
  return (await client.get('/services'))
    .json()
    .items.map(service => service.name);
}

test('a new service is active', async () => {
  const response = await admin.post('/staff/services', LASH_LIFT);

  expect(response.json()).toMatchObject({
    ...LASH_LIFT,
    active: true,
    browStyleTags: [],
  });
});

test('an update keeps the fields that it omits', async () => {
  const service = await createService({
    description: 'Wax and tweeze',
    browStyleTags: ['natural'],
  });

  const response = await admin.patch(`/staff/services/${service.id}`, {
    priceCents: 7500,
  });

  expect(response.json()).toMatchObject({
    priceCents: 7500,
    description: 'Wax and tweeze',
    browStyleTags: ['natural'],
  });
});

test('the menu lists brows before lashes, each in order of creation', async () => {
  await createService(LASH_LIFT);
  await createService({ name: 'Threading' });
  await createService({ name: 'Henna' });

  expect(await listMenuNames()).toEqual(['Threading', 'Henna', 'Lash Lift']);
});

test('the menu omits inactive services', async () => {
  await createService({ active: false });

  expect(await listMenuNames()).toEqual([]);
});

test.each([
  ['durationMin', 0, 'Duration must be between 5 and 480 minutes'],
  ['durationMin', 30.5, 'Duration must be between 5 and 480 minutes'],
  ['priceCents', -1, 'Price must be between $0 and $10000'],
])('refuses %s %d', async (field, value, message) => {
  const response = await admin.post('/staff/services', {
    ...LASH_LIFT,
    [field]: value,
  });

  expect(response.json()).toEqual({ code: 'invalid_input', field, message });
});

test('clients see only the names of the active staff who offer a service', async () => {
  const service = await createService();
  const staffMember = await createStaffMember(service);
  await createStaffMember(service, { active: false });

  const response = await client.get(`/services/${service.id}/staff-members`);

  expect(response.json().items).toEqual([
    { id: staffMember.id, displayName: 'Maya' },
  ]);
});

test('deleting removes a service without appointments', async () => {
  const { service } = await createBookableStudio();

  await admin.delete(`/staff/services/${service.id}`);

  expect(await listItems(admin, '/staff/services')).toEqual([]);
});

test('deleting deactivates a service with appointments', async () => {
  const { service } = await createBookableStudio();
  await bookAppointment(client, service, '2027-01-12 10:00');

  await admin.delete(`/staff/services/${service.id}`);

  expect(await listItems(admin, '/staff/services')).toMatchObject([
    { active: false },
  ]);
});
