import { formatPhoneNumber } from '@featherline/contract/formatting/text';
import { addMilliseconds } from '@featherline/contract/time/durations';
import { and, desc, eq, lt, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  runTransaction,
} from '../../db/connection';
import { users } from '../../db/schema/accounts';
import {
  type QueuedMessage,
  queuedMessages,
} from '../../db/schema/notifications';
import { getStudioSettings } from '../studio/settings';
import { sendPushToUser } from './devices';

// Longer than a stalled SMTP attempt, so that no second worker takes a message in flight.
const MIN_RETRY_DELAY_MS = 45_000;
const RETRY_DELAY_PER_AGE = 0.1;

// A run ends before the next one starts, so a slow mail server cannot occupy every worker.
const MAX_RUN_DURATION_MS = 30_000;

interface Delivery {
  message: QueuedMessage;
  email: string | null;
}

const selectNextMessage = defineQuery(db => {
  const earlier = alias(queuedMessages, 'earlier');
  const earlierMessagesToRecipient = db
    .select({ id: earlier.id })
    .from(earlier)
    .where(
      and(
        eq(earlier.recipientId, queuedMessages.recipientId),
        eq(earlier.channel, queuedMessages.channel),
        lt(earlier.sequenceNumber, queuedMessages.sequenceNumber),
      ),
    );

  return db
    .select({ message: queuedMessages, email: users.email })
    .from(queuedMessages)
    .innerJoin(users, eq(users.id, queuedMessages.recipientId))
    .where(
      and(
        lte(queuedMessages.nextAttemptAt, sql.placeholder('now')),
        notExists(earlierMessagesToRecipient),
      ),
    )
    .orderBy(
      desc(eq(queuedMessages.channel, 'push')),
      queuedMessages.nextAttemptAt,
      queuedMessages.sequenceNumber,
    )
    .limit(1)
    .for('update', { of: queuedMessages, skipLocked: true })
    .prepare('select_next_message');
});

async function sendMessage(
  context: ServerContext,
  message: QueuedMessage,
  email: string | null,
): Promise<void> {
  const { id, title, body, target } = message;
  if (message.channel === 'push') {
    await sendPushToUser(context, message.recipientId, {
      id,
      title,
      body,
      target,
    });
  } else if (email) {
    const { name, address, phone } = await getStudioSettings(context.db);
    const signature = [name, address, formatPhoneNumber(phone)]
      .filter(Boolean)
      .join('\n');
    await context.emailSender.send({
      to: email,
      subject: `${title} – ${name}`,
      text: `${body}\n\n${signature}`,
    });
  }
}

/** Deletes the message once it is sent. After a failure it stays until its next attempt. */
async function attemptDelivery(
  context: ServerContext,
  db: Executor,
  { message, email }: Delivery,
): Promise<void> {
  try {
    await sendMessage(context, message, email);
  } catch (error) {
    context.logger.warn(
      { err: error, messageId: message.id, channel: message.channel },
      'Message delivery failed',
    );
    return;
  }
  await db.delete(queuedMessages).where(eq(queuedMessages.id, message.id));
}

/** Claims one message by scheduling its next attempt, and tries it. Returns false when none is ready. */
async function deliverNextMessage(context: ServerContext): Promise<boolean> {
  const now = context.clock.getTime();
  const delivery = await runTransaction(context.db, async transaction => {
    const [row] = await selectNextMessage(transaction).execute({ now });
    if (!row) {
      return undefined;
    }
    const { id, channel, createdAt } = row.message;
    const retryDelayMs = Math.max(
      MIN_RETRY_DELAY_MS,
      (now.getTime() - createdAt.getTime()) * RETRY_DELAY_PER_AGE,
    );
    await transaction
      .update(queuedMessages)
      .set({ nextAttemptAt: addMilliseconds(now, retryDelayMs) })
      .where(eq(queuedMessages.id, id));

    // A push is stored under the row lock, so a concurrent account deletion finds and erases it.
    if (channel === 'push') {
      await attemptDelivery(context, transaction, row);
    }
    return row;
  });

  // An e-mail is sent without the lock, so a stalled mail server blocks no other write.
  if (delivery?.message.channel === 'email') {
    await attemptDelivery(context, context.db, delivery);
  }
  return delivery !== undefined;
}

/** Delivers the queue, pushes first. Each recipient's messages stay in order. */
export async function deliverQueuedMessages(
  context: ServerContext,
): Promise<void> {
  const timeout = AbortSignal.timeout(MAX_RUN_DURATION_MS);
  let hasMore = true;
  while (hasMore && !timeout.aborted) {
    hasMore = await deliverNextMessage(context);
  }
}
