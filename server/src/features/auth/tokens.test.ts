import { expect, test } from 'vitest';
import { createClient, signInUser } from '../../../test/factories';
import { context, createCaller, db } from '../../../test/testServer';
import { authTokens } from '../../db/schema/accounts';

test('refuses an unknown token', async () => {
  expect((await createCaller('unknown').get('/me')).statusCode).toBe(401);
});

test('stores only a hash of the token', async () => {
  const client = await createClient();

  expect(JSON.stringify(await db.select().from(authTokens))).not.toContain(
    client.token,
  );
});

test('sign-out revokes the token', async () => {
  const client = await createClient();

  await client.post('/auth/sign-out');

  expect((await client.get('/me')).statusCode).toBe(401);
});

test('sign-out keeps the account’s other tokens', async () => {
  const client = await createClient();
  const secondDevice = await signInUser(client);

  await client.post('/auth/sign-out');

  expect((await secondDevice.get('/me')).statusCode).toBe(200);
});

test('a token expires after 90 days without use', async () => {
  const client = await createClient();
  context.clock.advanceTime({ days: 90 });

  expect((await client.get('/me')).statusCode).toBe(401);
});

test('use extends a token’s lifetime', async () => {
  const client = await createClient();
  context.clock.advanceTime({ days: 89 });
  await client.get('/me');
  context.clock.advanceTime({ days: 89 });

  expect((await client.get('/me')).statusCode).toBe(200);
});
