import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import type { ServerContext } from '../../server/src/context';
import type { Database } from '../../server/src/db/connection';
import { createRulesAssistant } from '../../server/src/features/assistant/rulesAssistant';
import { createSmtpEmailSender } from '../../server/src/gateways/emailSender';
import { createDatabasePushGateway } from '../../server/src/gateways/pushGateway';
import { createServer } from '../../server/src/http/createServer';
import { startScheduler } from '../../server/src/jobs/startScheduler';
import { tasks } from '../../server/src/jobs/tasks';
import { createLogger } from '../../server/src/logger';
import type { AdjustableClock } from './AdjustableClock';
import { registerDevRoutes } from './devRoutes';
import { FakePushGateway } from './FakePushGateway';
import { FakeSmsSender } from './FakeSmsSender';
import type { Outbox } from './Outbox';
import { startSmtpListener } from './smtpListener';

const DEV_AUTH_SECRET = 'development-secret-for-local-use-only';
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface DevApiOptions {
  db: Database;
  clock: AdjustableClock;
  outbox: Outbox;
  host: string;
  /** 0 takes a free port. */
  port: number;
  trustProxy?: string;
}

export interface DevApi {
  port: number;
  context: ServerContext;
  /** Moves the clock, then runs every scheduled task. */
  setTime(time: Date): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real server with a local SMTP listener, fake gateways and the development routes. */
export async function startDevApi({
  db,
  clock,
  outbox,
  host,
  port,
  trustProxy = 'loopback',
}: DevApiOptions): Promise<DevApi> {
  const smtpListener = await startSmtpListener(message =>
    outbox.addEntry({ channel: 'email', ...message }),
  );
  const context: ServerContext = {
    db,
    clock,
    logger: createLogger('warn'),
    emailSender: createSmtpEmailSender(
      smtpListener.url,
      'Featherline <hello@example.com>',
    ),
    smsSender: new FakeSmsSender(({ to, text }) =>
      outbox.addEntry({ channel: 'sms', to, subject: text, text: '' }),
    ),
    pushGateway: new FakePushGateway(
      createDatabasePushGateway(db, clock),
      ({ token, payload }) =>
        outbox.addEntry({
          channel: 'push',
          to: `device ${token.slice(0, 8)}`,
          subject: payload.title,
          text: payload.body,
        }),
    ),
    assistant: createRulesAssistant(),
    config: { authSecret: DEV_AUTH_SECRET, trustProxy },
  };

  async function setTime(time: Date): Promise<void> {
    clock.setTime(time);
    for (const runTask of Object.values(tasks)) {
      await runTask(context);
    }
  }

  const server = createServer(context);
  server.register(cors, {
    origin: PREVIEW_ORIGIN,
    methods: '*',
    exposedHeaders: 'date',
    maxAge: 600,
  });
  // The app reads the server's time from this header.
  server.addHook('onSend', async (_request, reply) => {
    reply.header('date', clock.getTime().toUTCString());
  });
  server.register(async scope =>
    registerDevRoutes(scope, { outbox, clock, setTime }),
  );
  await server.listen({ host, port });
  const scheduler = await startScheduler(context);

  return {
    port: (server.server.address() as AddressInfo).port,
    context,
    setTime,
    async close() {
      await Promise.all([server.close(), scheduler.stop()]);
      await smtpListener.close();
    },
  };
}
