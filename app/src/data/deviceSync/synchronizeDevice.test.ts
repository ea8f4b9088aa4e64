import { addMinutes, addReminders } from '../../../test/fixtures';
import { api, devices, user } from '../../../test/renderApp';
import { addToCalendar } from './calendarEvents';
import { synchronizeInBackground } from './synchronizeDevice';

let appointment;

beforeEach(async () => {
  await devices.tokenStorage.setToken(api.issueToken(user));
  appointment = addReminders(api.addAppointment({ owner: user }));
  await synchronizeInBackground(devices);
});

function cancelOnServer() {
  Object.assign(appointment, { status: 'cancelled', reminders: [] });
}

function rescheduleOnServer() {
  cancelOnServer();
  appointment.rescheduled = true;
  return addReminders(
    api.addAppointment({
      owner: user,
      originalAppointmentId: appointment.id,
      start: '2027-01-14T15:00:00.000Z',
    }),
  );
}

describe('reminders', () => {
  test('are scheduled with the server’s ids, times and text', () => {
    expect([...devices.notifications.triggers.values()]).toEqual(
      appointment.reminders,
    );
  });

  test('follow a reschedule', async () => {
    const { id } = rescheduleOnServer();

    await synchronizeInBackground(devices);

    expect(await devices.notifications.listScheduledIds()).toEqual([
      `${id}:24h`,
      `${id}:2h`,
    ]);
  });

  test.each([
    ['the appointment is cancelled', cancelOnServer],
    ['reminders are turned off', () => (appointment.reminders = [])],
    ['the token is revoked', () => api.usersByToken.clear()],
  ])('are cancelled when %s', async (_, arrange) => {
    arrange();

    await synchronizeInBackground(devices);

    expect(await devices.notifications.listScheduledIds()).toEqual([]);
  });

  test('are scheduled again without a connection', async () => {
    devices.notifications.triggers.clear();
    api.isReachable = false;

    await expect(synchronizeInBackground(devices)).rejects.toThrow();

    expect(await devices.notifications.listScheduledIds()).toHaveLength(2);
  });

  test('are shown once when the trigger fires and the push arrives', async () => {
    const [reminder] = appointment.reminders;
    api.now = addMinutes(reminder.dueAt, 1);
    api.pushes.push(reminder);

    await synchronizeInBackground(devices);

    expect(devices.notifications.listShown()).toEqual([reminder]);
  });

  test('are shown from the push when the device never scheduled them', async () => {
    const [reminder] = addReminders(
      api.addAppointment({ owner: user, start: addMinutes(api.now, 600) }),
    ).reminders;
    api.pushes.push(reminder);

    await synchronizeInBackground(devices);

    expect(devices.notifications.listShown()).toEqual([reminder]);
  });
});

describe('pushes', () => {
  const PUSH = {
    id: 'push-1',
    title: 'We’ve moved your visit',
    body: 'Tue at 2 PM',
  };

  test('are shown and acknowledged', async () => {
    api.pushes.push(PUSH);

    await synchronizeInBackground(devices);

    expect([devices.notifications.listShown(), api.pushes]).toEqual([
      [PUSH],
      [],
    ]);
  });

  test('are not shown again after a lost acknowledgement', async () => {
    api.pushes.push(PUSH);
    api.setResponse('POST /notifications/acknowledge', {});

    await Promise.all([
      synchronizeInBackground(devices),
      synchronizeInBackground(devices),
    ]);

    expect(devices.notifications.listShown()).toEqual([PUSH]);
  });

  test('need the device to register only once', async () => {
    await synchronizeInBackground(devices);

    expect(api.listRequests('POST /devices')).toHaveLength(1);
  });
});

describe('a calendar event', () => {
  const addEvent = () =>
    addToCalendar(devices.calendar, appointment, api.studio);
  const listEvents = () => [...devices.calendar.events.values()];

  beforeEach(addEvent);

  test('has the visit’s times and the studio’s address', () => {
    expect(listEvents()).toMatchObject([
      {
        title: 'Brow Shaping at Arch Studio',
        start: appointment.start,
        end: appointment.end,
        location: '12 Main St, Albany, NY',
      },
    ]);
  });

  test('is not duplicated by further taps', async () => {
    await Promise.all([addEvent(), addEvent()]);

    expect(listEvents()).toHaveLength(1);
  });

  test('follows a reschedule that was made elsewhere', async () => {
    const { start } = rescheduleOnServer();

    await synchronizeInBackground(devices);

    expect(listEvents()).toMatchObject([{ start }]);
  });

  test('is removed when the appointment is cancelled', async () => {
    cancelOnServer();

    await synchronizeInBackground(devices);

    expect(listEvents()).toEqual([]);
  });

  test.each([
    ['the appointment is completed', () => (appointment.status = 'completed')],
    [
      'another account signs in',
      () => devices.tokenStorage.setToken(api.issueToken(api.addUser())),
    ],
  ])('stays when %s', async (_, arrange) => {
    await arrange();

    await synchronizeInBackground(devices);

    expect(listEvents()).toHaveLength(1);
  });

  test.each([
    ['the next add', addEvent, 1],
    ['the next reschedule', rescheduleOnServer, 1],
    ['a plain refresh', () => {}, 0],
  ])(
    'that was deleted outside the app, after %s',
    async (_, arrange, expectedCount) => {
      devices.calendar.events.clear();
      await arrange();

      await synchronizeInBackground(devices);

      expect(listEvents()).toHaveLength(expectedCount);
    },
  );
});
