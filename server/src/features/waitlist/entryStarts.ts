import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import { getInstant } from '@featherline/contract/time/localTime';
import type { Executor } from '../../db/connection';
import type { WaitlistEntryRow } from '../../db/schema/waitlist';
import { loadBookingSubject } from '../appointments/bookingSubject';
import { getActiveService } from '../services/services';
import { BUFFER_MS, listDayStarts } from '../slots/availability';
import { loadStaffSchedules } from '../slots/staffSchedules';
import { getStudioSettings } from '../studio/settings';

type WaitlistCriteria = Pick<
  WaitlistEntryRow,
  'ownerId' | 'personId' | 'serviceId' | 'staffId' | 'date'
>;

interface EntryStarts {
  /** The starts that the client can book now. */
  bookableStarts: number[];
  /** `bookableStarts`, plus those that only a hold blocks. */
  unbookedStarts: number[];
}

export async function loadEntryStarts(
  db: Executor,
  criteria: WaitlistCriteria,
  now: Date,
): Promise<EntryStarts> {
  const { ownerId, serviceId, date } = criteria;
  const { timeZone } = await getStudioSettings(db);
  const { durationMin } = await getActiveService(db, serviceId);
  const { personIntervals } = await loadBookingSubject(db, criteria, now);
  const from = new Date(getInstant(date, '00:00', timeZone));
  const until = new Date(getInstant(date, '24:00', timeZone) + BUFFER_MS);

  async function listStarts(holdsActiveAt: Date): Promise<number[]> {
    const staffSchedules = await loadStaffSchedules(db, {
      ownerId,
      serviceId,
      staffId: criteria.staffId ?? undefined,
      from,
      until,
      holdsActiveAt,
    });
    return listDayStarts(
      {
        timeZone,
        now: now.getTime(),
        durationMin,
        staffSchedules,
        personIntervals,
      },
      date,
    );
  }

  const afterCurrentHolds = addMilliseconds(now, DAY_MS);
  return {
    bookableStarts: await listStarts(now),
    unbookedStarts: await listStarts(afterCurrentHolds),
  };
}
