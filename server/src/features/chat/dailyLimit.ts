import { MAX_CHAT_MESSAGES_PER_DAY } from '@featherline/contract/chat';
import { getInstant, getLocalDate } from '@featherline/contract/time/localTime';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import { defineQuery, type Transaction } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { chatMessages } from '../../db/schema/chat';
import { ApiError } from '../../http/ApiError';
import { lockAccount } from '../account/lockAccount';

const countSentMessages = defineQuery(db =>
  db
    .select({ messageCount: count() })
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.userId, sql.placeholder('userId')),
        eq(chatMessages.role, 'user'),
        gte(chatMessages.createdAt, sql.placeholder('since')),
      ),
    )
    .prepare('count_sent_chat_messages'),
);

/** Responds with 429 at the limit. It locks the user until `transaction` ends, so concurrent messages are counted in turn. */
export async function assertBelowDailyLimit(
  transaction: Transaction,
  userId: string,
  now: Date,
  timeZone: string,
): Promise<void> {
  await lockAccount(transaction, userId);

  const today = getLocalDate(now, timeZone);
  const { messageCount } = getOnlyRow(
    await countSentMessages(transaction).execute({
      userId,
      since: new Date(getInstant(today, '00:00', timeZone)),
    }),
  );
  if (messageCount >= MAX_CHAT_MESSAGES_PER_DAY) {
    throw new ApiError(
      'chat_limit_reached',
      `You’ve reached today’s limit of ${MAX_CHAT_MESSAGES_PER_DAY} messages. Chat reopens at midnight, studio time.`,
    );
  }
}
