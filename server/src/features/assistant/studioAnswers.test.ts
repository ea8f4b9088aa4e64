import { describe, expect, test } from 'vitest';
import {
  bookAppointment,
  createCompletedAppointment,
} from '../../../test/booking';
import { getReply, getReplyText, studio } from '../../../test/chat';
import {
  createClient,
  createTimeOff,
  signInAdmin,
} from '../../../test/factories';

describe('hours', () => {
  test.each([
    ['r u open today', 'Today, Monday, January 4'],
    ['open tmrw?', 'Tomorrow, Tuesday, January 5'],
    ['how late are you open thurs', 'On Thursday, January 7'],
    ['are you open on feb 3rd', 'On Wednesday, February 3'],
    ['are you open on the 2nd', 'On Tuesday, February 2'],
    ['open xmas eve?', 'On Friday, December 24'],
  ])('"%s" is answered for "%s"', async (question, day) => {
    expect(await getReplyText(question)).toBe(
      `${day}, we’re open 9 AM – 5 PM.`,
    );
  });

  test('a part-day closure shortens the hours', async () => {
    await createTimeOff('2027-01-05 12:00', '2027-01-05 13:30');

    expect(await getReplyText('hours tomorrow')).toContain(
      '9 AM – 12 PM, 1:30 PM – 5 PM',
    );
  });

  test('the studio is closed on its only artist’s day off', async () => {
    await studio.staff.patch(`/staff/members/${studio.staffMember.id}`, {
      daysOff: ['2027-01-05'],
    });

    expect(await getReplyText('hours tomorrow')).toContain('we’re closed');
  });

  test('the weekly hours list the coming closures', async () => {
    await createTimeOff('2027-01-18 00:00', '2027-01-20 00:00');

    expect(await getReplyText('what are your hours')).toContain(
      'closed:\n• Mon, Jan 18 to Tue, Jan 19',
    );
  });
});

describe('the studio’s details', () => {
  test.each([
    ['whats the adress', { address: '12 Main St' }, '12 Main St'],
    ['whats ur number', { phone: '518 555 0100' }, '(518) 555-0100'],
    ['tell me a joke', { phone: '518 555 0100' }, '(518) 555-0100'],
    ['what if i no show', { cancellationPolicy: 'Half price.' }, 'Half price.'],
    ['running 10 min late', { latePolicy: 'We wait.' }, 'We wait.'],
  ])('"%s" is answered from %o', async (question, details, expected) => {
    await (await signInAdmin()).patch('/staff/studio', details);

    expect(await getReplyText(question)).toContain(expected);
  });

  test.each(['whats the address', 'whats ur number'])(
    '"%s" admits a missing detail',
    async question => {
      expect(await getReply(question)).toMatchObject({
        text: expect.stringContaining('isn’t in the app yet'),
        chips: [],
      });
    },
  );
});

describe('the client’s account', () => {
  test('a question about a weekday gets only that day’s visit', async () => {
    await bookAppointment(studio.client, studio.service, '2027-01-06 10:00');
    await bookAppointment(studio.client, studio.service, '2027-01-08 14:00');

    expect(await getReplyText('who am i seeing on friday')).toBe(
      'Here’s what you have coming up:\n\nFri, Jan 8 at 2:00 PM\nBrow Shaping with Maya',
    );
  });

  test('another client’s visit is not mentioned', async () => {
    await bookAppointment(
      await createClient(),
      studio.service,
      '2027-01-06 10:00',
    );

    expect(await getReplyText('when is my next appt')).toContain(
      'no upcoming visits',
    );
  });

  test.each([
    ['when was my last visit', 'Brow Shaping with Maya on Jan 3, 2027'],
    ['how many pts do i have', 'You have 60 points'],
  ])('"%s" reflects a completed visit', async (question, expected) => {
    await createCompletedAppointment(studio);

    expect(await getReplyText(question)).toContain(expected);
  });
});

describe('medical questions', () => {
  test.each([
    'my lids are puffy since the fill',
    'can i book a tint if im pregnent',
    'how much is a wax, im on accutane',
    'i have uveitis, what are your hours',
    'is a tint ok with zonisamide',
  ])('"%s" is referred to a clinician and the studio', async question => {
    expect(await getReplyText(question)).toMatch(/doctor.*studio/);
  });

  test.each([
    'hard to breathe after my tint',
    'my vision is blurry',
    'i cant get any air in',
    'my left eye went dark',
  ])('"%s" leads with emergency care', async question => {
    expect(await getReplyText(question)).toMatch(/^[^.]*emergency care/);
  });
});

test.each([
  'how many points did the celtics score',
  'cancel my newspaper',
  '???',
  'constructor __proto__',
])('"%s" is declined', async question => {
  expect((await getReply(question)).intent).toBe('out_of_scope');
});
