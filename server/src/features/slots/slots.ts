import {
  BOOKING_WINDOW_DAYS,
  type Slots,
  type SlotsQuery,
} from '@featherline/contract/slots';
import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import type { ServerContext } from '../../context';
import { loadBookingSubject } from '../appointments/bookingSubject';
import { getActiveService } from '../services/services';
import { getStudioSettings } from '../studio/settings';
import { computeAvailability } from './availability';
import { loadStaffSchedules } from './staffSchedules';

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
      startTimes: startTimes.map(start => new Date(start).toISOString()),
    })),
  };
}
