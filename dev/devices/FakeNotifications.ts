import type {
  NotificationTarget,
  PushPayload,
  Reminder,
} from '@featherline/contract/notifications';
import { getServerTime } from '../../app/src/data/serverClock';
import type { DeviceNotifications } from '../../app/src/domain/deviceAdapters';
import { FakePermission } from './FakePermission';

export class FakeNotifications
  extends FakePermission
  implements DeviceNotifications
{
  readonly triggers = new Map<string, Reminder>();
  private shownNotifications: PushPayload[] = [];
  private tapListener?: (target: NotificationTarget) => void;
  private pendingTarget?: NotificationTarget;

  /** Triggers fire by the server's clock, which development and tests can move. */
  private fireDueTriggers(): void {
    for (const trigger of this.triggers.values()) {
      if (Date.parse(trigger.dueAt) <= getServerTime()) {
        this.triggers.delete(trigger.id);
        this.shownNotifications.push(trigger);
      }
    }
  }

  listShown(): PushPayload[] {
    this.fireDueTriggers();
    return this.shownNotifications;
  }

  tapNotification(target: NotificationTarget): void {
    this.pendingTarget = this.tapListener ? undefined : target;
    this.tapListener?.(target);
  }

  async showNotification(payload: PushPayload): Promise<void> {
    this.shownNotifications.push(payload);
  }

  async scheduleNotification(
    payload: PushPayload,
    dueAt: string,
  ): Promise<boolean> {
    this.triggers.set(payload.id, { ...payload, dueAt });
    return true;
  }

  async listScheduledIds(): Promise<string[]> {
    this.fireDueTriggers();
    return [...this.triggers.keys()];
  }

  async cancelScheduled(id: string): Promise<void> {
    this.triggers.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.triggers.clear();
    this.shownNotifications = [];
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.tapListener = listener;
    if (this.pendingTarget) {
      this.tapNotification(this.pendingTarget);
    }
    return () => {
      this.tapListener = undefined;
    };
  }
}
