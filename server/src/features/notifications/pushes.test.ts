import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  createClient,
  registerDevice,
  signInUser,
} from '../../../test/factories';
import { listItems } from '../../../test/responses';
import { context } from '../../../test/testServer';

const PAYLOAD = {
  id: 'push-1',
  title: 'Title',
  body: 'Body',
  target: { type: 'appointment', appointmentId: randomUUID() },
};

let client, pushToken;

beforeEach(async () => {
  client = await createClient();
  pushToken = await registerDevice(client);
  await context.pushGateway.send(pushToken, PAYLOAD);
});

test('registering again returns the same push token', async () => {
  expect(await registerDevice(client)).toBe(pushToken);
});

test('stores a push once per id', async () => {
  await context.pushGateway.send(pushToken, PAYLOAD);

  expect(await listItems(client, '/notifications')).toEqual([PAYLOAD]);
});

test('an acknowledged push is not listed again after a repeated send', async () => {
  await client.post('/notifications/acknowledge', { ids: [PAYLOAD.id] });

  await context.pushGateway.send(pushToken, PAYLOAD);

  expect(await listItems(client, '/notifications')).toEqual([]);
});

test('each device acknowledges only its own copy', async () => {
  const secondDevice = await signInUser(client);
  await context.pushGateway.send(await registerDevice(secondDevice), PAYLOAD);

  await secondDevice.post('/notifications/acknowledge', { ids: [PAYLOAD.id] });

  expect(await listItems(client, '/notifications')).toEqual([PAYLOAD]);
});
