import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Database error messages quote bound parameters, which hold users' data, so they are omitted. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stack = error.stack?.replace(error.message, '');
  if (error instanceof DrizzleQueryError) {
    return {
      type: 'DrizzleQueryError',
      query: error.query,
      stack,
      cause: serializeError(error.cause),
    };
  }
  if (error instanceof pg.DatabaseError) {
    return {
      type: 'DatabaseError',
      code: error.code,
      constraint: error.constraint,
    };
  }
  return { type: error.name, message: error.message, stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
