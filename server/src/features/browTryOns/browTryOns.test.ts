import { beforeEach, expect, test } from 'vitest';
import { bookAppointment, postHold } from '../../../test/booking';
import {
  createClient,
  createService,
  createStaffMember,
} from '../../../test/factories';
import { anonymous } from '../../../test/testServer';

const TRY_ON = {
  shapeId: 'soft_arch',
  thickness: 0.35,
  tone: 'taupe',
  faceShape: 'oval',
};

let client;

beforeEach(async () => {
  client = await createClient();
});

async function createTryOn() {
  return (await client.post('/brow-try-ons', TRY_ON)).json();
}

async function createStaffedService() {
  const service = await createService();
  await createStaffMember(service);
  return service;
}

test('stores the style and the face shape, and no other field of the request', async () => {
  const response = await client.post('/brow-try-ons', {
    ...TRY_ON,
    image: 'AAAA',
  });

  expect(response.statusCode).toBe(201);
  expect(response.json()).toEqual({
    ...TRY_ON,
    id: expect.any(String),
    recommendedServiceId: null,
    createdAt: '2027-01-04T13:00:00.000Z',
  });
});

test('recommends the first active service with the shape’s tag', async () => {
  await createService({ browStyleTags: ['straight'] });
  await createService({ browStyleTags: ['soft_arch'], active: false });
  const expectedService = await createService({
    browStyleTags: ['rounded', 'soft_arch'],
  });
  await createService({ browStyleTags: ['soft_arch'] });

  const tryOn = await createTryOn();

  expect(tryOn.recommendedServiceId).toBe(expectedService.id);
});

test.each([
  ['thickness', -0.1],
  ['thickness', 1.1],
  ['shapeId', 'zigzag'],
  ['tone', 'green'],
  ['faceShape', undefined],
])('rejects %s %s', async (field, value) => {
  const response = await client.post('/brow-try-ons', {
    ...TRY_ON,
    [field]: value,
  });

  expect(response.json()).toMatchObject({ code: 'invalid_input', field });
});

test('requires a token', async () => {
  const response = await anonymous.post('/brow-try-ons', TRY_ON);

  expect(response.statusCode).toBe(401);
});

test('an appointment carries the try-on that it was booked with', async () => {
  const service = await createStaffedService();
  const tryOn = await createTryOn();

  const appointment = await bookAppointment(
    client,
    service,
    '2027-01-12 10:00',
    { browTryOnId: tryOn.id },
  );

  expect(appointment.browTryOn).toEqual(tryOn);
});

test('another client cannot book with the try-on', async () => {
  const service = await createStaffedService();
  const tryOn = await createTryOn();

  const response = await postHold(
    await createClient(),
    service,
    '2027-01-12 10:00',
    { browTryOnId: tryOn.id },
  );

  expect(response.statusCode).toBe(404);
});
