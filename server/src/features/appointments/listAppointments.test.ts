import moment from 'moment-timezone';
import { beforeEach, expect, test } from 'vitest';
import { bookAppointment, listAppointmentIds } from '../../../test/booking';
import { createBookableStudio, createClient } from '../../../test/factories';
import { parseStudioTime } from '../../../test/studioTime';
import { context } from '../../../test/testServer';

let client, service, staffMember, staff;

beforeEach(async () => {
  ({ client, service, staffMember, staff } = await createBookableStudio());
});

test('lists upcoming appointments soonest first', async () => {
  const later = await bookAppointment(client, service, '2027-01-13 10:00');
  const sooner = await bookAppointment(client, service, '2027-01-12 10:00');

  expect(await listAppointmentIds(client, 'upcoming')).toEqual([
    sooner.id,
    later.id,
  ]);
});

test('omits other accounts’ appointments', async () => {
  await bookAppointment(await createClient(), service, '2027-01-12 10:00');

  expect(await listAppointmentIds(client, 'upcoming')).toEqual([]);
});

test.each([
  ['10:59', 'upcoming'],
  ['11:00', 'past'],
])('at %s an appointment that ends at 11:00 is %s', async (now, period) => {
  const appointment = await bookAppointment(
    client,
    service,
    '2027-01-12 10:00',
  );
  context.clock.setTime(parseStudioTime(`2027-01-12 ${now}`));

  expect(await listAppointmentIds(client, period)).toEqual([appointment.id]);
});

test('pages past appointments, newest first', async () => {
  const starts = Array.from({ length: 52 }, (_, index) =>
    moment.utc('2027-01-01T15:00:00Z').subtract(index, 'days').toISOString(),
  );
  for (const start of starts) {
    await staff.post('/staff/appointments', {
      ownerId: client.id,
      serviceId: service.id,
      staffId: staffMember.id,
      start,
    });
  }

  const firstPage = (
    await client.get('/appointments', { period: 'past' })
  ).json();
  const secondPage = (
    await client.get('/appointments', {
      period: 'past',
      cursor: firstPage.nextCursor,
    })
  ).json();

  expect(firstPage.items.map(item => item.start)).toEqual(starts.slice(0, 50));
  expect(secondPage).toMatchObject({
    items: starts.slice(50).map(start => ({ start })),
    nextCursor: null,
  });
});
