import type { Client, ClientsQuery } from '@featherline/contract/clients';
import { type Page, PAGE_SIZE } from '@featherline/contract/common';
import { and, not, sql, type SQL } from 'drizzle-orm';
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

function escapeLikePattern(term: string): SQL {
  return sql`regexp_replace(fold_text(${term}), '[\\\\%_]', '\\\\\\&', 'g')`;
}

export const clientColumns = {
  id: users.id,
  firstName: users.firstName,
  lastName: users.lastName,
  email: users.email,
  phone: users.phone,
  claimed: sql<boolean>`${users.claimedAt} is not null`,
};

// With the "C" collation, the sort index also serves a prefix search.
const sortKey = sql`(${users.searchText} collate "C")`;

/** Lists the clients who match every term, by name. Names that start with the first term come first. */
export async function searchClients(
  db: Executor,
  { search, cursor }: ClientsQuery,
): Promise<Page<Client>> {
  const terms = splitSearchTerms(search);
  const containsTerms = terms.map(
    term =>
      sql`${users.searchText} like '%' || ${escapeLikePattern(term)} || '%'`,
  );
  const startsWithTerm = sql`(${sortKey} like ${escapeLikePattern(terms[0] ?? '')} || '%')`;

  function selectClients(...conditions: SQL[]): Promise<Client[]> {
    return db
      .select(clientColumns)
      .from(users)
      .where(
        and(
          ...conditions,
          ...containsTerms,
          followsCursor(
            users,
            [not(startsWithTerm), sortKey, users.id],
            'ascending',
          ),
        ),
      )
      .orderBy(sortKey, users.id)
      .limit(PAGE_QUERY_LIMIT)
      .execute({ cursor });
  }

  // The second condition lets the index scan start at the cursor.
  const prefixMatches = await selectClients(
    startsWithTerm,
    followsCursor(users, [sortKey, users.id], 'ascending'),
  );
  const otherMatches =
    prefixMatches.length <= PAGE_SIZE
      ? await selectClients(not(startsWithTerm))
      : [];
  return buildPage([...prefixMatches, ...otherMatches]);
}
