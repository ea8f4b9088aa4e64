import { beforeEach, expect, test } from 'vitest';
import { getReply, getReplyText, studio } from '../../../test/chat';
import { createService } from '../../../test/factories';
import { context } from '../../../test/testServer';

let lashLift;

beforeEach(async () => {
  lashLift = await createService({
    name: 'Lash Lift',
    category: 'lash',
    durationMin: 45,
    priceCents: 8500,
    description: 'Curls your lashes.',
    preparation: 'Come without mascara.',
    aftercare: 'Keep them dry for a day.',
  });
  await createService({
    name: 'Brow Tint',
    priceCents: 3000,
    requiresPatchTest: true,
  });
});

function updateService(service, changes) {
  return studio.staff.patch(`/staff/services/${service.id}`, changes);
}

test.each([
  ['how much is a lash lift', 'Lash Lift is $85.'],
  ['eyelash perm prcie', 'Lash Lift is $85.'],
  ['how long does a lift take', 'Lash Lift takes about 45 min.'],
  ['whats a lash lift', 'Curls your lashes.'],
  ['how do i prep for a lash lift', 'Come without mascara.'],
  ['when can i get my lashes wet', 'Keep them dry for a day.'],
  ['how much is microblading', 'I can’t find that on our menu.'],
  ['is the lift solution vegan', 'If that doesn’t answer it'],
  ['does a lash lift need a patch test', 'We don’t require a patch test'],
])('"%s" is answered with "%s"', async (question, expected) => {
  expect(await getReplyText(question)).toContain(expected);
});

test.each([
  'how much is a brow tint',
  'tell me about brow tinting',
  'how do i prepare for a tint',
  'book a brow tint',
  'do i need a patch test',
])('"%s" mentions the patch test', async question => {
  expect(await getReplyText(question)).toContain(
    'Brow Tint needs a patch test',
  );
});

test('a price edit changes the next answer', async () => {
  await getReply('how much is a lash lift');

  await updateService(lashLift, { priceCents: 9950 });

  expect(await getReplyText('how much is a lash lift')).toContain('$99.50');
});

test('a service added later is recognized by a misspelt name', async () => {
  await getReply('prices');

  await createService({ name: 'The Nefertiti', priceCents: 12000 });

  expect(await getReplyText('how much is the nefertitti')).toBe(
    'The Nefertiti is $120.',
  );
});

test('a deactivated service is left out of the price list', async () => {
  await updateService(lashLift, { active: false });

  expect(await getReplyText('price list')).toBe(
    'Here are our prices:\n• Brow Shaping: $60\n• Brow Tint: $30',
  );
});

test('a name that matches several services lists them', async () => {
  await createService({
    name: 'Lash Tint',
    category: 'lash',
    priceCents: 3500,
  });

  expect(await getReplyText('how much is a tint')).toContain(
    '• Brow Tint: $30\n• Lash Tint: $35',
  );
});

test('a whole name is preferred to a longer name that contains it', async () => {
  await createService({ name: 'Lash Lift & Tint', category: 'lash' });

  expect(await getReplyText('lash lift cost')).toBe('Lash Lift is $85.');
});

test('"extensions" finds a service that is named as a set', async () => {
  await createService({ name: 'Classic Set', category: 'lash' });

  expect(await getReplyText('how much are extensions')).toBe(
    'Classic Set is $60.',
  );
});

test('a follow-up refers to the service just discussed', async () => {
  await getReply('how much is a lash lift');

  expect(await getReplyText('And how long does it take?')).toBe(
    'Lash Lift takes about 45 min.',
  );
});

test('a follow-up with only a service repeats the question', async () => {
  await getReply('how much is a lash lift');

  expect(await getReplyText('what about brow shaping')).toBe(
    'Brow Shaping is $60.',
  );
});

test('a service discussed hours ago is no longer the topic', async () => {
  await getReply('how much is a lash lift');
  context.clock.advanceTime({ hours: 2 });

  expect(await getReplyText('how long does it take')).toContain(
    'Brow Shaping: 1 hr',
  );
});

test('a booking request gets a chip for the service', async () => {
  expect((await getReply('can i book a lash lift')).chips).toEqual([
    { type: 'book', label: 'Book Lash Lift', serviceId: lashLift.id },
  ]);
});

test('missing aftercare notes are not invented', async () => {
  expect(await getReplyText('aftercare for brow shaping')).toContain(
    'I don’t have aftercare notes',
  );
});
