import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/database';
import { FakePushGateway } from '../../dev/server/FakePushGateway';
import { FakeSmsSender } from '../../dev/server/FakeSmsSender';
import { connectDatabase } from '../src/db/connection';
import { createStudio } from '../src/features/studio/createStudio';
import { createDatabasePushGateway } from '../src/gateways/pushGateway';
import { createServer } from '../src/http/createServer';
import { tasks } from '../src/jobs/tasks';
import { createLogger } from '../src/logger';
import { FakeAssistant } from './FakeAssistant';
import { FakeClock } from './FakeClock';
import { FakeEmailSender } from './FakeEmailSender';
import { parseStudioTime, STUDIO_TIME_ZONE } from './studioTime';

// Importing this module gives a test file its own database and server. Each
// test starts with new fakes and an empty studio, on Monday 2027-01-04 at 08:00.

export const ADMIN_EMAIL = 'owner@example.com';

const databaseName = `featherline_test_${randomUUID()}`;
const databaseUrl = await createDatabase(databaseName, inject('templateName'));

export const logLines = [];
const logger = createLogger('info', { write: line => logLines.push(line) });
export const db = connectDatabase(databaseUrl, logger);

export const context = {
  db,
  logger,
  config: {
    authSecret: 'test-secret-with-at-least-32-characters',
    trustProxy: 'loopback',
  },
};
export const server = createServer(context);

/** Every route as `METHOD /path`, complete once `server.ready()` resolves. */
export const registeredRoutes = [];
server.addHook('onRoute', ({ method, url }) => {
  if (method !== 'HEAD') {
    registeredRoutes.push(`${method} ${url}`);
  }
});

export async function listTableNames() {
  const { rows } = await db.$client.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker') and tablename <> 'migrations'`,
  );
  return rows.map(row => row.name);
}

async function deleteAllRows() {
  const deletions = (await listTableNames()).map(
    (name, index) => `deletion_${index} as (delete from ${name})`,
  );
  await db.$client.query(`with ${deletions.join(', ')} select`);
}

beforeEach(async () => {
  context.clock = new FakeClock(parseStudioTime('2027-01-04 08:00'));
  context.emailSender = new FakeEmailSender();
  context.smsSender = new FakeSmsSender();
  context.pushGateway = new FakePushGateway(
    createDatabasePushGateway(db, context.clock),
  );
  context.assistant = new FakeAssistant();
  logLines.length = 0;

  await deleteAllRows();
  await createStudio(
    db,
    {
      name: 'Test Studio',
      timeZone: STUDIO_TIME_ZONE,
      country: 'US',
      adminEmail: ADMIN_EMAIL,
      adminName: 'Olivia',
    },
    context.clock.getTime(),
  );
});

afterAll(async () => {
  await server.close();
  await db.$client.end();
  await dropDatabase(databaseName);
});

/** Runs what the scheduler runs each minute. */
export async function runTasks() {
  for (const runTask of Object.values(tasks)) {
    await runTask(context);
  }
}

/** Returns request methods that send `token`, or no token when it is omitted. */
export function createCaller(token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const createMethod = method => (url, payload) =>
    server.inject({ method, url, headers, payload });
  return {
    get: (url, query) => server.inject({ url, headers, query }),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export const anonymous = createCaller();
