import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/connection';
import type { Assistant } from './features/assistant/assistant';
import type { EmailSender } from './gateways/emailSender';
import type { PushGateway } from './gateways/pushGateway';
import type { SmsSender } from './gateways/smsSender';

export interface ServerConfig {
  authSecret: string;
  trustProxy: string;
}

/** The dependencies that an entry point creates and every operation receives. */
export interface ServerContext {
  db: Database;
  clock: Clock;
  logger: Logger;
  emailSender: EmailSender;
  /** Null turns phone sign-in off. */
  smsSender: SmsSender | null;
  pushGateway: PushGateway;
  assistant: Assistant;
  config: ServerConfig;
}
