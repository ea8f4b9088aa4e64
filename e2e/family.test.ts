import { expect, test } from './support/fixtures';

let client;

test.beforeEach(async ({ backend }) => {
  await backend.openStudio();
  client = await backend.createClient();
});

test('a visit for a family member shows their name in the list and the detail', async ({
  openPhone,
}) => {
  const phone = await openPhone(client);

  await phone.pressButton('Book');
  await phone.pressButton('Add a family member');
  await phone.fillField('First name', 'Lia');
  await phone.fillField('Last name', 'Stone');
  await phone.selectOption('Child');
  await phone.pressButton('Save');
  await phone.pressButton('Continue');
  await phone.chooseService('Brow Shape');
  await phone.pressButton('2:00 PM');
  await phone.confirmBooking();

  await phone.selectTab('Visits');
  await phone.pressButton(/For Lia Stone/);
  await phone.expectText('Lia Stone');
});

test('removing a member with an upcoming visit is blocked, with a link to the visit', async ({
  openPhone,
}) => {
  const member = await client.sendRequest('POST', '/family-members', {
    firstName: 'Lia',
    lastName: 'Stone',
    relation: 'child',
  });
  await client.bookAppointment('Brow Shape', '2027-02-10 10:00', {
    personId: member.id,
  });
  const phone = await openPhone(client);

  await phone.selectTab('Account');
  await phone.pressButton('Family');
  await phone.pressButton(/Lia Stone/);
  await phone.pressButton('Remove from family');
  await phone.pressButton('Remove');

  await phone.expectText('Lia has 1 upcoming visit. Cancel it first.');
  await phone.pressButton(/Brow Shape/);
  await expect(phone.getByRole('button', 'Cancel visit')).toBeVisible();
});
