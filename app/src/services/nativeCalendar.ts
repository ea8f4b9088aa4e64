import { Platform } from 'react-native';
import CalendarEvents, {
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import type { CalendarEvent, DeviceCalendar } from '../domain/deviceAdapters';

async function hasEvent(eventId: string): Promise<boolean> {
  // The Android module parses the id on its own thread, where an exception crashes the app.
  if (Platform.OS === 'android' && !/^\d+$/.test(eventId)) {
    return false;
  }
  return Boolean(await CalendarEvents.findEventById(eventId));
}

async function findWritableCalendarId(): Promise<string | undefined> {
  const writableCalendars = (await CalendarEvents.findCalendars()).filter(
    calendar => calendar.allowsModifications,
  );
  const primaryCalendar = writableCalendars.find(
    calendar => calendar.isPrimary,
  );
  return (primaryCalendar ?? writableCalendars[0])?.id;
}

function buildEventDetails(event: CalendarEvent): CalendarEventWritable {
  return {
    // The Android module parses only UTC with milliseconds.
    startDate: new Date(event.start).toISOString(),
    endDate: new Date(event.end).toISOString(),
    location: event.location,
    // Android reads `description` and iOS reads `notes`.
    description: event.description,
    notes: event.description,
  };
}

export const nativeCalendar: DeviceCalendar = {
  async hasPermission() {
    return (await CalendarEvents.checkPermissions()) === 'authorized';
  },

  async requestPermission() {
    return (await CalendarEvents.requestPermissions()) === 'authorized';
  },

  async saveEvent(event, eventId) {
    const details = buildEventDetails(event);
    // Given the id of a deleted event, Android reports success and saves nothing.
    if (eventId && (await hasEvent(eventId))) {
      return CalendarEvents.saveEvent(event.title, { ...details, id: eventId });
    }
    const calendarId = await findWritableCalendarId();
    return calendarId
      ? CalendarEvents.saveEvent(event.title, { ...details, calendarId })
      : null;
  },

  async removeEvent(eventId) {
    if (await hasEvent(eventId)) {
      await CalendarEvents.removeEvent(eventId);
    }
  },
};
