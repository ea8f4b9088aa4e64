import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { beforeEach, expect, test } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../../dev/database';

const STUDIO_ARGUMENTS = [
  '--name=Arch Studio',
  '--time-zone=america/new york',
  '--country=us',
  '--admin-email=Owner@Example.com',
  '--admin-name=Olivia',
];

let databaseUrl;

beforeEach(async () => {
  const databaseName = `featherline_test_${randomUUID()}`;
  databaseUrl = await createDatabase(databaseName);
  return () => dropDatabase(databaseName);
});

function runScript(fileName, commandArguments) {
  return spawnSync(
    process.execPath,
    ['--import=tsx', fileName, ...commandArguments],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
    },
  );
}

async function queryRows(statement) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const { rows } = await pool.query(statement);
  await pool.end();
  return rows;
}

test('create-studio migrates an empty database and normalises its options', async () => {
  runScript('createStudio.ts', STUDIO_ARGUMENTS);

  expect(
    await queryRows(
      'select name, time_zone, country, email from studios, users',
    ),
  ).toEqual([
    {
      name: 'Arch Studio',
      time_zone: 'America/New_York',
      country: 'US',
      email: 'owner@example.com',
    },
  ]);
});

test('create-studio refuses to run twice', () => {
  runScript('createStudio.ts', STUDIO_ARGUMENTS);

  expect(runScript('createStudio.ts', STUDIO_ARGUMENTS)).toMatchObject({
    status: 1,
    stderr: 'The database in DATABASE_URL already has a studio\n',
  });
});

test('create-studio names an invalid option', () => {
  expect(
    runScript('createStudio.ts', [...STUDIO_ARGUMENTS, '--time-zone=Eastern'])
      .stderr,
  ).toBe(
    '--time-zone is invalid: expected an IANA time zone such as America/New_York\n',
  );
});

test('a command reports an unreachable database in one line', () => {
  databaseUrl = getSiblingDatabaseUrl('featherline_missing');

  expect(runScript('createStudio.ts', STUDIO_ARGUMENTS).stderr).toMatch(
    /^Cannot connect to the database in DATABASE_URL: .+\n$/,
  );
});

test('set-admin makes another address an admin', async () => {
  runScript('createStudio.ts', STUDIO_ARGUMENTS);

  runScript('setAdmin.ts', ['--email', 'recovery@example.com']);

  expect(
    await queryRows(
      'select email from users join staff_members on user_id = users.id where is_admin order by email',
    ),
  ).toEqual([
    { email: 'owner@example.com' },
    { email: 'recovery@example.com' },
  ]);
});
