import { expect, test } from './support/fixtures';

test.beforeEach(({ backend }) => backend.openStudio());

test('a visit booked with "Any" artist appears under Upcoming', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createClient());

  await phone.openTimeStep('Brow Shape');
  await expect(phone.getByRole('radio', 'Any')).toBeChecked();
  await phone.selectOption('Thursday, February 4');
  await phone.pressButton('2:00 PM');
  await phone.confirmBooking();
  await phone.selectTab('Visits');

  await phone.expectText('Thu 2:00 PM with Olivia');
  await phone.expectText('Booked');
});

test('picking a slot that another device holds says "That time was just booked"', async ({
  backend,
  openPhone,
}) => {
  const firstPhone = await openPhone(await backend.createClient('Eva'));
  const secondPhone = await openPhone(await backend.createClient('Mia'));
  await firstPhone.openTimeStep('Brow Shape');
  await secondPhone.openTimeStep('Brow Shape');
  await secondPhone.expectText('2:00 PM');
  await firstPhone.pressButton('2:00 PM');
  await firstPhone.expectText('Confirm your visit');

  await secondPhone.pressButton('2:00 PM');

  await secondPhone.expectText('That time was just booked');
  await expect(secondPhone.getByRole('button', '2:00 PM')).toBeHidden();
});

test('confirming an expired hold after another device booked it returns to the slots and keeps the notes', async ({
  backend,
  openPhone,
}) => {
  const slowPhone = await openPhone(await backend.createClient('Eva'));
  await slowPhone.openTimeStep('Brow Shape');
  await slowPhone.pressButton('2:00 PM');
  await slowPhone.fillField(/^Notes/, 'Sensitive skin');
  await backend.setTime('2027-02-02 08:10');
  const fastPhone = await openPhone(await backend.createClient('Mia'));
  await fastPhone.openTimeStep('Brow Shape');
  await fastPhone.pressButton('2:00 PM');
  await fastPhone.confirmBooking();

  await slowPhone.pressButton('Confirm');

  await slowPhone.expectText('That time was just booked');
  await expect(slowPhone.getByRole('button', '2:00 PM')).toBeHidden();
  await slowPhone.pressButton('4:00 PM');
  await expect(slowPhone.getByRole('textbox', /^Notes/)).toHaveValue(
    'Sensitive skin',
  );
});

test('a phone in Tokyo shows the studio’s date and time', async ({
  backend,
  openPhone,
}) => {
  const client = await backend.createClient();
  await client.bookAppointment('Brow Shape', '2027-02-12 16:00');

  const phone = await openPhone(client, { timezoneId: 'Asia/Tokyo' });

  await phone.expectText('Fri, Feb 12');
  await phone.expectText('4:00 PM EST');
});
