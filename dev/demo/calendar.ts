import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '@featherline/contract/time/durations';
import { addDays } from '@featherline/contract/time/localTime';
import type { Transaction } from '../../server/src/db/connection';
import { users } from '../../server/src/db/schema/accounts';
import {
  BUFFER_MS,
  getShiftIntervals,
} from '../../server/src/features/slots/availability';
import {
  type Interval,
  overlapsAny,
} from '../../server/src/features/slots/intervals';
import type { DemoAppointment } from './appointments';
import { SeededRandom } from './SeededRandom';
import { DEMO_TIME_ZONE, type SeededArtist } from './seedStudio';

const FIRST_NAMES =
  'Amara Beatriz Chloé Dana Elif Farah Grace Hana Isla Jade Keisha Leila Mei Nadia Olivia Priya Quinn Rosa Talia Uma Valerie Wren Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Adeyemi Bianchi Cohen Dubois Evans García Hoang Ivanova Kim Müller Novak O’Neill Patel Rahman Santos Tanaka Walker'.split(
    ' ',
  );
const CLIENT_COUNT = 90;
const PAST_DAY_COUNT = 21;
const FUTURE_DAY_COUNT = 35;
const GRID_MS = 15 * MINUTE_MS;

const NOTES = [
  'First time, a little nervous!',
  'Wedding on Saturday, so nothing too bold.',
  'Growing out the left tail.',
  'I wear contact lenses.',
];
const REVIEWS = [
  { stars: 5, comment: 'Exactly what I asked for, and so gentle.' },
  { stars: 5, comment: 'I nearly fell asleep. Best hour of my week.' },
  { stars: 5, comment: '' },
  { stars: 4, comment: 'Lovely result. We started about ten minutes late.' },
  { stars: 5, comment: 'She explained every step and it still looks perfect.' },
  { stars: 3, comment: 'A little darker than I had in mind.' },
];

export async function seedClients(
  transaction: Transaction,
  now: Date,
): Promise<string[]> {
  const createdAt = addMilliseconds(now, -120 * DAY_MS);
  const clients = Array.from({ length: CLIENT_COUNT }, (_, index) => {
    const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
    const lastName = LAST_NAMES[index % LAST_NAMES.length];
    const mailbox = `${firstName}.${lastName}`
      .normalize('NFD')
      .replace(/[^\w.]/g, '')
      .toLowerCase();
    return {
      firstName,
      lastName,
      email: `${mailbox}@example.com`,
      phone: `+13475550${100 + index}`,
      profileComplete: true,
      claimedAt: createdAt,
      createdAt,
    };
  });
  const rows = await transaction
    .insert(users)
    .values(clients)
    .returning({ id: users.id });
  return rows.map(row => row.id);
}

function getBusyInterval({
  start,
  service,
}: Pick<DemoAppointment, 'start' | 'service'>): Interval {
  return { start, end: start + service.durationMin * MINUTE_MS + BUFFER_MS };
}

/** Fills part of an artist's shifts around `existingAppointments`. Later days are emptier. */
export function planArtistCalendar(
  artist: SeededArtist,
  clientIds: string[],
  existingAppointments: DemoAppointment[],
  today: string,
): DemoAppointment[] {
  const random = new SeededRandom(artist.displayName);
  const reservedIntervals = existingAppointments
    .filter(({ staffId }) => staffId === artist.id)
    .map(getBusyInterval);
  const plannedAppointments: DemoAppointment[] = [];

  for (
    let dayOffset = -PAST_DAY_COUNT;
    dayOffset < FUTURE_DAY_COUNT;
    dayOffset += 1
  ) {
    const bookingProbability =
      0.6 * (1 - Math.max(0, dayOffset) / FUTURE_DAY_COUNT);

    for (const shift of getShiftIntervals(
      artist,
      addDays(today, dayOffset),
      DEMO_TIME_ZONE,
    )) {
      let start = shift.start;
      while (start < shift.end) {
        const service = random.drawItem(artist.services);
        const { end } = getBusyInterval({ start, service });
        if (
          end <= shift.end &&
          !overlapsAny(reservedIntervals, start, end) &&
          random.drawFraction() < bookingProbability
        ) {
          plannedAppointments.push({
            ownerId: random.drawItem(clientIds),
            staffId: artist.id,
            service,
            start,
            notes:
              random.drawFraction() < 0.2 ? random.drawItem(NOTES) : undefined,
            isNoShow: random.drawFraction() < 0.04,
            review:
              random.drawFraction() < 0.2
                ? random.drawItem(REVIEWS)
                : undefined,
          });
        }
        start = Math.ceil(end / GRID_MS) * GRID_MS;
      }
    }
  }
  return plannedAppointments;
}
