import type { Transaction } from '../../db/connection';
import {
  type QueuedMessage,
  queuedMessages,
} from '../../db/schema/notifications';
import { requestTask } from '../../jobs/requestTask';

export type NewMessage = Pick<
  QueuedMessage,
  'channel' | 'recipientId' | 'clientId' | 'title' | 'body' | 'target'
>;

/** Queues messages in the caller's transaction, so they are sent exactly when its change commits. */
export async function enqueueMessages(
  transaction: Transaction,
  messages: NewMessage[],
  now: Date,
): Promise<void> {
  if (messages.length > 0) {
    await transaction
      .insert(queuedMessages)
      .values(
        messages.map(message => ({
          ...message,
          createdAt: now,
          nextAttemptAt: now,
        })),
      );
    await requestTask(transaction, 'deliver_messages');
  }
}
