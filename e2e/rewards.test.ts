import { expect, test } from './support/fixtures';

let studio, client;

test.beforeEach(async ({ backend }) => {
  studio = await backend.openStudio();
  client = await backend.createClient();
});

test('completing a $60 visit adds 60 points and a "Visit" entry', async ({
  openPhone,
}) => {
  await studio.bookAsStaff(client, '2027-02-02 07:00');
  const staffPhone = await openPhone(studio.owner);

  await staffPhone.pressButton('Mark completed');
  await expect(staffPhone.getByRole('button', 'No-show')).toBeHidden();

  const clientPhone = await openPhone(client);
  await clientPhone.pressButton(/^60 points/);
  await clientPhone.expectText('Visit');
  await clientPhone.expectText('+60');
});

test('a second review is refused, and the first can be edited', async ({
  openPhone,
}) => {
  await studio.createCompletedAppointment(client, '2027-02-01 10:00');
  const phones = [await openPhone(client), await openPhone(client)];
  for (const phone of phones) {
    await phone.pressButton(/How was your brow shape/);
    await phone.selectOption('5 stars');
  }
  const [firstPhone, secondPhone] = phones;
  await firstPhone.pressButton('Send review');
  await firstPhone.expectText('85 points');

  await secondPhone.pressButton('Send review');
  await secondPhone.expectText('You’ve already rated this visit');

  await firstPhone.selectTab('Visits');
  await firstPhone.selectTab('Past');
  await firstPhone.pressButton(/Brow Shape/);
  await firstPhone.pressButton('Edit review');
  await firstPhone.selectOption('4 stars');
  await firstPhone.pressButton('Save review');
  await expect(firstPhone.getByRole('img', '4 of 5 stars')).toBeVisible();
});
