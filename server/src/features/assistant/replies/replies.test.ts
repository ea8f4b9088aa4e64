import { expect, test } from 'vitest';
import {
  bookAsStaff,
  createCompletedAppointment,
} from '../../../../test/booking';
import { getReply, getReplyText, studio } from '../../../../test/chat';
import { createService } from '../../../../test/factories';

test('a follow-up about a visit’s price gives the booked price', async () => {
  await bookAsStaff(studio, '2027-01-12 10:00');
  await studio.staff.patch(`/staff/services/${studio.service.id}`, {
    priceCents: 7500,
  });
  await getReply('when is my next appointment?');

  expect(await getReplyText('how much is it?')).toBe(
    'Brow Shaping on Tue, Jan 12 is booked at $60.',
  );
});

test('the last visit in a category can be for a service that has left the menu', async () => {
  await createService({ name: 'Henna' });
  await createCompletedAppointment(studio, '2027-01-03 10:00');
  await studio.staff.patch(`/staff/services/${studio.service.id}`, {
    active: false,
  });

  expect(await getReplyText('when was my last brow appointment?')).toContain(
    'Jan 3, 2027',
  );
});

test.each([
  ['are you open friday next week?', 'Friday, January 15'],
  ['are you open friday in 3 weeks?', 'Our usual hours'],
])('"%s" is answered with "%s"', async (question, expectedText) => {
  expect(await getReplyText(question)).toContain(expectedText);
});

test('the only service of a category is offered with its patch test', async () => {
  await createService({
    name: 'Keratin Tint',
    category: 'lash',
    requiresPatchTest: true,
  });

  expect(await getReplyText('I want to book my lashes')).toContain(
    'patch test',
  );
});
