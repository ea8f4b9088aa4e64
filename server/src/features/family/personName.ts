import { sql } from 'drizzle-orm';
import { familyMembers, users } from '../../db/schema/accounts';

export const userName = sql<string>`trim(${users.firstName} || ' ' || ${users.lastName})`;

/** The name of the family member if one is joined, and otherwise of the user. */
export const personName = sql<string>`coalesce(${familyMembers.firstName} || ' ' || ${familyMembers.lastName}, ${userName})`;
