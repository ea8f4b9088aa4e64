import { appointmentSchema } from '@featherline/contract/appointments';
import { signInResultSchema } from '@featherline/contract/auth';
import { serviceSchema } from '@featherline/contract/services';
import { slotsSchema } from '@featherline/contract/slots';
import { studioSchema } from '@featherline/contract/studio';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { FakeApi } from '../../app/test/FakeApi';
import { SIGN_IN_CODE } from '../../app/test/fakeRoutes/auth';
import {
  bookAppointment,
  cancelAppointment,
  createHold,
  listAppointmentIds,
  listSlotTimes,
  postHold,
  rescheduleAppointment,
} from './booking';
import { createBookableStudio } from './factories';
import { buildWrongCode, readLatestCode } from './signIn';
import { context, createCaller } from './testServer';

// The app's Jest tests rely on FakeApi. This suite keeps it in agreement with the real server.

async function startRealServer() {
  await createBookableStudio();
  return {
    createCaller,
    readLatestCode,
    advanceMinutes: minutes => context.clock.advanceTime({ minutes }),
  };
}

async function startFakeApi() {
  const api = new FakeApi();
  await api.start();
  onTestFinished(() => api.stop());

  async function sendRequest(token, method, path, payload) {
    const response = await fetch(api.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(payload),
    });
    const body = await response.text();
    return { statusCode: response.status, body, json: () => JSON.parse(body) };
  }

  return {
    createCaller: token => ({
      get: (path, query) =>
        sendRequest(token, 'GET', `${path}?${new URLSearchParams(query)}`),
      post: (path, payload) => sendRequest(token, 'POST', path, payload),
    }),
    readLatestCode: () => SIGN_IN_CODE,
    advanceMinutes: minutes => api.advanceMinutes(minutes),
  };
}

describe.each([
  ['the real server', startRealServer],
  ['FakeApi', startFakeApi],
])('%s', (_, startBackend) => {
  const START = '2027-01-12 10:00';
  let backend, client, otherClient, service;

  async function requestCode(identifier) {
    await backend.createCaller().post('/auth/code', { identifier });
    return backend.readLatestCode(identifier);
  }

  async function verifyCode(identifier, code) {
    return (
      await backend.createCaller().post('/auth/verify', { identifier, code })
    ).json();
  }

  async function signIn(identifier) {
    const { token } = signInResultSchema.parse(
      await verifyCode(identifier, await requestCode(identifier)),
    );
    return backend.createCaller(token);
  }

  beforeEach(async () => {
    backend = await startBackend();
    client = await signIn('ana@example.com');
    otherClient = await signIn('eva@example.com');
    service = serviceSchema.parse(
      (await client.get('/services')).json().items[0],
    );
  });

  test('describes the studio', async () => {
    expect((await client.get('/studio')).json()).toEqual(
      expect.schemaMatching(studioSchema),
    );
  });

  test('starts an account at Bronze with no points', async () => {
    expect((await client.get('/rewards')).json()).toEqual({
      points: 0,
      lifetimePoints: 0,
      tier: 'Bronze',
      nextTier: 'Silver',
      pointsToNextTier: 500,
      tierProgress: 0,
      perks: [],
    });
  });

  test('refuses a review of an appointment that is not completed', async () => {
    const { id: appointmentId } = await bookAppointment(client, service, START);

    expect(
      (await client.post('/reviews', { appointmentId, stars: 5 })).json().code,
    ).toBe('appointment_not_completed');
  });

  test('lists slots', async () => {
    expect(
      (await client.get('/slots', { serviceId: service.id })).json(),
    ).toEqual(expect.schemaMatching(slotsSchema));
  });

  test('locks a code at the fifth wrong attempt', async () => {
    const wrongCode = buildWrongCode(await requestCode('mia@example.com'));
    const errorCodes = [];

    for (let attempt = 0; attempt < 5; attempt += 1) {
      errorCodes.push((await verifyCode('mia@example.com', wrongCode)).code);
    }

    expect(errorCodes).toEqual([
      ...Array(4).fill('code_incorrect'),
      'code_locked',
    ]);
  });

  test('responds with 401 after sign-out', async () => {
    await client.post('/auth/sign-out');

    expect((await client.get('/me')).statusCode).toBe(401);
  });

  test('lists a confirmed hold as upcoming', async () => {
    const appointment = appointmentSchema.parse(
      await bookAppointment(client, service, START),
    );

    expect(await listAppointmentIds(client, 'upcoming')).toEqual([
      appointment.id,
    ]);
  });

  test('hides a held slot from other accounts', async () => {
    await createHold(client, service, START);

    expect(
      await listSlotTimes(otherClient, service, '2027-01-12'),
    ).not.toContain('10:00');
  });

  test('responds with 409 to a second hold of one slot', async () => {
    await createHold(client, service, START);

    const response = await postHold(otherClient, service, START);

    expect([response.statusCode, response.json()]).toEqual([
      409,
      { code: 'slot_unavailable', message: 'That time was just booked' },
    ]);
  });

  test('responds with 409 to confirming an expired hold', async () => {
    const hold = await createHold(client, service, START);
    backend.advanceMinutes(5);

    expect(
      (await client.post(`/appointments/${hold.id}/confirm`)).statusCode,
    ).toBe(409);
  });

  test('frees a released slot', async () => {
    const hold = await createHold(client, service, START);

    await client.post(`/appointments/${hold.id}/release`);

    expect((await postHold(otherClient, service, START)).statusCode).toBe(201);
  });

  test('lists only the replacement after a reschedule', async () => {
    const appointment = await bookAppointment(client, service, START);

    const replacement = await rescheduleAppointment(
      client,
      appointment,
      '2027-01-12 14:00',
    );

    expect([
      await listAppointmentIds(client, 'upcoming'),
      await listAppointmentIds(client, 'past'),
    ]).toEqual([[replacement.id], []]);
  });

  test('lists a cancelled appointment as past', async () => {
    const appointment = await bookAppointment(client, service, START);

    await cancelAppointment(client, appointment);

    expect(await listAppointmentIds(client, 'past')).toEqual([appointment.id]);
  });
});
