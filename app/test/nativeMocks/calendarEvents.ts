import { Platform } from 'react-native';
import type {
  AuthorizationStatus,
  CalendarEventWritable,
} from 'react-native-calendar-events';

interface StoredEvent {
  calendarId?: string;
  title: string;
  startDate: string;
  endDate?: string;
  location?: string;
  body?: string;
}

function createState() {
  return {
    status: 'authorized' as AuthorizationStatus,
    promptResult: 'authorized' as AuthorizationStatus,
    calendars: [
      { id: '1', allowsModifications: false, isPrimary: false },
      { id: '2', allowsModifications: true, isPrimary: false },
      { id: '3', allowsModifications: true, isPrimary: true },
    ],
    events: new Map<string, StoredEvent>(),
    createdCount: 0,
  };
}

export const calendarState = createState();

beforeEach(() => {
  Object.assign(calendarState, createState());
});

function findEvent(id: string) {
  if (Platform.OS === 'android' && !/^\d+$/.test(id)) {
    throw new Error(`Crash: NumberFormatException for id ${id}`);
  }
  return calendarState.events.get(id);
}

function updateEvent(id: string, event: StoredEvent) {
  const storedEvent = findEvent(id);
  if (storedEvent) {
    Object.assign(storedEvent, event);
  } else if (Platform.OS === 'ios') {
    throw new Error(`EventKit received nil for id ${id}`);
  }
  return id;
}

function createEvent(event: StoredEvent, calendarId?: string) {
  const { calendars, events } = calendarState;
  const defaultCalendar = calendars.find(({ id, isPrimary }) =>
    Platform.OS === 'android' ? id === '1' : isPrimary,
  );
  const calendar =
    calendars.find(({ id }) => id === calendarId) ?? defaultCalendar;
  if (!calendar?.allowsModifications) {
    throw new Error(`Calendar ${calendar?.id} is not writable`);
  }
  calendarState.createdCount += 1;
  const id = `${Platform.OS === 'ios' ? 'EVENT-' : ''}${calendarState.createdCount}`;
  events.set(id, { ...event, calendarId: calendar.id });
  return id;
}

/** Replaces react-native-calendar-events. */
export default {
  checkPermissions: async () => calendarState.status,
  findCalendars: async () => calendarState.calendars,
  findEventById: async (id: string) => findEvent(id) ?? null,

  async requestPermissions() {
    if (calendarState.status === 'undetermined') {
      calendarState.status = calendarState.promptResult;
    }
    return calendarState.status;
  },

  async saveEvent(title: string, details: CalendarEventWritable) {
    const { startDate, endDate, location } = details;
    if (![startDate, endDate].every(date => date?.match(/\.\d{3}Z$/))) {
      throw new Error(`Unparseable dates: ${startDate}, ${endDate}`);
    }
    const body = Platform.OS === 'ios' ? details.notes : details.description;
    const event = { title, startDate, endDate, location, body };
    return 'id' in details
      ? updateEvent(String(details.id), event)
      : createEvent(event, details.calendarId);
  },

  async removeEvent(id: string) {
    if (!findEvent(id) && Platform.OS === 'ios') {
      throw new Error(`EventKit received nil for id ${id}`);
    }
    return calendarState.events.delete(id);
  },
};
