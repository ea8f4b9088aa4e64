import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../dev/database';
import { connectDatabase } from '../src/db/connection';
import { createLogger } from '../src/logger';
import { migrateDatabase } from '../src/migrate';

/** Migrates one database per run. Each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
  const templateName = `featherline_template_${randomUUID()}`;
  const db = connectDatabase(
    await createDatabase(templateName),
    createLogger('silent'),
  );
  await migrateDatabase(db);
  await db.$client.end();

  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
