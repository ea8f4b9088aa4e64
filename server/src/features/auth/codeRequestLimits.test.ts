import { expect, test } from 'vitest';
import { countStatusCodes, sendConcurrently } from '../../../test/responses';
import { postCodeRequest } from '../../../test/signIn';
import { context } from '../../../test/testServer';

async function sendRequests(requestCount, sendRequest) {
  return countStatusCodes(await sendConcurrently(requestCount, sendRequest));
}

test('allows 5 requests for one identifier from one IP address', async () => {
  expect(
    await sendRequests(7, () => postCodeRequest('ana@example.com')),
  ).toEqual({ 204: 5, 429: 2 });
});

test('allows 15 requests for one identifier', async () => {
  expect(
    await sendRequests(16, index =>
      postCodeRequest('ana@example.com', `127.0.1.${index}`),
    ),
  ).toEqual({ 204: 15, 429: 1 });
});

test('allows 30 requests from one IP address', async () => {
  expect(
    await sendRequests(31, index =>
      postCodeRequest(`client${index}@example.com`),
    ),
  ).toEqual({ 204: 30, 429: 1 });
});

test('refused requests from one IP address do not lock out the identifier', async () => {
  await sendRequests(20, () => postCodeRequest('ana@example.com'));

  expect(
    (await postCodeRequest('ana@example.com', '127.0.1.1')).statusCode,
  ).toBe(204);
});

test('resets the count after an hour', async () => {
  await sendRequests(5, () => postCodeRequest('ana@example.com'));
  context.clock.advanceTime({ hours: 1 });

  expect((await postCodeRequest('ana@example.com')).statusCode).toBe(204);
});
