import { beforeEach, expect, test } from 'vitest';
import { createClient } from '../../../test/factories';
import {
  countStatusCodes,
  listItems,
  readSuccessBody,
  sendConcurrently,
} from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';
import { context, db, logLines } from '../../../test/testServer';
import { chatMessages } from '../../db/schema/chat';

let client;

beforeEach(async () => {
  client = await createClient();
});

function postMessage(text = 'hi') {
  return client.post('/chat', { text });
}

function postMessages(messageCount) {
  return sendConcurrently(messageCount, () => postMessage());
}

test('a message is answered with the assistant’s reply', async () => {
  const response = await postMessage();

  expect(response.json()).toMatchObject({
    role: 'assistant',
    text: 'Hello from the studio',
    intent: 'greeting',
    chips: [{ type: 'book', label: 'Book' }],
  });
});

test('the history lists the reply before its question', async () => {
  const reply = readSuccessBody(await postMessage('100% <b>"hi"</b>'));

  expect(await listItems(client, '/chat')).toMatchObject([
    reply,
    { role: 'user', text: '100% <b>"hi"</b>', intent: null, chips: [] },
  ]);
});

test('the history continues on a second page after 50 messages', async () => {
  await postMessage('first');
  await postMessages(25);

  const { nextCursor } = readSuccessBody(await client.get('/chat'));

  expect(
    await listItems(client, '/chat', { cursor: nextCursor }),
  ).toMatchObject([{ role: 'assistant' }, { text: 'first' }]);
});

test('another client’s messages are not listed', async () => {
  await postMessage();

  expect(await listItems(await createClient(), '/chat')).toEqual([]);
});

test.each([
  ['blank', ' '],
  ['501-character', 'a'.repeat(501)],
  ['NUL', 'a\0b'],
])('a %s message is refused', async (_description, text) => {
  expect((await postMessage(text)).statusCode).toBe(400);
});

test('the 31st message of a day is told when chat reopens', async () => {
  await postMessages(30);

  const response = await postMessage();

  expect(response.json()).toEqual({
    code: 'chat_limit_reached',
    message: expect.stringContaining('reopens at midnight'),
  });
});

test('concurrent messages cannot exceed the limit', async () => {
  expect(countStatusCodes(await postMessages(45))).toEqual({
    200: 30,
    429: 15,
  });
});

test.each([
  ['2027-01-04 23:59', 429],
  ['2027-01-05 00:00', 200],
])(
  'after the limit, a message at %s studio time gets %i',
  async (localTime, statusCode) => {
    await postMessages(30);
    context.clock.setTime(parseStudioTime(localTime));

    expect((await postMessage()).statusCode).toBe(statusCode);
  },
);

test('a failed message does not count towards the limit', async () => {
  await postMessages(29);
  context.assistant.isFailing = true;
  await postMessage();
  context.assistant.isFailing = false;

  expect((await postMessage()).statusCode).toBe(200);
});

test('the log of a failed message has no chat text', async () => {
  context.assistant.isFailing = true;

  await postMessage('my private question');

  expect(logLines.join('')).toContain('Request failed');
  expect(logLines.join('')).not.toContain('private question');
});

test('deleting the account erases its chat', async () => {
  await postMessage();

  await client.delete('/me');

  expect(await db.$count(chatMessages)).toBe(0);
});
