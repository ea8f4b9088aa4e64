import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type Database, defineQuery } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { faqEntries } from '../../db/schema/chat';
import { services } from '../../db/schema/studio';
import type { Catalog } from '../assistant/assistant';

const cachedCatalogs = new WeakMap<
  Database,
  { version: string; catalog: Catalog }
>();

// `xmin` is the id of the transaction that wrote a row, so it reveals an edit by any process.
function selectRowVersions(table: PgTable): SQL {
  return sql`select xmin::text as row_version from ${table}`;
}

const selectCatalogVersion = defineQuery(db =>
  db
    .select({
      version: sql<string>`md5(coalesce(string_agg(row_version, ','), ''))`,
    })
    .from(
      sql`(${selectRowVersions(services)} union all ${selectRowVersions(faqEntries)}) as catalog_rows`,
    )
    .prepare('select_catalog_version'),
);

/** Returns the current menu and FAQ. Loading and indexing them costs more than an answer, so they reload only after a change. */
export async function getCatalog(db: Database): Promise<Catalog> {
  const { version } = getOnlyRow(await selectCatalogVersion(db).execute());
  const cached = cachedCatalogs.get(db);
  if (cached?.version === version) {
    return cached.catalog;
  }

  const catalog = {
    services: await db
      .select()
      .from(services)
      .where(eq(services.active, true))
      .orderBy(services.category, services.sequenceNumber),
    faqEntries: await db
      .select()
      .from(faqEntries)
      .orderBy(faqEntries.sequenceNumber),
  };
  cachedCatalogs.set(db, { version, catalog });
  return catalog;
}
