import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
} from '@featherline/contract/time/durations';
import { addDays, getLocalDate } from '@featherline/contract/time/localTime';
import type { Transaction } from '../../server/src/db/connection';
import { getOnlyRow } from '../../server/src/db/rows';
import { familyMembers, users } from '../../server/src/db/schema/accounts';
import { staffNotes } from '../../server/src/db/schema/personRecords';
import { getShiftIntervals } from '../../server/src/features/slots/availability';
import type { DemoAppointment } from './appointments';
import { DEMO_TIME_ZONE, type SeededArtist } from './seedStudio';
import { testLogins } from './testLogins';

/** Inserts the client test login with her daughter, and returns their appointments. */
export async function seedRegularClient(
  transaction: Transaction,
  artists: SeededArtist[],
  now: Date,
): Promise<DemoAppointment[]> {
  const today = getLocalDate(now, DEMO_TIME_ZONE);
  const createdAt = addMilliseconds(now, -200 * DAY_MS);
  const client = getOnlyRow(
    await transaction
      .insert(users)
      .values({
        firstName: 'Ana',
        lastName: 'Silva',
        email: testLogins.client.email,
        phone: '+12125550147',
        birthday: '1988-06-14',
        remindersOn: true,
        profileComplete: true,
        claimedAt: createdAt,
        createdAt,
      })
      .returning(),
  );
  const daughter = getOnlyRow(
    await transaction
      .insert(familyMembers)
      .values({
        ownerId: client.id,
        firstName: 'Lia',
        lastName: 'Silva',
        relation: 'child',
        birthday: '2009-09-02',
      })
      .returning(),
  );
  await transaction.insert(staffNotes).values({
    ownerId: client.id,
    text: 'Tint: 2 parts light brown, 1 part graphite. Lash map: C curl, 9–12 mm, cat eye.',
  });

  /** Plans an appointment one hour into the artist's first shift on or after `dayOffset`. */
  function planAppointment(
    artistName: string,
    serviceName: string,
    dayOffset: number,
  ): DemoAppointment {
    const artist = getOnlyRow(
      artists.filter(({ displayName }) => displayName === artistName),
    );
    const service = getOnlyRow(
      artist.services.filter(({ name }) => name === serviceName),
    );
    const [shift] = getShiftIntervals(
      artist,
      addDays(today, dayOffset),
      DEMO_TIME_ZONE,
    );
    return shift
      ? {
          ownerId: client.id,
          staffId: artist.id,
          service,
          start: shift.start + HOUR_MS,
        }
      : planAppointment(artistName, serviceName, dayOffset + 1);
  }

  return [
    {
      ...planAppointment('Maya', 'Signature Brow Shape', -150),
      review: { stars: 5, comment: 'Maya found a shape I didn’t know I had.' },
    },
    planAppointment('Maya', 'Brow Lamination', -110),
    {
      ...planAppointment('Sofia', 'Hybrid Full Set', -66),
      review: { stars: 5, comment: 'So light that I forget they’re on.' },
    },
    planAppointment('Maya', 'Henna Brows', -55),
    planAppointment('Sofia', 'Lash Fill', -43),
    planAppointment('Sofia', 'Lash Fill', -17),
    planAppointment('Maya', 'Signature Brow Shape', -24),
    {
      ...planAppointment('Maya', 'Brow Lamination', 3),
      notes: 'A little softer than last time, please.',
    },
    { ...planAppointment('Noor', 'Brow Tint', 9), familyMemberId: daughter.id },
  ];
}
