import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { START_TIME } from '../../../../test/fixtures';
import {
  api,
  devices,
  expectText,
  fillField,
  pressButton,
  renderSignedInApp,
  waitForRequest,
} from '../../../../test/renderApp';

function buildMessage(values) {
  return {
    id: randomUUID(),
    role: 'assistant',
    text: 'Brow Shaping is $60.',
    intent: 'price',
    chips: [],
    createdAt: START_TIME,
    ...values,
  };
}

async function openChat(items = []) {
  api.setResponse('GET /chat', { items, nextCursor: null });
  await renderSignedInApp();
  await pressButton('Chat');
  await expectText(items[0]?.text ?? 'What are your prices?');
}

async function sendMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function pressChip(chip) {
  await openChat([buildMessage({ chips: [chip] })]);
  await pressButton(chip.label);
}

test('pressing a starter question sends it', async () => {
  api.setResponse('POST /chat', buildMessage());
  await openChat();

  await pressButton('What are your prices?');

  const request = await waitForRequest('POST /chat');
  expect(request.body).toEqual({ text: 'What are your prices?' });
});

test('an indicator shows while the reply is pending', async () => {
  api.setResponse('POST /chat', () => new Promise(() => {}));
  await openChat();

  await sendMessage('how much is a shape');

  expect(
    await screen.findByLabelText('The assistant is replying'),
  ).toBeOnTheScreen();
});

test('the reply appears even when the history cannot be refetched', async () => {
  api.setResponse('POST /chat', buildMessage());
  await openChat();
  api.setError('GET /chat', 'internal_error', 'Something went wrong');

  await sendMessage('how much is a shape');

  await expectText('Brow Shaping is $60.');
  await expectText('how much is a shape');
});

test('a server error keeps the typed text', async () => {
  api.setError('POST /chat', 'internal_error', 'Something went wrong');
  await openChat();

  await sendMessage('are you open');

  await expectText('Assistant unavailable, try again');
  expect(await screen.findByDisplayValue('are you open')).toBeOnTheScreen();
});

test('the daily limit shows the server’s message', async () => {
  api.setError('POST /chat', 'chat_limit_reached', 'Chat reopens tomorrow');
  await openChat();

  await sendMessage('hello');

  await expectText('Chat reopens tomorrow');
});

test('a message over 500 characters is not sent', async () => {
  await openChat();

  await sendMessage('a'.repeat(501));

  await expectText('A message can have at most 500 characters');
  expect(api.listRequests('POST /chat')).toEqual([]);
});

test('days are separated in the studio’s time zone', async () => {
  await openChat([
    buildMessage({ createdAt: '2027-01-04T05:00:00.000Z' }),
    buildMessage({ createdAt: '2027-01-04T04:59:00.000Z' }),
  ]);

  await expectText('Today');
  await expectText('Yesterday');
});

test('earlier messages load from the next page', async () => {
  const latest = buildMessage();
  api.setResponse('GET /chat', request =>
    request.query.cursor === latest.id
      ? { items: [buildMessage({ text: 'An old reply' })], nextCursor: null }
      : { items: [latest], nextCursor: latest.id },
  );
  await renderSignedInApp();
  await pressButton('Chat');

  await pressButton('Show earlier messages');

  await expectText('An old reply');
});

test('the Call chip dials the studio', async () => {
  await pressChip({ type: 'call', label: 'Call' });

  expect(devices.systemLinks.openedUrls).toEqual(['tel:+15185550100']);
});

test('the Directions chip opens the maps app at the studio’s address', async () => {
  await pressChip({ type: 'directions', label: 'Directions' });

  await waitFor(() =>
    expect(devices.systemLinks.openedUrls).toEqual([
      expect.stringContaining('Albany'),
    ]),
  );
});

test('the "See my visits" chip opens the Visits tab', async () => {
  await pressChip({ type: 'visits', label: 'See my visits' });

  expect(
    await screen.findByRole('tab', { name: 'Visits', selected: true }),
  ).toBeOnTheScreen();
});
