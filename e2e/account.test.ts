import { expect, test } from './support/fixtures';

test.beforeEach(({ backend }) => backend.openStudio());

test('a client adds a sign-in phone number with two codes', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createClient('Eva'));

  await phone.selectTab('Account');
  await phone.pressButton('Sign-in details');
  await phone.pressButton(/Phone number/);
  await phone.fillField('Phone number', '212 555 0199');
  await phone.pressButton('Send code');
  await phone.expectText('First, confirm it’s you');
  await phone.fillField(
    '6-digit code',
    backend.readLatestCode('eva@example.com'),
  );
  await phone.expectText('Now, your new phone number');
  await phone.fillField('6-digit code', backend.readLatestCode('+12125550199'));

  await phone.expectText('+1 (212) 555-0199');
});

test('deleting the account signs out, and its address then starts a new one', async ({
  backend,
  openPhone,
}) => {
  const client = await backend.createClient();
  const phone = await openPhone(client);

  await phone.selectTab('Account');
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');

  await phone.expectText('Welcome');
  expect((await backend.signIn(client.email)).id).not.toBe(client.id);
});
