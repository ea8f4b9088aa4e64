import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export function convertToEpochMs(timestamp: PgColumn): SQL<number> {
  return sql`date_part('epoch', ${timestamp}) * 1000`;
}

/** Builds the values of a prepared insert or update, with one placeholder per column of the same name. */
export function createPlaceholders<Name extends string>(
  ...columnNames: Name[]
): Record<Name, SQL> {
  return Object.fromEntries(
    columnNames.map(name => [name, sql`${sql.placeholder(name)}`]),
  ) as Record<Name, SQL>;
}

/** Matches the rows whose `column` equals the placeholder, or every row when the placeholder is null. */
export function matchesOptional(
  column: PgColumn,
  placeholderName: string,
): SQL {
  return sql`${column} = coalesce(${sql.placeholder(placeholderName)}, ${column})`;
}
