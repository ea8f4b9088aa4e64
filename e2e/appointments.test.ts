import { parseStudioTime } from '../server/test/studioTime';
import { expect, test } from './support/fixtures';

let client;

test.beforeEach(async ({ backend }) => {
  await backend.openStudio();
  client = await backend.createClient();
  await client.bookAppointment('Brow Shape', '2027-02-10 10:00');
});

function listEventStarts(phone) {
  return phone.readDevices(({ calendar }) =>
    [...calendar.events.values()].map(event => event.start),
  );
}

async function addVisitToCalendar(phone) {
  await phone.pressButton('View visit');
  await phone.pressButton('Add to Calendar');
  await phone.expectText('This visit is in your calendar');
}

test('after a reschedule the calendar has one event at the new time', async ({
  openPhone,
}) => {
  const phone = await openPhone(client);
  await addVisitToCalendar(phone);

  await phone.pressButton('Reschedule');
  await phone.pressButton('2:00 PM');
  await phone.confirmBooking();

  await expect
    .poll(() => listEventStarts(phone))
    .toEqual([parseStudioTime('2027-02-10 14:00')]);
});

test('cancelling removes the calendar event', async ({ openPhone }) => {
  const phone = await openPhone(client);
  await addVisitToCalendar(phone);

  await phone.pressButton('Cancel visit');
  await phone.pressButton('Yes, cancel it');

  await expect.poll(() => listEventStarts(phone)).toEqual([]);
});

test('a cold start without a connection shows the cached visit', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(client);
  await phone.page.waitForFunction(() =>
    localStorage.queryCache?.includes('Brow Shape'),
  );
  await phone.page.route(`${backend.url}/**`, route => route.abort());

  await phone.page.reload();

  await phone.expectText('Offline. Changes need a connection.');
  await phone.expectText('Brow Shape');
});
