import { expect, test } from 'vitest';
import { getReplyText, studio } from '../../../test/chat';
import { readSuccessBody } from '../../../test/responses';

const ANSWER = 'The studio’s own answer.';

async function createFaqEntry(question, answer = ANSWER) {
  return readSuccessBody(
    await studio.staff.post('/staff/faq', { question, answer }),
  );
}

test.each([
  ['Where can I park?', 'is there parkng nearby'],
  ['Which payment methods do you accept?', 'do u take apple pay'],
  ['Do you offer training courses?', 'do u do any training'],
  ['Does brow shaping hurt?', 'is shaping painful'],
  ['Are you open on holidays?', 'r u open holidays'],
])('the entry "%s" answers "%s"', async (entryQuestion, question) => {
  await createFaqEntry(entryQuestion);

  expect(await getReplyText(question)).toBe(ANSWER);
});

test.each([
  ['Is it safe when pregnant?', 'is it safe when pregnant'],
  ['Does a lash lift hurt?', 'does brow shaping hurt'],
  ['Does brow shaping hurt?', 'what is brow shaping'],
  ['How much is brow shaping for students?', 'how much is brow shaping'],
  ['Can I swim after brow shaping?', 'can i tan after brow shaping'],
  ['Are dogs allowed?', 'can dogs eat grapes'],
  ['Where can I park?', 'where can i park at the airport'],
])('the entry "%s" does not answer "%s"', async (entryQuestion, question) => {
  await createFaqEntry(entryQuestion);

  expect(await getReplyText(question)).not.toContain(ANSWER);
});

test('an answer that starts with "Yes" follows its own question', async () => {
  await createFaqEntry('Is the studio step-free?', 'Yes, throughout.');

  expect(await getReplyText('are there stairs')).toBe(
    '“Is the studio step-free?”\nYes, throughout.',
  );
});

test('a deleted entry no longer answers', async () => {
  const entry = await createFaqEntry('Do you have wifi?');
  await getReplyText('do you have wifi');

  await studio.staff.delete(`/staff/faq/${entry.id}`);

  expect(await getReplyText('do you have wifi')).toContain('not sure');
});
