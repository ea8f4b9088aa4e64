import { defineQuery, type Transaction } from '../../db/connection';
import { createPlaceholders } from '../../db/expressions';
import {
  type QueuedMessage,
  queuedMessages,
} from '../../db/schema/notifications';
import { requestTask } from '../../jobs/requestTask';

export type NewMessage = Pick<
  QueuedMessage,
  'channel' | 'recipientId' | 'clientId' | 'title' | 'body' | 'target'
>;

const insertMessage = defineQuery(db =>
  db
    .insert(queuedMessages)
    .values(
      createPlaceholders(
        'channel',
        'recipientId',
        'clientId',
        'title',
        'body',
        'target',
        'createdAt',
        'nextAttemptAt',
      ),
    )
    .prepare('insert_queued_message'),
);

/** Queues messages in the caller's transaction, so they are sent exactly when its change commits. */
export async function enqueueMessages(
  transaction: Transaction,
  messages: NewMessage[],
  now: Date,
): Promise<void> {
  for (const message of messages) {
    await insertMessage(transaction).execute({
      ...message,
      createdAt: now,
      nextAttemptAt: now,
    });
  }
  await requestTask(transaction, 'deliver_messages');
}
