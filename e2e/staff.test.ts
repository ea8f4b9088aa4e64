import { testLogins } from '../dev/demo/testLogins';
import { parseStudioTime } from '../server/test/studioTime';
import { expect, test } from './support/fixtures';

test('the owner opens an empty studio, and a client books', async ({
  backend,
  openPhone,
}) => {
  const clientPhone = await openPhone(await backend.createClient());
  await clientPhone.expectText('Booking opens soon');
  const ownerPhone = await openPhone(
    await backend.signIn(testLogins.owner.email),
  );
  await ownerPhone.fillField('First name', 'Olivia');
  await ownerPhone.fillField('Last name', 'Hart');
  await ownerPhone.fillField('Phone number', '646 555 0100');
  await ownerPhone.pressButton('Save and continue');

  await ownerPhone.pressButton('Add a service');
  await ownerPhone.fillField('Name', 'Henna Brows');
  await ownerPhone.fillField('Duration in minutes', '45');
  await ownerPhone.fillField('Price', '60.5');
  await ownerPhone.pressButton('Save service');
  await ownerPhone.pressButton('Choose the services you offer');
  await ownerPhone.getByRole('checkbox', 'Henna Brows').click();
  await ownerPhone.pressButton('Save');
  await ownerPhone.pressButton('Set your weekly hours');
  await ownerPhone.pressButton('Add Wednesday shift');
  await ownerPhone.pressButton('Save');
  await ownerPhone.expectText('Get ready to open');

  await clientPhone.returnToForeground();
  await clientPhone.openTimeStep('Henna Brows');
  await clientPhone.pressButton('9:00 AM');
  await clientPhone.pressButton('Confirm');
  await clientPhone.expectText('Booked');
  await clientPhone.expectText('$60.50');
});

test('a day off shows its bookings, and staff reassign, move and cancel them', async ({
  backend,
  openPhone,
}) => {
  const { owner, service, bookAsStaff } = await backend.openStudio();
  await owner.sendRequest('POST', '/staff/members', {
    email: 'noor@example.com',
    displayName: 'Noor',
    serviceIds: [service.id],
  });
  const client = await backend.createClient();
  for (const time of ['09:00', '11:00', '13:00']) {
    await bookAsStaff(client, `2027-02-04 ${time}`);
  }
  const phone = await openPhone(owner);
  const moveButtons = phone.getByRole('button', 'Move');

  await phone.selectTab('Team');
  await phone.pressButton(/^Olivia/);
  await phone.pressButton('Whole days');
  await phone.pickDate(/^First day/, '2027-02-04');
  await phone.pressButton('Save');
  await phone.expectText('This affects 3 bookings');
  await phone.pressButton('Save and review');

  await phone.getByRole('button', 'Reassign').first().click();
  await phone.pressButton(/^Noor/);
  await expect(moveButtons).toHaveCount(2);
  await moveButtons.first().click();
  await phone.selectOption('Friday, February 5');
  await phone.pressButton('Move booking');
  await expect(moveButtons).toHaveCount(1);
  await phone.pressButton('Cancel');
  await phone.pressButton('Cancel booking');

  await phone.expectText('All sorted');
  expect(
    (await client.sendRequest('GET', '/appointments')).items,
  ).toMatchObject([
    { staffName: 'Noor', start: parseStudioTime('2027-02-04 09:00') },
    { staffName: 'Olivia', start: parseStudioTime('2027-02-05 11:00') },
  ]);
});

test('staff book a new phone client at a typed time', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone((await backend.openStudio()).owner);

  await phone.pressButton('New booking');
  await phone.pressButton('New client');
  await phone.fillField('First name', 'Rosa');
  await phone.fillField('Phone number', '212-555-0147');
  await phone.pressButton('Save client');
  await phone.pressButton('Continue');
  await phone.chooseService('Brow Shape');
  await phone.fillField('Time', '6:20pm');
  await phone.pressButton('Book visit');

  await expect(
    phone.getByRole('button', /6:20 PM – 7:20 PM \$60 Rosa/),
  ).toBeVisible();
});

test('staff merge a phone record into the client’s account and redeem its points', async ({
  backend,
  openPhone,
}) => {
  const { owner, createCompletedAppointment } = await backend.openStudio();
  await backend.createClient('Eva');
  await createCompletedAppointment(
    await owner.sendRequest('POST', '/staff/clients', {
      firstName: 'Evie',
      phone: '2125550147',
    }),
    '2027-02-01 10:00',
  );
  const phone = await openPhone(owner);

  await phone.selectTab('Clients');
  await phone.fillField('Search clients', '(212) 555');
  await phone.pressButton(/^Evie/);
  await phone.pressButton('Merge record');
  await phone.pressButton(/^Eva Stone/);
  await phone.pressButton('Merge');
  await expect(phone.getByRole('heading', 'Eva Stone')).toBeVisible();
  await phone.pressButton(/^60 points/);
  await phone.pressButton('Redeem');
  await phone.fillField('Points', '50');
  await phone.fillField('Note', 'Brow gel');
  await phone.pressButton('Save');

  await phone.expectText('10 points');
});

test('Today shows a new booking while it stays open', async ({
  backend,
  openPhone,
}) => {
  const { owner } = await backend.openStudio();
  const client = await backend.createClient('Eva');
  const phone = await openPhone(owner);
  await phone.restartWithFakeTimers();
  await phone.expectText('Bookings');

  await client.bookAppointment('Brow Shape', '2027-02-02 14:00');
  await phone.page.clock.fastForward('00:15');

  await phone.expectText('2:00 PM – 3:00 PM');
});

test('closing a staff booking with a typed time asks first', async ({
  backend,
  openPhone,
}) => {
  const { owner } = await backend.openStudio();
  await backend.createClient('Eva');
  const phone = await openPhone(owner);
  await phone.pressButton('New booking');
  await phone.pressButton(/^Eva Stone/);
  await phone.pressButton('Continue');
  await phone.chooseService('Brow Shape');
  await phone.fillField('Time', '6:20pm');

  await phone.pressButton('Close booking');

  await phone.expectText('Discard your changes?');
});
