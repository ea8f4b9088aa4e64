import { BIRTHDAY_POINTS } from '@featherline/contract/rewards';
import { addDays } from '@featherline/contract/time/localTime';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { pointsEntries } from '../../db/schema/rewards';
import { getStudioToday } from '../studio/settings';

/** Returns the birthdays, as `MM-DD`, that fall on `date`. 29 February counts as the 28th in other years. */
function listCelebratedBirthdays(date: string): string[] {
  const monthAndDay = date.slice(5);
  return addDays(date, 1).endsWith('-03-01')
    ? [monthAndDay, '02-29']
    : [monthAndDay];
}

/** Awards today's birthday points. A unique index limits them to once per calendar year. */
export async function awardBirthdayPoints({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.getTime();
  const today = await getStudioToday(db, now);
  const birthdayYear = Number(today.slice(0, 4));

  const recipients = await db
    .select({ userId: users.id })
    .from(users)
    .leftJoin(
      pointsEntries,
      and(
        eq(pointsEntries.userId, users.id),
        eq(pointsEntries.birthdayYear, birthdayYear),
      ),
    )
    .where(
      and(
        inArray(
          sql`to_char(${users.birthday}, 'MM-DD')`,
          listCelebratedBirthdays(today),
        ),
        isNull(pointsEntries.id),
      ),
    );

  for (const { userId } of recipients) {
    await db
      .insert(pointsEntries)
      .values({
        userId,
        delta: BIRTHDAY_POINTS,
        reason: 'birthday',
        birthdayYear,
        createdAt: now,
      })
      .onConflictDoNothing();
  }
}
