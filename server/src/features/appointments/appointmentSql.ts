import { type Placeholder, sql, type SQL } from 'drizzle-orm';
import { convertToEpochMs } from '../../db/expressions';
import { appointments } from '../../db/schema/appointments';

// The statuses are literals: a prepared statement cannot use a partial index through a parameter.

export const isHeld = sql`${appointments.status} = 'held'`;
export const isBooked = sql`${appointments.status} = 'booked'`;

/** No appointment lasts a day, so this bound changes no result. It keeps an index scan out of the history. */
function startsAfterPreviousDay(instant: Date | Placeholder): SQL {
  return sql`${appointments.startAt} > ${instant}::timestamptz - interval '1 day'`;
}

/**
 * Matches the appointments whose time or buffer overlaps a range. Unlike the
 * exclusion constraint, it includes completed ones.
 */
export function occupiesRange(
  from: Date | Placeholder,
  until: Date | Placeholder,
): SQL {
  return sql`(${appointments.status} in ('held', 'booked', 'completed')
    and ${startsAfterPreviousDay(from)}
    and ${appointments.startAt} < ${until}
    and ${appointments.blockedUntil} > ${from})`;
}

/** A booked appointment is upcoming until it ends. */
export function isUpcoming(now: Date | Placeholder): SQL {
  return sql`(${isBooked} and ${startsAfterPreviousDay(now)} and ${appointments.endAt} > ${now})`;
}

/** Selects an appointment's time, without its buffer, as an `Interval`. */
export const appointmentInterval = {
  start: convertToEpochMs(appointments.startAt),
  end: convertToEpochMs(appointments.endAt),
};
