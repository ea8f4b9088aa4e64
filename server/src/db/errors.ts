import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';

export function hasSqlState(error: unknown, sqlState: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === sqlState
  );
}
