import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { connectDatabase } from '../server/src/db/connection';
import { listenEnvironmentSchema, portSchema } from '../server/src/environment';
import { createLogger } from '../server/src/logger';
import {
  parseSettings,
  runEntryPoint,
  StartupError,
} from '../server/src/startup';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database';
import { seedDemo } from './demo/seedDemo';
import { testLogins } from './demo/testLogins';
import { startPreviewServer } from './previewServer';
import { AdjustableClock } from './server/AdjustableClock';
import { Outbox } from './server/Outbox';
import { startDevApi } from './server/startDevApi';

const devEnvironmentSchema = listenEnvironmentSchema.extend({
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
});

function startPhoneMetro(port: number): void {
  const metro = spawn(
    process.execPath,
    [
      fileURLToPath(import.meta.resolve('react-native/cli.js')),
      'start',
      '--no-interactive',
      `--port=${port}`,
    ],
    {
      cwd: new URL('../app', import.meta.url),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  metro.on('exit', exitCode =>
    console.warn(
      `Metro on METRO_PORT ${port} stopped with exit code ${exitCode}`,
    ),
  );
  process.on('exit', () => metro.kill());
}

function createListenErrorHandler(
  variableName: string,
): (error: NodeJS.ErrnoException) => never {
  return error => {
    throw error.syscall === 'listen'
      ? new StartupError(`Cannot listen on ${variableName}: ${error.message}`)
      : error;
  };
}

await runEntryPoint(async () => {
  const { HOST, PORT, TRUST_PROXY, METRO_PORT, PREVIEW_PORT } = parseSettings(
    devEnvironmentSchema,
    process.env,
  );
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const db = connectDatabase(databaseUrl, createLogger('warn'));
  const clock = new AdjustableClock();
  await seedDemo(db, clock.getTime());

  const outbox = new Outbox(({ channel, to, subject }) =>
    console.log(`[${channel} to ${to}] ${subject}`),
  );
  const api = await startDevApi({
    db,
    clock,
    outbox,
    host: HOST,
    port: PORT,
    trustProxy: TRUST_PROXY,
  }).catch(createListenErrorHandler('PORT'));
  startPhoneMetro(METRO_PORT);
  console.log(
    'Building the browser preview. The first build takes about a minute.',
  );
  const preview = await startPreviewServer({
    port: PREVIEW_PORT,
    apiPort: api.port,
  }).catch(createListenErrorHandler('PREVIEW_PORT'));

  console.log(`
Featherline is running.

  Browser preview   ${preview.url}
  API               http://${HOST}:${api.port}
  Metro (phone)     http://localhost:${METRO_PORT}

Test logins (any other address signs up as a new client):
${Object.values(testLogins)
  .map(({ email, description }) => `  ${email.padEnd(18)}${description}`)
  .join('\n')}

Sign-in codes appear here and in the preview's outbox.
`);

  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await Promise.all([preview.close(), api.close()]);
    await db.$client.end();
  });
});
