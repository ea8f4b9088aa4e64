import { randomUUID } from 'node:crypto';
import {
  api,
  expectText,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  user,
  waitForRequest,
} from '../../../../../test/renderApp';

const details = { question: 'Where can I park?', answer: 'Behind the studio.' };
const entry = { id: randomUUID(), ...details };
const entryPath = `/staff/faq/${entry.id}`;

beforeEach(async () => {
  user.role = 'staff';
  api.setResponse('GET /staff/faq', { items: [entry], nextCursor: null });
  await renderSignedInApp();
  await selectTab('More');
  await pressButton(/^Chat answers/);
});

test('a new answer is saved', async () => {
  api.setResponse('POST /staff/faq', entry);
  await pressButton('New answer');
  await fillField('Question', details.question);
  await fillField('Answer', details.answer);

  await pressButton('Save');

  await expectText('Answer saved');
  expect((await waitForRequest('POST /staff/faq')).body).toEqual(details);
});

test('an edit updates the entry', async () => {
  api.setResponse(`PATCH ${entryPath}`, entry);
  await pressButton(/^Where can I park/);
  await fillField('Answer', 'On the street.');

  await pressButton('Save');

  await expectText('Answer saved');
  const request = await waitForRequest(`PATCH ${entryPath}`);
  expect(request.body.answer).toBe('On the street.');
});

test('an answer is deleted only after confirmation', async () => {
  api.setResponse(`DELETE ${entryPath}`, {});
  await pressButton(/^Where can I park/);
  await pressButton('Delete answer');
  await expectText('Delete this answer?');
  expect(api.listRequests(`DELETE ${entryPath}`)).toEqual([]);

  await pressButton('Delete');

  await expectText('Answer deleted');
});
