import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export function convertToEpochMs(timestamp: PgColumn): SQL<number> {
  return sql`date_part('epoch', ${timestamp}) * 1000`;
}
