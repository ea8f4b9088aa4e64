import { PAGE_SIZE, type Page } from '@featherline/contract/common';

/** One row more than a page, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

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

/** Returns the row of a query that always yields exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new RangeError(`rows must have length 1, received ${rows.length}`);
  }
  return row;
}
