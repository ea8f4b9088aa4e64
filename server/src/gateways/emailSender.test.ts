import { expect, onTestFinished, test } from 'vitest';
import { startSmtpListener } from '../../../dev/server/smtpListener';
import { createSmtpEmailSender } from './emailSender';

async function sendOverSmtp(message) {
  const receivedMessages = [];
  const listener = await startSmtpListener(received =>
    receivedMessages.push(received),
  );
  onTestFinished(listener.close);
  await createSmtpEmailSender(listener.url, 'Studio <studio@example.com>').send(
    message,
  );
  return receivedMessages;
}

test('delivers a message over SMTP', async () => {
  const message = {
    to: 'ana@example.com',
    subject: 'You’re booked',
    text: 'See you <b>soon</b>',
  };

  expect(await sendOverSmtp(message)).toEqual([message]);
});

test('a line break in the subject adds no recipient', async () => {
  const messages = await sendOverSmtp({
    to: 'ana@example.com',
    subject: 'Hello\r\nBcc: other@example.com',
    text: 'Hello',
  });

  expect(messages.map(message => message.to)).toEqual(['ana@example.com']);
});
