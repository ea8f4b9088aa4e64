import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { MIGRATION_LOCK_KEY } from './db/advisoryLocks';
import { type Database, runTransaction } from './db/connection';
import { StartupError } from './startup';

// The same relative path holds for src/migrate.ts and for the bundle dist/main.js.
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

async function assertDatabaseReachable(db: Database): Promise<void> {
  await db.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}`,
    );
  });
}

export async function migrateDatabase(db: Database): Promise<void> {
  await assertDatabaseReachable(db);
  await runTransaction(db, async transaction => {
    // Several server processes can start at once, and Drizzle's migrator takes no lock.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_KEY})`,
    );
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ pgPool: db.$client });
  });
}
