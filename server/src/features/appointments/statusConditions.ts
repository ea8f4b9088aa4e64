import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { appointments } from '../../db/schema/appointments';

// The statuses are literals: a prepared statement cannot use a partial index through a parameter.

export const isHeld = sql`${appointments.status} = 'held'`;
export const isBooked = sql`${appointments.status} = 'booked'`;

/** Matches the exclusion constraint's expression and predicate, so that its index is used. */
export function blocksRange(
  from: Date | Placeholder,
  until: Date | Placeholder,
): SQL {
  return sql`(${appointments.status} in ('held', 'booked')
    and tstzrange(${appointments.startAt}, ${appointments.blockedUntil}) && tstzrange(${from}, ${until}))`;
}

/** A booked appointment is upcoming until it ends. */
export function isUpcoming(now: Date | Placeholder): SQL {
  return sql`(${isBooked} and ${appointments.endAt} > ${now})`;
}
