import { type Page, PAGE_SIZE } from '@featherline/contract/common';
import { type Placeholder, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/**
 * One row more than a page, which shows whether another page follows. It is a SQL
 * literal because PostgreSQL plans a query with a bound limit again on every run.
 * Drizzle's `limit` accepts SQL, but its type omits that.
 */
export const PAGE_QUERY_LIMIT = sql.raw(
  String(PAGE_SIZE + 1),
) as unknown as Placeholder;

/** Builds a page from a query limited to `PAGE_QUERY_LIMIT`. The cursor is the id of the last item. */
export function buildPage<Item extends { id: string }>(
  rows: Item[],
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > PAGE_SIZE ? lastItem.id : null,
  };
}

/** Matches the rows that sort after the row whose id is the placeholder `cursor`, or all rows without a cursor. */
export function followsCursor(
  table: PgTable,
  sortColumns: (PgColumn | SQL)[],
  order: 'ascending' | 'descending',
): SQL {
  const cursor = sql.placeholder('cursor');
  const sortKey = sql.join(sortColumns, sql`, `);
  const operator = order === 'ascending' ? sql`>` : sql`<`;
  return sql`(${cursor}::uuid is null or (${sortKey}) ${operator} (select ${sortKey} from ${table} where id = ${cursor}))`;
}

/** Returns the row of a query that always yields exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new RangeError(`rows must have length 1, received ${rows.length}`);
  }
  return row;
}
