import {
  BOOKING_WINDOW_DAYS,
  type Slots,
  type SlotsQuery,
} from '@featherline/contract/slots';
import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import { formatUtcDate } from '@featherline/contract/time/localTime';
import type { ServerContext } from '../../context';
import { loadBookingSubject } from '../appointments/bookingSubject';
import { getActiveService } from '../services/services';
import { getStudioSettings } from '../studio/settings';
import { computeAvailability, GRID_MS } from './availability';
import { loadStaffSchedules } from './staffSchedules';

/** The time part of each grid position in a UTC day, such as `T14:15:00.000Z`. */
const GRID_TIMES = Array.from({ length: DAY_MS / GRID_MS }, (_, index) =>
  new Date(index * GRID_MS).toISOString().slice('YYYY-MM-DD'.length),
);

/** Equals `toISOString` on each start, which for 60 days of slots would take longer than finding them. */
function formatStarts(starts: number[]): string[] {
  return starts.map(
    start => formatUtcDate(start) + GRID_TIMES[(start % DAY_MS) / GRID_MS],
  );
}

export async function listSlots(
  { db, clock }: ServerContext,
  ownerId: string,
  query: SlotsQuery,
): Promise<Slots> {
  const now = clock.getTime();
  // The extra day covers a daylight-saving change and the last slot's buffer.
  const until = addMilliseconds(now, (BOOKING_WINDOW_DAYS + 1) * DAY_MS);
  const [staffSchedules, { timeZone }, { durationMin }, { personIntervals }] =
    await Promise.all([
      loadStaffSchedules(db, {
        ...query,
        ownerId,
        from: now,
        until,
        holdsActiveAt: now,
      }),
      getStudioSettings(db),
      getActiveService(db, query.serviceId),
      loadBookingSubject(db, { ...query, ownerId }, now),
    ]);

  const days = computeAvailability({
    timeZone,
    now: now.getTime(),
    durationMin,
    staffSchedules,
    personIntervals,
  });
  return {
    timeZone,
    days: days.map(({ date, startTimes }) => ({
      date,
      startTimes: formatStarts(startTimes),
    })),
  };
}
