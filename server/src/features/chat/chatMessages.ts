import type { ChatMessage } from '@featherline/contract/chat';
import type { Page } from '@featherline/contract/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import {
  buildPage,
  followsCursor,
  getOnlyRow,
  PAGE_QUERY_LIMIT,
} from '../../db/rows';
import { chatMessages } from '../../db/schema/chat';
import type { AssistantReply } from '../assistant/assistant';

interface Exchange extends AssistantReply {
  userId: string;
  question: string;
  createdAt: Date;
}

function convertToMessage(row: typeof chatMessages.$inferSelect): ChatMessage {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

const selectMessagePage = defineQuery(db =>
  db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.userId, sql.placeholder('userId')),
        followsCursor(
          chatMessages,
          [chatMessages.sequenceNumber],
          'descending',
        ),
      ),
    )
    .orderBy(desc(chatMessages.sequenceNumber))
    .limit(PAGE_QUERY_LIMIT)
    .prepare('select_chat_messages'),
);

/** Lists a user's messages and the assistant's replies, newest first. */
export async function listChatMessages(
  db: Executor,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ChatMessage>> {
  const rows = await selectMessagePage(db).execute({ userId, cursor });
  return buildPage(rows.map(convertToMessage));
}

const insertMessages = defineQuery(db => {
  const sharedValues = {
    userId: sql.placeholder('userId'),
    createdAt: sql.placeholder('createdAt'),
  };
  return db
    .insert(chatMessages)
    .values([
      { ...sharedValues, role: 'user', text: sql.placeholder('question') },
      {
        ...sharedValues,
        role: 'assistant',
        text: sql.placeholder('text'),
        intent: sql.placeholder('intent'),
        chips: sql.placeholder('chips'),
        serviceIds: sql.placeholder('serviceIds'),
      },
    ])
    .returning()
    .prepare('insert_chat_messages');
});

/** Stores a question and its reply, and returns the reply. */
export async function insertExchange(
  db: Executor,
  exchange: Exchange,
): Promise<ChatMessage> {
  const rows = await insertMessages(db).execute({ ...exchange });
  return convertToMessage(
    getOnlyRow(rows.filter(row => row.role === 'assistant')),
  );
}
