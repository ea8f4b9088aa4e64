import closeWithGrace from 'close-with-grace';
import { systemClock } from './clock';
import type { ServerContext } from './context';
import { connectDatabase } from './db/connection';
import { environmentSchema } from './environment';
import { createRulesAssistant } from './features/assistant/rulesAssistant';
import { createSmtpEmailSender } from './gateways/emailSender';
import { createDatabasePushGateway } from './gateways/pushGateway';
import { createWebhookSmsSender } from './gateways/smsSender';
import { createServer } from './http/createServer';
import { startScheduler } from './jobs/startScheduler';
import { createLogger } from './logger';
import { migrateDatabase } from './migrate';
import { parseSettings, runEntryPoint, StartupError } from './startup';

// Longer than a run of deliver_messages, which the scheduler waits for.
const SHUTDOWN_TIMEOUT_MS = 45_000;

await runEntryPoint(async () => {
  const environment = parseSettings(environmentSchema, process.env);
  const logger = createLogger('info');
  const db = connectDatabase(environment.DATABASE_URL, logger);
  await migrateDatabase(db);

  const context: ServerContext = {
    db,
    logger,
    clock: systemClock,
    emailSender: createSmtpEmailSender(
      environment.SMTP_URL,
      environment.MAIL_FROM,
    ),
    smsSender: environment.SMS_WEBHOOK_URL
      ? createWebhookSmsSender(
          environment.SMS_WEBHOOK_URL,
          environment.SMS_WEBHOOK_TOKEN,
        )
      : null,
    pushGateway: createDatabasePushGateway(db, systemClock),
    assistant: createRulesAssistant(),
    config: {
      authSecret: environment.AUTH_SECRET,
      trustProxy: environment.TRUST_PROXY,
    },
  };
  const server = createServer(context);
  await server.ready();
  await server
    .listen({ host: environment.HOST, port: environment.PORT })
    .catch((error: Error) => {
      throw new StartupError(
        `Cannot listen on HOST and PORT: ${error.message}`,
      );
    });

  const scheduler = await startScheduler(context);

  let isShuttingDown = false;
  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ signal, err }) => {
      isShuttingDown = true;
      logger.info({ signal, err }, 'Shutting down');
      // `close` waits for each connection that is busy now, even after it has become idle.
      server.server.keepAliveTimeout = 1;
      await Promise.all([server.close(), scheduler.stop()]);
      await db.$client.end();
    },
  );
  // The scheduler stops itself after a long database outage. Exiting lets the supervisor restart it.
  scheduler.promise.then(() => {
    if (!isShuttingDown) {
      shutdown.close();
    }
  });
});
