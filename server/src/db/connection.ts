import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 60_000;

/** Runs queries, either on the pool or inside a transaction. */
export type Executor = NodePgDatabase;
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Idle connections stay open, and so keep their prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // The default cost models a spinning disk, and makes joins scan whole tables.
    options: '-c random_page_cost=1.1',
  });

  // An 'error' event without a listener ends the process. The pool replaces a broken connection.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'Database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return drizzle({ client: pool, casing: 'snake_case' });
}

function memoizeByObject<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

/**
 * Builds a prepared query once per executor, because building and planning a
 * query take longer than running it. The name given to `prepare` must be unique.
 */
export function defineQuery<Query>(
  buildQuery: (db: Executor) => Query,
): (db: Executor) => Query {
  return memoizeByObject(buildQuery);
}

const getClientExecutor = memoizeByObject(
  (client: pg.PoolClient): Transaction =>
    drizzle({ client, casing: 'snake_case' }),
);

/**
 * Runs `operation` in a transaction. Unlike `db.transaction`, it passes the same
 * executor for each pooled connection, so `defineQuery` reuses its queries.
 */
export async function runTransaction<Result>(
  db: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const executor = getClientExecutor(client);
    return await executor.transaction(() => operation(executor));
  } finally {
    client.release();
  }
}
