import type { Clock } from '../../server/src/clock';

/** A running clock whose time can be set. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }
}
