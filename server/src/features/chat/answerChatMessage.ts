import type { ChatMessage } from '@featherline/contract/chat';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/connection';
import { buildAssistantContext } from './assistantContext';
import { insertExchange } from './chatMessages';
import { assertBelowDailyLimit } from './dailyLimit';

/** A question is stored only with its reply, so one that fails does not count towards the limit. */
export async function answerChatMessage(
  context: ServerContext,
  userId: string,
  question: string,
): Promise<ChatMessage> {
  const { db, clock, assistant } = context;
  const assistantContext = await buildAssistantContext(context, userId);
  const { timeZone } = assistantContext.studio;
  const reply = await assistant.answerQuestion(question, assistantContext);

  return runTransaction(db, async transaction => {
    const createdAt = clock.getTime();
    await assertBelowDailyLimit(transaction, userId, createdAt, timeZone);
    return insertExchange(transaction, {
      ...reply,
      userId,
      question,
      createdAt,
    });
  });
}
