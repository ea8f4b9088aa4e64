import { expect, test } from './support/fixtures';

let studio, phone;

test.beforeEach(async ({ backend, openPhone }) => {
  studio = await backend.openStudio();
  phone = await openPhone(await backend.createClient());
  await phone.pressButton('Chat');
});

async function sendMessage(text) {
  await phone.fillField('Message', text);
  await phone.pressButton('Send');
}

test('a message sent offline shows "Assistant unavailable" and keeps the typed text', async () => {
  await phone.page.context().setOffline(true);

  await sendMessage('r u open sunday');

  await phone.expectText('Assistant unavailable, try again');
  await expect(phone.getByRole('textbox', 'Message')).toHaveValue(
    'r u open sunday',
  );
});

test('the kept text can be sent once the connection returns', async () => {
  await phone.page.context().setOffline(true);
  await sendMessage('r u open sunday');
  await phone.expectText('Assistant unavailable, try again');
  await phone.page.context().setOffline(false);

  await phone.pressButton('Send');

  await phone.expectText('On Sunday, February 7, we’re open 9 AM – 5 PM.');
});

test('the Book chip opens booking with the service preselected', async () => {
  await sendMessage('how much is a brow shape');

  await phone.pressButton('Book Brow Shape');
  await phone.pressButton('Continue');

  await expect(phone.getByRole('radio', /^Brow Shape/)).toBeChecked();
});

test('an answer that staff add reaches the client', async () => {
  await studio.owner.sendRequest('POST', '/staff/faq', {
    question: 'Where can I park?',
    answer: 'Behind the building.',
  });

  await sendMessage('is there parking');

  await phone.expectText('“Where can I park?” Behind the building.');
});

test('the thread is still there after a restart', async () => {
  await sendMessage('how much is a brow shape');
  await phone.expectText('Brow Shape is $60.');

  await phone.page.reload();
  await phone.pressButton('Chat');

  await phone.expectText('how much is a brow shape');
  await phone.expectText('Brow Shape is $60.');
});
