import moment from 'moment-timezone';

export class FakeClock {
  constructor(time) {
    this.setTime(time);
  }

  getTime() {
    return this.time;
  }

  setTime(time) {
    this.time = new Date(time);
  }

  /** `duration` is a moment duration such as `{ minutes: 5 }`. */
  advanceTime(duration) {
    this.setTime(moment.utc(this.time).add(duration).valueOf());
  }
}
