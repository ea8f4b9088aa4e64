import type { Client, ClientsQuery } from '@featherline/contract/clients';
import type { Page } from '@featherline/contract/common';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { buildPage, followsCursor, PAGE_QUERY_LIMIT } from '../../db/rows';
import { users } from '../../db/schema/accounts';

const PHONE_QUERY = /^[\d\s()+./\p{Dash}]+$/u;

/** A phone number is one term of digits, without its trunk prefix. Anything else is split into words. */
function splitSearchTerms(search: string): string[] {
  const digits = search.replace(/\D/g, '').replace(/^0+/, '');
  return digits && PHONE_QUERY.test(search)
    ? [digits]
    : search.split(/[\s,]+/).filter(Boolean);
}

function matchesTerm(term: string): SQL {
  return sql`${users.searchText} like '%' || regexp_replace(fold_text(${term}), '[\\\\%_]', '\\\\\\&', 'g') || '%'`;
}

export const clientColumns = {
  id: users.id,
  firstName: users.firstName,
  lastName: users.lastName,
  email: users.email,
  phone: users.phone,
  claimed: sql<boolean>`${users.claimedAt} is not null`,
};

/** Lists the clients who match every term, by name. */
export async function searchClients(
  db: Executor,
  { search, cursor }: ClientsQuery,
): Promise<Page<Client>> {
  const rows = await db
    .select(clientColumns)
    .from(users)
    .where(
      and(
        ...splitSearchTerms(search).map(matchesTerm),
        followsCursor(users, [users.searchText, users.id], 'ascending'),
      ),
    )
    .orderBy(users.searchText, users.id)
    .limit(PAGE_QUERY_LIMIT)
    .execute({ cursor });
  return buildPage(rows);
}
