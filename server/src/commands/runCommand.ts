import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { connectDatabase, type Database } from '../db/connection';
import { databaseEnvironmentSchema } from '../environment';
import { createLogger } from '../logger';
import { migrateDatabase } from '../migrate';
import { parseSettings, runEntryPoint } from '../startup';

/** Parses one `--option` per key of `optionsSchema`, migrates the database and runs `command`. */
export function runCommand<Schema extends z.ZodObject>(
  optionsSchema: Schema,
  command: (db: Database, options: z.output<Schema>) => Promise<void>,
): Promise<void> {
  return runEntryPoint(async () => {
    const { values } = parseArgs({
      strict: false,
      options: Object.fromEntries(
        Object.keys(optionsSchema.shape).map(name => [
          name,
          { type: 'string' },
        ]),
      ),
    });
    const options = parseSettings(optionsSchema, values, '--');
    const { DATABASE_URL } = parseSettings(
      databaseEnvironmentSchema,
      process.env,
    );

    const db = connectDatabase(DATABASE_URL, createLogger('warn'));
    await migrateDatabase(db);
    await command(db, options);
    await db.$client.end();
  });
}
