import { expect, test } from './support/fixtures';

const EMAIL = 'eva@example.com';

async function requestEmailCode(phone) {
  await phone.fillField('E-mail address', EMAIL);
  await phone.pressButton('Send code');
  await phone.expectText('Enter your code');
}

test.beforeEach(({ backend }) => backend.openStudio());

test('a new user signs in, completes the profile and sees "No visits yet"', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone();

  await requestEmailCode(phone);
  await phone.fillField('6-digit code', backend.readLatestCode(EMAIL));
  await phone.fillField('First name', 'Eva');
  await phone.fillField('Last name', 'Stone');
  await phone.fillField('Phone number', '(646) 555-0123');
  await phone.pickDate(/^Birthday/, '1990-05-17');
  await phone.pressButton('Save and continue');

  await phone.expectText('No visits yet');
});

test('a user signs in with a phone number', async ({ backend, openPhone }) => {
  const phone = await openPhone();

  await phone.selectTab('Phone');
  await phone.fillField('Phone number', '646.555.0123');
  await phone.pressButton('Send code');
  await phone.expectText('Enter your code');
  await phone.fillField('6-digit code', backend.readLatestCode('+16465550123'));

  await phone.expectText('About you');
});

test('a returning user stays signed in after a restart', async ({
  backend,
  openPhone,
}) => {
  await backend.createClient('Eva');
  const phone = await openPhone();
  await requestEmailCode(phone);
  await phone.fillField('6-digit code', backend.readLatestCode(EMAIL));
  await phone.expectText('Hello, Eva');

  await phone.page.reload();

  await expect(phone.getText('Hello, Eva')).toBeVisible();
});
