import { beforeEach, expect, test } from 'vitest';
import { bookAsStaff, listAppointmentIds } from '../../../test/booking';
import {
  createBookableStudio,
  createClient,
  signInUser,
} from '../../../test/factories';
import { readSuccessBody } from '../../../test/responses';
import {
  readLatestCode,
  requestCode,
  signInWithCode,
} from '../../../test/signIn';
import { ADMIN_EMAIL, context } from '../../../test/testServer';

const NEW_EMAIL = 'new@example.com';

let client;

beforeEach(async () => {
  client = await createClient({ email: 'ana@example.com' });
});

async function authorizeChange(identifier) {
  const { sentTo } = readSuccessBody(
    await client.post('/me/identifier-change', { identifier }),
  );
  return client.post('/me/identifier-change/authorize', {
    identifier,
    code: readLatestCode(sentTo),
  });
}

async function changeIdentifier(identifier) {
  await authorizeChange(identifier);
  return client.post('/me/identifier-change/confirm', {
    identifier,
    code: readLatestCode(identifier),
  });
}

test('sends one code to the existing identifier, then one to the new one', async () => {
  await authorizeChange(NEW_EMAIL);

  expect(context.emailSender.messages.map(message => message.to)).toEqual([
    'ana@example.com',
    NEW_EMAIL,
  ]);
});

test.each([NEW_EMAIL, '(212) 555-0147'])(
  '%s signs in to the account after the change',
  async identifier => {
    await changeIdentifier(identifier);

    expect((await signInWithCode(identifier)).user.id).toBe(client.id);
  },
);

test('the replaced address no longer signs in to the account', async () => {
  await changeIdentifier(NEW_EMAIL);

  expect((await signInWithCode('ana@example.com')).user.id).not.toBe(client.id);
});

test('revokes every token but the caller’s', async () => {
  const otherDevice = await signInUser(client);

  await changeIdentifier(NEW_EMAIL);

  expect([
    (await client.get('/me')).statusCode,
    (await otherDevice.get('/me')).statusCode,
  ]).toEqual([200, 401]);
});

test('sends the first code to the identifier that stays', async () => {
  await changeIdentifier('+12125550147');

  const response = await client.post('/me/identifier-change', {
    identifier: NEW_EMAIL,
  });

  expect(response.json()).toEqual({ sentTo: '+12125550147' });
});

test('a sign-in code for the new identifier does not confirm the change', async () => {
  const code = await requestCode(NEW_EMAIL);

  expect(
    (
      await client.post('/me/identifier-change/confirm', {
        identifier: NEW_EMAIL,
        code,
      })
    ).statusCode,
  ).toBe(400);
});

test('the first code authorizes only the identifier that it was requested for', async () => {
  await client.post('/me/identifier-change', { identifier: NEW_EMAIL });

  const response = await client.post('/me/identifier-change/authorize', {
    identifier: 'other@example.com',
    code: readLatestCode('ana@example.com'),
  });

  expect(response.statusCode).toBe(400);
});

test('refuses the identifier of another account', async () => {
  await createClient({ email: NEW_EMAIL });

  expect((await changeIdentifier(NEW_EMAIL)).json().code).toBe(
    'identifier_in_use',
  );
});

test('refuses the identifier of an unclaimed staff account', async () => {
  expect((await changeIdentifier(ADMIN_EMAIL)).json().code).toBe(
    'identifier_in_use',
  );
});

test('claims the unclaimed record that has the new identifier', async () => {
  const studio = await createBookableStudio();
  const record = readSuccessBody(
    await studio.staff.post('/staff/clients', {
      firstName: 'Ana',
      phone: '212 555 0147',
    }),
  );
  const appointment = await bookAsStaff(studio, '2027-01-12 10:00', {
    ownerId: record.id,
  });

  await changeIdentifier('+12125550147');

  expect(await listAppointmentIds(client, 'upcoming')).toEqual([
    appointment.id,
  ]);
});

test('sends the first code by e-mail when text messages are off', async () => {
  await changeIdentifier('+12125550147');
  context.smsSender = null;

  expect(
    (
      await client.post('/me/identifier-change', { identifier: NEW_EMAIL })
    ).json(),
  ).toEqual({ sentTo: 'ana@example.com' });
});

test('the contact number follows the sign-in number that it equalled', async () => {
  client = await createClient({
    phone: '+12125550147',
    signInPhone: '+12125550147',
  });

  expect((await changeIdentifier('+12125550148')).json().phone).toBe(
    '+12125550148',
  );
});
