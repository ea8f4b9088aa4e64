import { beforeEach, describe, expect, test } from 'vitest';
import { createHold, listAppointmentIds } from '../../../test/booking';
import {
  createBookableStudio,
  createClient,
  createTimeOff,
} from '../../../test/factories';
import { countStatusCodes } from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';
import { context } from '../../../test/testServer';

let client, service, staff;

beforeEach(async () => {
  ({ client, service, staff } = await createBookableStudio());
});

describe('confirm', () => {
  let hold, confirmUrl;

  beforeEach(async () => {
    hold = await createHold(client, service, '2027-01-12 10:00');
    confirmUrl = `/appointments/${hold.id}/confirm`;
  });

  test('books the hold with its notes', async () => {
    const response = await client.post(confirmUrl, {
      notes: ' Sensitive skin ',
    });

    expect(response.json()).toMatchObject({
      status: 'booked',
      notes: 'Sensitive skin',
      holdExpiresAt: null,
      freeCancellationUntil: parseStudioTime('2027-01-11 10:00'),
    });
  });

  test('concurrent confirms give one appointment', async () => {
    const responses = await Promise.all([
      client.post(confirmUrl),
      client.post(confirmUrl),
    ]);

    expect(countStatusCodes(responses)).toEqual({ 200: 2 });
    expect(await listAppointmentIds(client, 'upcoming')).toEqual([hold.id]);
  });

  test('a retry after a staff move returns the moved appointment', async () => {
    await client.post(confirmUrl);
    const start = parseStudioTime('2027-01-13 10:00');
    await staff.post(`/staff/appointments/${hold.id}/reschedule`, { start });

    expect((await client.post(confirmUrl)).json()).toMatchObject({
      status: 'booked',
      start,
    });
  });

  test('refuses an expired hold', async () => {
    context.clock.advanceTime({ minutes: 5 });

    expect((await client.post(confirmUrl)).statusCode).toBe(409);
  });

  test('refuses another account’s hold', async () => {
    const otherClient = await createClient();

    expect((await otherClient.post(confirmUrl)).statusCode).toBe(409);
  });

  test('refuses a hold that a new closure covers', async () => {
    await createTimeOff('2027-01-12 00:00', '2027-01-13 00:00');

    expect((await client.post(confirmUrl)).statusCode).toBe(409);
  });

  test('accepts a hold that has moved inside the two-hour notice', async () => {
    const shortNoticeHold = await createHold(
      client,
      service,
      '2027-01-04 10:00',
    );
    context.clock.advanceTime({ minutes: 4 });

    expect(
      (await client.post(`/appointments/${shortNoticeHold.id}/confirm`))
        .statusCode,
    ).toBe(200);
  });

  test('names the limit of notes that are too long', async () => {
    const response = await client.post(confirmUrl, { notes: 'a'.repeat(301) });

    expect(response.json()).toEqual({
      code: 'invalid_input',
      field: 'notes',
      message: 'A note can have at most 300 characters',
    });
  });

  test('keeps the name, duration and price that were held', async () => {
    await staff.patch(`/staff/services/${service.id}`, {
      name: 'Brow Design',
      durationMin: 90,
      priceCents: 7500,
    });

    const response = await client.post(confirmUrl);

    expect(response.json()).toMatchObject({
      serviceName: 'Brow Shaping',
      durationMin: 60,
      priceCents: 6000,
    });
  });
});
