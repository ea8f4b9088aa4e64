import { addMilliseconds, HOUR_MS } from '@featherline/contract/time/durations';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../../server/src/db/connection';
import { faqEntries } from '../../server/src/db/schema/chat';
import { migrateDatabase } from '../../server/src/migrate';
import { StartupError } from '../../server/src/startup';
import { insertDemoAppointments } from './appointments';
import { planArtistCalendar, seedClients } from './calendar';
import { demoFaqEntries } from './faqEntries';
import { seedPatchTests } from './patchTests';
import { seedRegularClient } from './regularClient';
import { DEMO_TIME_ZONE, seedStudio } from './seedStudio';
import { seedWaitlist } from './waitlist';

/** This table exists only in a database that `seedDemo` filled. */
const MARKER_TABLE = 'demo_seed_marker';

// The latest appointments stay booked, so that staff have some to complete.
const UNSETTLED_PERIOD_MS = 3 * HOUR_MS;

async function hasTable(db: Database, tableName: string): Promise<boolean> {
  const { rowCount } = await db.execute(
    sql`select where to_regclass(${tableName}) is not null`,
  );
  return rowCount === 1;
}

async function hasStudio(db: Database): Promise<boolean> {
  return (
    (await hasTable(db, 'studios')) &&
    (await db.execute(sql`select from studios`)).rowCount === 1
  );
}

/** Migrates the database and seeds the demo studio once. A database with any other studio is left untouched. */
export async function seedDemo(db: Database, now: Date): Promise<void> {
  const isSeeded = await hasTable(db, MARKER_TABLE);
  if (!isSeeded && (await hasStudio(db))) {
    throw new StartupError(
      'The database in DATABASE_URL holds a studio that is not the demo studio; give the development server another database',
    );
  }
  await migrateDatabase(db);
  if (isSeeded) {
    return;
  }

  await runTransaction(db, async transaction => {
    await transaction.execute(
      sql`create table ${sql.identifier(MARKER_TABLE)} ()`,
    );
    const artists = await seedStudio(transaction, now);
    await transaction.insert(faqEntries).values(demoFaqEntries);
    const clientIds = await seedClients(transaction, now);
    const regularAppointments = await seedRegularClient(
      transaction,
      artists,
      now,
    );

    const today = getLocalDate(now, DEMO_TIME_ZONE);
    const otherAppointments = artists.flatMap((artist, artistIndex) => {
      // Each client sees one artist, so nobody has two appointments at once.
      const artistClientIds = clientIds.filter(
        (_, index) => index % artists.length === artistIndex,
      );
      return planArtistCalendar(
        artist,
        artistClientIds,
        regularAppointments,
        today,
      );
    });
    await insertDemoAppointments(
      transaction,
      [...regularAppointments, ...otherAppointments],
      addMilliseconds(now, -UNSETTLED_PERIOD_MS),
    );
    await seedPatchTests(transaction, otherAppointments, now);
    await seedWaitlist(transaction, now);
  });
}
