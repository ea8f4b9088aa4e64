import type { Page } from '@featherline/contract/common';
import type {
  FaqEntry,
  FaqEntryDetails,
  UpdateFaqEntryRequest,
} from '@featherline/contract/faq';
import { desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Executor } from '../../db/connection';
import {
  buildPage,
  followsCursor,
  getOnlyRow,
  PAGE_QUERY_LIMIT,
} from '../../db/rows';
import { faqEntries } from '../../db/schema/chat';
import { requireRecord } from '../../http/ApiError';

const selectFaqEntryPage = defineQuery(db =>
  db
    .select()
    .from(faqEntries)
    .where(followsCursor(faqEntries, [faqEntries.sequenceNumber], 'descending'))
    .orderBy(desc(faqEntries.sequenceNumber))
    .limit(PAGE_QUERY_LIMIT)
    .prepare('select_faq_entries'),
);

/** Lists the entries, newest first. */
export async function listFaqEntries(
  db: Executor,
  cursor: string | undefined,
): Promise<Page<FaqEntry>> {
  return buildPage(await selectFaqEntryPage(db).execute({ cursor }));
}

export async function createFaqEntry(
  db: Executor,
  details: FaqEntryDetails,
): Promise<FaqEntry> {
  return getOnlyRow(await db.insert(faqEntries).values(details).returning());
}

export async function updateFaqEntry(
  { db, clock }: ServerContext,
  entryId: string,
  changes: UpdateFaqEntryRequest,
): Promise<FaqEntry> {
  const [entry] = await db
    .update(faqEntries)
    .set({ ...changes, updatedAt: clock.getTime() })
    .where(eq(faqEntries.id, entryId))
    .returning();
  return requireRecord(entry, 'question');
}

export async function deleteFaqEntry(
  db: Executor,
  entryId: string,
): Promise<void> {
  const [entry] = await db
    .delete(faqEntries)
    .where(eq(faqEntries.id, entryId))
    .returning();
  requireRecord(entry, 'question');
}
