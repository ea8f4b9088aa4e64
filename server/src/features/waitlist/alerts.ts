import { describeService } from '@featherline/contract/formatting/appointments';
import { formatDateTimeWithZone } from '@featherline/contract/formatting/studioTime';
import { and, eq, not } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { services } from '../../db/schema/studio';
import { waitlistEntries } from '../../db/schema/waitlist';
import { enqueueMessages } from '../notifications/messageQueue';
import { hasBlockingReaction } from '../patchTests/patchTestConditions';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getStudioSettings } from '../studio/settings';
import { loadEntryStarts } from './entryStarts';
import { getWaitlistEntry } from './waitlistQueries';

async function enqueueAlert(
  transaction: Transaction,
  entryId: string,
  start: number,
  now: Date,
): Promise<void> {
  const entry = await getWaitlistEntry(transaction, entryId);
  const { timeZone } = await getStudioSettings(transaction);
  const { ownerId, serviceId, personId, staffId, staffName, date } = entry;
  const message = {
    recipientId: ownerId,
    clientId: ownerId,
    title: 'A time has opened up',
    body: `${describeService(entry)}${staffName ? ` with ${staffName}` : ''}, ${formatDateTimeWithZone(start, timeZone)}. The first to book it in the app gets it.`,
    target: {
      type: 'slots',
      serviceId,
      personId,
      staffId: staffId ?? undefined,
      date,
    } as const,
  };
  await enqueueMessages(
    transaction,
    [
      { ...message, channel: 'push' },
      { ...message, channel: 'email' },
    ],
    now,
  );
}

function checkEntry(context: ServerContext, entryId: string): Promise<void> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const isThisEntry = eq(waitlistEntries.id, entryId);
    const [entry] = await transaction
      .select()
      .from(waitlistEntries)
      .where(isThisEntry)
      .for('update');
    if (!entry) {
      return;
    }
    const { bookableStarts, unbookedStarts } = await loadEntryStarts(
      transaction,
      entry,
      now,
    );
    const newStart = bookableStarts.find(
      start => !entry.knownStarts.includes(start),
    );
    if (newStart) {
      await enqueueAlert(transaction, entryId, newStart, now);
    }

    // A held start stays known, so an abandoned hold alerts nobody. A booked start is
    // forgotten, so its cancellation is a new opening.
    const knownStarts = newStart
      ? unbookedStarts
      : entry.knownStarts.filter(start => unbookedStarts.includes(start));
    await transaction
      .update(waitlistEntries)
      .set({ knownStarts })
      .where(isThisEntry);
  });
}

/** Alerts each waitlist entry that has a bookable start which its client does not know of. */
export async function alertWaitlist(context: ServerContext): Promise<void> {
  const entries = await context.db
    .select({ id: waitlistEntries.id })
    .from(waitlistEntries)
    .innerJoin(
      services,
      and(eq(services.id, waitlistEntries.serviceId), services.active),
    )
    .where(not(hasBlockingReaction(waitlistEntries.personId)))
    .orderBy(waitlistEntries.sequenceNumber);

  for (const { id } of entries) {
    await checkEntry(context, id);
  }
}
