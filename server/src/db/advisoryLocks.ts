/** The keys of the PostgreSQL advisory locks. */
export const MIGRATION_LOCK_KEY = 1;
export const SCHEDULE_LOCK_KEY = 2;
