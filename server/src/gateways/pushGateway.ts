import { randomUUID } from 'node:crypto';
import type { PushPayload } from '@featherline/contract/notifications';
import type { Clock } from '../clock';
import type { Database } from '../db/connection';
import { pushes } from '../db/schema/notifications';

export interface PushGateway {
  /** Issues the token of a new device. */
  register(): Promise<string>;
  send(token: string, payload: PushPayload): Promise<void>;
}

/** Stores each push, once per id, until its device fetches and acknowledges it. */
export function createDatabasePushGateway(
  db: Database,
  clock: Clock,
): PushGateway {
  return {
    register: async () => randomUUID(),

    async send(token, { id, title, body, target }) {
      await db
        .insert(pushes)
        .values({
          pushToken: token,
          id,
          title,
          body,
          target,
          createdAt: clock.getTime(),
        })
        .onConflictDoNothing();
    },
  };
}
