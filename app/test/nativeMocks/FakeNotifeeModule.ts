import type {
  AndroidChannel,
  Notification,
  TimestampTriggerAlarmManager,
} from '@notifee/react-native';
import {
  AlarmType,
  AuthorizationStatus,
} from '@notifee/react-native/jest-mock';
import type { PhonePlatform } from './platform';

interface NativeTrigger {
  timestamp: number;
  alarmManager?: TimestampTriggerAlarmManager;
}

const EXACT_ALARM_TYPES = [
  AlarmType.SET_EXACT,
  AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  AlarmType.SET_ALARM_CLOCK,
];

/** Replaces Notifee's native module, so that the library's own argument validation still runs. */
export class FakeNotifeeModule {
  authorizationStatus: number;
  promptResult: number = AuthorizationStatus.AUTHORIZED;
  areChannelsBlocked = false;
  initialNotification: Notification | null = null;
  readonly displayed = new Map<Notification['id'], Notification>();
  private readonly triggers = new Map<
    Notification['id'],
    { notification: Notification; timestamp: number }
  >();
  private readonly channelIds = new Set<string | undefined>();
  // NativeEventEmitter requires these two methods.
  readonly addListener = jest.fn();
  readonly removeListeners = jest.fn();

  constructor(readonly platform: PhonePlatform) {
    this.authorizationStatus =
      platform === 'ios'
        ? AuthorizationStatus.NOT_DETERMINED
        : AuthorizationStatus.DENIED;
  }

  async getNotificationSettings() {
    return { authorizationStatus: this.authorizationStatus };
  }

  async requestPermission() {
    this.authorizationStatus = this.promptResult;
    return this.getNotificationSettings();
  }

  async createChannel({ id }: AndroidChannel) {
    this.channelIds.add(id);
  }

  async isChannelBlocked(id: string) {
    return this.areChannelsBlocked && this.channelIds.has(id);
  }

  async displayNotification(notification: Notification) {
    if (
      this.platform === 'ios' ||
      this.channelIds.has(notification.android?.channelId)
    ) {
      this.displayed.set(notification.id, notification);
    }
  }

  async createTriggerNotification(
    notification: Notification,
    { timestamp, alarmManager }: NativeTrigger,
  ) {
    // Android 14 drops an exact alarm and reports no error.
    if (
      this.platform === 'ios' ||
      !EXACT_ALARM_TYPES.includes(alarmManager?.type)
    ) {
      this.triggers.set(notification.id, { notification, timestamp });
    }
  }

  async getTriggerNotificationIds() {
    return [...this.triggers.keys()];
  }

  async cancelTriggerNotification(id: string) {
    this.triggers.delete(id);
  }

  /** The library cancels a single trigger through this method on Android. */
  async cancelAllNotificationsWithIds(ids: string[]) {
    ids.forEach(id => this.triggers.delete(id));
  }

  async cancelAllNotifications() {
    this.triggers.clear();
    this.displayed.clear();
  }

  async getInitialNotification() {
    return (
      this.initialNotification && { notification: this.initialNotification }
    );
  }

  async fireDueTriggers(now: string) {
    for (const { notification, timestamp } of this.triggers.values()) {
      if (timestamp <= Date.parse(now)) {
        this.triggers.delete(notification.id);
        await this.displayNotification(notification);
      }
    }
  }
}
