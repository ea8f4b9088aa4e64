import type { Perk, PerkDetails } from '@featherline/contract/rewards';
import { eq } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { perks } from '../../db/schema/rewards';
import { requireRecord } from '../../http/ApiError';

const selectPerks = defineQuery(db =>
  db
    .select()
    .from(perks)
    .orderBy(perks.tier, perks.sequenceNumber)
    .prepare('select_perks'),
);

export function listPerks(db: Executor): Promise<Perk[]> {
  return selectPerks(db).execute();
}

export async function createPerk(
  db: Executor,
  details: PerkDetails,
): Promise<Perk> {
  return getOnlyRow(await db.insert(perks).values(details).returning());
}

export async function updatePerk(
  db: Executor,
  perkId: string,
  details: PerkDetails,
): Promise<Perk> {
  const [perk] = await db
    .update(perks)
    .set(details)
    .where(eq(perks.id, perkId))
    .returning();
  return requireRecord(perk, 'perk');
}

export async function deletePerk(db: Executor, perkId: string): Promise<void> {
  await db.delete(perks).where(eq(perks.id, perkId));
}
