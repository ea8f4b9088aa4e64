import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '../server/src/startup';

const MAINTENANCE_DATABASE = 'postgres';
const UNDEFINED_DATABASE_CODE = '3D000';

/** `pg` reads its default user from USER, which containers often leave unset, so the URL names the user. */
export function getDevDatabaseUrl(): string {
  const databaseUrl =
    process.env.DATABASE_URL || 'postgres://localhost:5432/featherline_dev';
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError(
      'DATABASE_URL is invalid: expected a postgres:// URL',
    );
  }
  const url = new URL(databaseUrl);
  url.username ||= userInfo().username;
  return url.href;
}

/** Returns the URL of another database on the development PostgreSQL server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  await runStatement(
    getSiblingDatabaseUrl(MAINTENANCE_DATABASE),
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return getSiblingDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runStatement(
    getSiblingDatabaseUrl(MAINTENANCE_DATABASE),
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  await runStatement(databaseUrl, 'select 1').catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== UNDEFINED_DATABASE_CODE) {
        throw new StartupError(
          `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}`,
        );
      }
      return createDatabase(
        decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
      );
    },
  );
}
