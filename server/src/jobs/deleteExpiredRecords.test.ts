import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createHold } from '../../test/booking';
import {
  createBookableStudio,
  createClient,
  registerDevice,
} from '../../test/factories';
import { requestCode } from '../../test/signIn';
import { context, db } from '../../test/testServer';
import {
  authTokens,
  codeRequestCounters,
  verificationCodes,
} from '../db/schema/accounts';
import { appointments } from '../db/schema/appointments';
import { pushes } from '../db/schema/notifications';
import { waitlistEntries } from '../db/schema/waitlist';
import { deleteExpiredRecords } from './deleteExpiredRecords';

let client, service;

beforeEach(async () => {
  ({ client, service } = await createBookableStudio());
});

async function sendPush() {
  const target = { type: 'appointment', appointmentId: randomUUID() };
  await context.pushGateway.send(await registerDevice(client), {
    id: 'push-1',
    title: 'Title',
    body: 'Body',
    target,
  });
}

describe.each([
  [
    'holds',
    appointments,
    { minutes: 5 },
    () => createHold(client, service, '2027-01-12 10:00'),
  ],
  [
    'codes',
    verificationCodes,
    { minutes: 10 },
    () => requestCode(client.email),
  ],
  [
    'code request counters',
    codeRequestCounters,
    { hours: 1 },
    () => requestCode(client.email),
  ],
  ['pushes', pushes, { days: 30 }, sendPush],
  ['tokens', authTokens, { days: 90 }, createClient],
  [
    'waitlist entries',
    waitlistEntries,
    { hours: 16 },
    () =>
      client.post('/waitlist', { serviceId: service.id, date: '2027-01-04' }),
  ],
])('%s', (_, table, lifetime, createRecord) => {
  beforeEach(async () => {
    await createRecord();
    context.clock.advanceTime(lifetime);
  });

  test('are deleted when they expire', async () => {
    await deleteExpiredRecords(context);

    expect(await db.$count(table)).toBe(0);
  });

  test('are kept until then', async () => {
    context.clock.advanceTime({ seconds: -1 });

    await deleteExpiredRecords(context);

    expect(await db.$count(table)).toBeGreaterThan(0);
  });
});
