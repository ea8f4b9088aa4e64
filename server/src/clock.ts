/** The source of every business time, in SQL too. */
export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };
