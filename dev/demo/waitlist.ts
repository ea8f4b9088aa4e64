import { addDays, getLocalDate } from '@featherline/contract/time/localTime';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../server/src/db/connection';
import { getOnlyRow } from '../../server/src/db/rows';
import { users } from '../../server/src/db/schema/accounts';
import { services } from '../../server/src/db/schema/studio';
import { waitlistEntries } from '../../server/src/db/schema/waitlist';
import { loadEntryStarts } from '../../server/src/features/waitlist/entryStarts';
import { DEMO_TIME_ZONE } from './seedStudio';
import { testLogins } from './testLogins';

/** Puts the client test login on tomorrow's waitlist. */
export async function seedWaitlist(
  transaction: Transaction,
  now: Date,
): Promise<void> {
  const { id: ownerId } = getOnlyRow(
    await transaction
      .select()
      .from(users)
      .where(eq(users.email, testLogins.client.email)),
  );
  const { id: serviceId } = getOnlyRow(
    await transaction
      .select()
      .from(services)
      .where(eq(services.name, 'Lash Lift')),
  );
  const entry = {
    ownerId,
    serviceId,
    staffId: null,
    date: addDays(getLocalDate(now, DEMO_TIME_ZONE), 1),
  };

  const { unbookedStarts } = await loadEntryStarts(
    transaction,
    { ...entry, personId: ownerId },
    now,
  );
  await transaction
    .insert(waitlistEntries)
    .values({ ...entry, knownStarts: unbookedStarts });
}
