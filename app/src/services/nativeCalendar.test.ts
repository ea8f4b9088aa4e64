import { calendarState } from '../../test/nativeMocks/calendarEvents';
import { PLATFORMS, setPlatform } from '../../test/nativeMocks/platform';
import { nativeCalendar } from './nativeCalendar';

jest.mock('react-native-calendar-events', () =>
  jest.requireActual('../../test/nativeMocks/calendarEvents'),
);

const event = {
  title: 'Brow shaping',
  start: '2030-05-01T10:00:00-07:00',
  end: '2030-05-01T17:45:00Z',
  location: '12 Alder Street',
  description: 'With Maya',
};

async function createEvent() {
  return String(await nativeCalendar.saveEvent(event));
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test.each([
    ['authorized', true],
    ['undetermined', false],
    ['restricted', false],
  ] as const)('maps the status %s to %s', async (status, expected) => {
    calendarState.status = status;

    expect(await nativeCalendar.hasPermission()).toBe(expected);
  });

  test.each([
    ['authorized', true],
    ['denied', false],
  ] as const)('maps the prompt result %s to %s', async (result, expected) => {
    calendarState.status = 'undetermined';
    calendarState.promptResult = result;

    expect(await nativeCalendar.requestPermission()).toBe(expected);
  });

  test('saves every field of the event', async () => {
    const eventId = await createEvent();

    expect(calendarState.events.get(eventId)).toMatchObject({
      title: 'Brow shaping',
      startDate: '2030-05-01T17:00:00.000Z',
      endDate: '2030-05-01T17:45:00.000Z',
      location: '12 Alder Street',
      body: 'With Maya',
    });
  });

  test('prefers the primary calendar', async () => {
    calendarState.calendars = [
      { id: '1', allowsModifications: true, isPrimary: false },
      { id: '5', allowsModifications: true, isPrimary: true },
    ];

    const eventId = await createEvent();

    expect(calendarState.events.get(eventId)?.calendarId).toBe('5');
  });

  test('uses a writable calendar when the primary one is read-only', async () => {
    calendarState.calendars = [
      { id: '1', allowsModifications: false, isPrimary: true },
      { id: '7', allowsModifications: true, isPrimary: false },
    ];

    const eventId = await createEvent();

    expect(calendarState.events.get(eventId)?.calendarId).toBe('7');
  });

  test('returns null when no calendar is writable', async () => {
    calendarState.calendars = [
      { id: '1', allowsModifications: false, isPrimary: true },
    ];

    expect(await nativeCalendar.saveEvent(event)).toBeNull();
  });

  test('moves an existing event without adding another', async () => {
    const eventId = await createEvent();
    const start = '2030-05-01T16:00:00.000Z';

    await nativeCalendar.saveEvent({ ...event, start }, eventId);

    expect([...calendarState.events]).toMatchObject([
      [eventId, { startDate: start }],
    ]);
  });

  test('recreates an event that was deleted outside the app', async () => {
    const deletedId = await createEvent();
    calendarState.events.delete(deletedId);

    const eventId = await nativeCalendar.saveEvent(event, deletedId);

    expect([...calendarState.events.keys()]).toEqual([eventId]);
  });

  test('creates an event when the given id is not numeric', async () => {
    const eventId = await nativeCalendar.saveEvent(event, 'B2F1-77C0');

    expect([...calendarState.events.keys()]).toEqual([eventId]);
  });

  test('removes an event', async () => {
    const eventId = await createEvent();

    await nativeCalendar.removeEvent(eventId);

    expect(calendarState.events.size).toBe(0);
  });

  test('resolves when the event to remove does not exist', async () => {
    await expect(nativeCalendar.removeEvent('404')).resolves.toBeUndefined();
  });
});
