import type {
  NotificationTarget,
  PushPayload,
} from '@featherline/contract/notifications';
import type { ComponentType } from 'react';
import type { DeviceCamera, PhotoLibrary } from './brows/adapters';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  colorScheme: 'light' | 'dark';
  onChange: (date: string) => void;
  /** Called when a picker that shows as a dialog closes. */
  onClose: () => void;
}

export interface SystemLinks {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  start: string;
  end: string;
  location: string;
  description: string;
}

export interface DeviceCalendar {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /**
   * Updates the event `eventId`, or creates one if that event does not exist.
   * Returns the event's id, or null when the phone has no writable calendar.
   */
  saveEvent(event: CalendarEvent, eventId?: string): Promise<string | null>;
  /** Does nothing when the event does not exist. */
  removeEvent(eventId: string): Promise<void>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface DeviceLocation {
  requestPermission(): Promise<boolean>;
  /** Never prompts. Returns null when location is denied, off or slow. */
  getPosition(): Promise<Coordinates | null>;
}

export interface StudioMapProps extends Coordinates {
  title: string;
  colorScheme: 'light' | 'dark';
}

export interface DeviceNotifications {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  showNotification(payload: PushPayload): Promise<void>;
  /** Replaces a scheduled notification with the same id. Returns false when the phone's clock is past `dueAt`. */
  scheduleNotification(payload: PushPayload, dueAt: string): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes every scheduled and every visible notification. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including one that came before the subscription. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

/** Everything that needs a native module. The entry point creates these and passes them to `App`. */
export interface DeviceAdapters {
  apiUrl: string;
  tokenStorage: TokenStorage;
  systemLinks: SystemLinks;
  calendar: DeviceCalendar;
  location: DeviceLocation;
  notifications: DeviceNotifications;
  camera: DeviceCamera;
  photoLibrary: PhotoLibrary;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when the phone cannot show a map. */
  StudioMap: ComponentType<StudioMapProps> | null;
}
