import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  bookAppointment,
  bookAsStaff,
  cancelAppointment,
  rescheduleAppointment,
} from '../../../test/booking';
import {
  createBookableStudio,
  registerDevice,
  signInAdmin,
} from '../../../test/factories';
import { listItems } from '../../../test/responses';
import { parseStudioTime } from '../../../test/studioTime';
import { context } from '../../../test/testServer';
import { startScheduler } from '../../jobs/startScheduler';
import { deliverQueuedMessages } from './deliverMessages';

let studio, client, service, staff;

beforeEach(async () => {
  studio = await createBookableStudio();
  ({ client, service, staff } = studio);
  await registerDevice(client);
  await registerDevice(staff);
});

async function listPushTitles(caller) {
  return (await listItems(caller, '/notifications')).map(push => push.title);
}

function listEmailTitles() {
  return context.emailSender.messages.map(message =>
    message.subject.replace(' – Test Studio', ''),
  );
}

describe('when the client books, reschedules and cancels', () => {
  beforeEach(async () => {
    const appointment = await bookAppointment(
      client,
      service,
      '2027-01-12 10:00',
    );
    await cancelAppointment(
      client,
      await rescheduleAppointment(client, appointment, '2027-01-13 14:00'),
    );
    await deliverQueuedMessages(context);
  });

  test('the client gets an e-mail for each and no push', async () => {
    expect(listEmailTitles()).toEqual([
      'Your visit is booked',
      'Your visit has moved',
      'Your visit is cancelled',
    ]);
    expect(await listPushTitles(client)).toEqual([]);
  });

  test('the artist gets a push for each', async () => {
    expect(await listPushTitles(staff)).toEqual([
      'New booking',
      'Booking moved',
      'Booking cancelled',
    ]);
  });

  test('a deactivated artist no longer gets them', async () => {
    await (
      await signInAdmin()
    ).patch(`/staff/members/${studio.staffMember.id}/access`, {
      active: false,
    });

    expect(await listPushTitles(staff)).toEqual([]);
  });

  test('the e-mail of the reschedule has both times', () => {
    expect(context.emailSender.messages[1]).toMatchObject({
      to: client.email,
      text: 'Brow Shaping with Maya, Wed, Jan 13 at 2:00 PM EST. It was Tue, Jan 12 at 10:00 AM EST.\n\nTest Studio',
    });
  });
});

test('the client gets a push and an e-mail when the studio books, moves and cancels', async () => {
  const appointment = await bookAsStaff(studio, '2027-01-12 10:00');
  const replacement = (
    await staff.post(`/staff/appointments/${appointment.id}/reschedule`, {
      start: parseStudioTime('2027-01-13 10:00'),
    })
  ).json();
  await staff.post(`/staff/appointments/${replacement.id}/cancel`);

  await deliverQueuedMessages(context);

  const expectedTitles = [
    'We’ve booked a visit for you',
    'We’ve moved your visit',
    'We’ve cancelled your visit',
  ];
  expect([await listPushTitles(client), listEmailTitles()]).toEqual([
    expectedTitles,
    expectedTitles,
  ]);
});

test('recording a visit that is over sends nothing', async () => {
  await bookAsStaff(studio, '2027-01-03 10:00');

  await deliverQueuedMessages(context);

  expect(listEmailTitles()).toEqual([]);
});

test('a repeated confirm sends one e-mail', async () => {
  const appointment = await bookAppointment(
    client,
    service,
    '2027-01-12 10:00',
  );
  await client.post(`/appointments/${appointment.id}/confirm`);

  await deliverQueuedMessages(context);

  expect(listEmailTitles()).toHaveLength(1);
});

test('two workers at once send one e-mail', async () => {
  await bookAppointment(client, service, '2027-01-12 10:00');

  await Promise.all([
    deliverQueuedMessages(context),
    deliverQueuedMessages(context),
  ]);

  expect(listEmailTitles()).toHaveLength(1);
});

test('a stalled e-mail does not block the deletion of its recipient', async () => {
  await bookAppointment(client, service, '2027-01-12 10:00');
  let deletionResponse;
  context.emailSender.send = async () => {
    deletionResponse = await client.delete('/me');
  };

  await deliverQueuedMessages(context);

  expect(deletionResponse.statusCode).toBe(204);
});

describe('during an SMTP outage', () => {
  let appointment;

  beforeEach(async () => {
    context.emailSender.isFailing = true;
    appointment = await bookAppointment(client, service, '2027-01-12 10:00');
    await deliverQueuedMessages(context);
  });

  test('pushes are still delivered', async () => {
    expect(await listPushTitles(staff)).toEqual(['New booking']);
  });

  test('e-mails wait, then arrive in order', async () => {
    context.emailSender.isFailing = false;
    await cancelAppointment(client, appointment);
    await deliverQueuedMessages(context);
    context.clock.advanceTime({ minutes: 1 });

    await deliverQueuedMessages(context);

    expect(listEmailTitles()).toEqual([
      'Your visit is booked',
      'Your visit is cancelled',
    ]);
  });
});

test('the running scheduler delivers a message without waiting for its next minute', async () => {
  const scheduler = await startScheduler(context);
  onTestFinished(() => scheduler.stop());

  await bookAppointment(client, service, '2027-01-12 10:00');

  await expect
    .poll(listEmailTitles, { timeout: 20_000 })
    .toEqual(['Your visit is booked']);
});
