import { expect, test } from './support/fixtures';

test('rebooking takes three taps', async ({ backend, openPhone }) => {
  const studio = await backend.openStudio({
    name: 'Lash Fill',
    rebookIntervalDays: 21,
  });
  const client = await backend.createClient();
  await studio.createCompletedAppointment(client, '2027-01-20 10:00');
  const phone = await openPhone(client);
  await phone.page.evaluate(() => {
    globalThis.tapCount = 0;
    addEventListener('pointerdown', () => (globalThis.tapCount += 1), {
      capture: true,
    });
  });

  await phone.pressButton(/Your lash fill is due around Feb\s10/);
  await phone.pressButton('10:00 AM');
  await phone.pressButton('Confirm');

  await phone.expectText('Booked');
  await phone.expectText('Wednesday, February 10, 2027');
  expect(await phone.page.evaluate('tapCount')).toBe(3);
});

test('a cancellation alerts the waitlist, and the alert opens that day', async ({
  backend,
  openPhone,
}) => {
  await backend.openStudio();
  const otherClient = await backend.createClient('Mia');
  const appointment = await otherClient.bookAppointment(
    'Brow Shape',
    '2027-02-05 10:00',
  );
  const phone = await openPhone(await backend.createClient('Eva'));
  await phone.openTimeStep('Brow Shape');
  await phone.selectOption('Friday, February 5');
  await phone.pressButton('Join the waitlist');
  await phone.expectText('You’re on the waitlist');
  await phone.pressButton('Close booking');

  await otherClient.sendRequest(
    'POST',
    `/appointments/${appointment.id}/cancel`,
  );
  await phone.tapNotification('A time has opened up');

  await expect(phone.getByRole('radio', 'Friday, February 5')).toBeChecked();
  await expect(phone.getByRole('button', '10:00 AM')).toBeVisible();
});

test('a missing patch test is flagged to the client and on Today until staff record one', async ({
  backend,
  openPhone,
}) => {
  const { owner } = await backend.openStudio({
    name: 'Brow Tint',
    requiresPatchTest: true,
  });
  const clientPhone = await openPhone(await backend.createClient());
  await clientPhone.openTimeStep('Brow Tint');
  await clientPhone.pressButton('2:00 PM');
  await clientPhone.expectText('Patch test needed');
  await clientPhone.confirmBooking();
  const staffPhone = await openPhone(owner);

  await staffPhone.pressButton(/Eva Stone.*Patch test needed/);
  await staffPhone.pressButton(/^Patch test/);
  await staffPhone.selectOption('Passed');
  await staffPhone.pickDate(/^Date/, '2027-01-20');
  await staffPhone.pressButton('Save patch test');

  await staffPhone.expectText('Passed on Jan 20, 2027');
  await expect(staffPhone.getText('Patch test needed')).toBeHidden();
});
