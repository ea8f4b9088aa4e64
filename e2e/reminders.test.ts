import { devices } from '../server/src/db/schema/notifications';
import { expect, test } from './support/fixtures';

let studio, client, appointment, phone;

test.beforeEach(async ({ backend, openPhone }) => {
  studio = await backend.openStudio();
  client = await backend.createClient('Eva', { remindersOn: true });
  appointment = await client.bookAppointment('Brow Shape', '2027-02-03 09:00');
  phone = await openPhone(client);
  await expect.poll(() => backend.db.$count(devices)).toBe(1);
});

function listShownTitles() {
  return phone.readDevices(({ notifications }) =>
    notifications.listShown().map(({ title }) => title),
  );
}

test('a visit 25 hours ahead gives one send and one notification after the 24-hour mark', async ({
  backend,
}) => {
  await backend.setTime('2027-02-02 09:01');
  await phone.returnToForeground();
  await expect
    .poll(() => client.sendRequest('GET', '/notifications'))
    .toEqual({ items: [] });

  expect(backend.api.context.pushGateway.sends).toMatchObject([
    { payload: { id: `${appointment.id}:24h` } },
  ]);
  expect(await listShownTitles()).toEqual(['Reminder: Brow Shape']);
});

test('the studio’s cancellation shows a notification whose tap opens the visit', async () => {
  await studio.owner.sendRequest(
    'POST',
    `/staff/appointments/${appointment.id}/cancel`,
  );

  await phone.tapNotification('We’ve cancelled your visit');

  await phone.expectText('The studio cancelled this visit.');
});

test('an open app shows a push without returning to the foreground', async () => {
  await phone.restartWithFakeTimers();

  await studio.owner.sendRequest(
    'POST',
    `/staff/appointments/${appointment.id}/cancel`,
  );

  await expect
    .poll(async () => {
      await phone.page.clock.fastForward('00:30');
      await phone.waitUntilLoaded();
      return listShownTitles();
    })
    .toEqual(['We’ve cancelled your visit']);
});
