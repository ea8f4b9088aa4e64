import { expect, test, vi } from 'vitest';
import { createClient } from '../../test/factories';
import { anonymous, context, db, server } from '../../test/testServer';

test('malformed JSON gets a 400', async () => {
  const response = await server.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    payload: '{"identifier":',
  });

  expect([response.statusCode, response.json().code]).toEqual([
    400,
    'invalid_input',
  ]);
});

test.each([
  '/appointments/42',
  '/appointments/%00',
  '/appointments/%E0%A4%A',
  '/appointments?cursor=x',
])('%s gets a 400', async url => {
  const client = await createClient();

  expect((await client.get(url)).json().code).toBe('invalid_input');
});

test('an oversized body gets a 413 that names the limit', async () => {
  const response = await anonymous.post('/auth/code', {
    identifier: 'a'.repeat(70_000),
  });

  expect([response.statusCode, response.json().message]).toEqual([
    413,
    'A request can be at most 64 KiB',
  ]);
});

test('an unknown route gets a 404', async () => {
  expect((await anonymous.get('/unknown')).json().code).toBe('not_found');
});

test('an internal error reveals no detail', async () => {
  const client = await createClient();
  context.clock.getTime = () => {
    throw new Error('internal detail');
  };

  expect((await client.get('/me')).json()).toEqual({
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
});

test('the 601st request in a minute gets a 429', async () => {
  const client = await createClient();
  await Promise.all(Array.from({ length: 600 }, () => client.get('/services')));

  expect((await client.get('/me')).json().code).toBe('rate_limited');
});

test('the health check responds with 503 when the database fails', async () => {
  vi.spyOn(db.$client, 'query').mockRejectedValueOnce(
    new Error('Connection terminated'),
  );

  expect((await anonymous.get('/health')).statusCode).toBe(503);
});

test('an empty body that is labelled as JSON is accepted', async () => {
  const { token } = await createClient();

  const response = await server.inject({
    method: 'POST',
    url: '/auth/sign-out',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
  });

  expect(response.statusCode).toBe(204);
});
