import type {
  CalendarEvent,
  DeviceCalendar,
} from '../../app/src/domain/deviceAdapters';
import { FakePermission } from './FakePermission';

export class FakeCalendar extends FakePermission implements DeviceCalendar {
  readonly events = new Map<string, CalendarEvent>();

  async saveEvent(event: CalendarEvent, eventId?: string): Promise<string> {
    const id =
      eventId && this.events.has(eventId) ? eventId : crypto.randomUUID();
    this.events.set(id, event);
    return id;
  }

  async removeEvent(eventId: string): Promise<void> {
    this.events.delete(eventId);
  }
}
