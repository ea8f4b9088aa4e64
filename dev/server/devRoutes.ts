import {
  addMilliseconds,
  MINUTE_MS,
} from '@featherline/contract/time/durations';
import { z } from 'zod';
import { ApiError } from '../../server/src/http/ApiError';
import type { Server } from '../../server/src/http/server';
import { testLogins } from '../demo/testLogins';
import type { AdjustableClock } from './AdjustableClock';
import type { Outbox } from './Outbox';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

interface DevRouteOptions {
  outbox: Outbox;
  clock: AdjustableClock;
  setTime: (time: Date) => Promise<void>;
}

export function registerDevRoutes(
  scope: Server,
  { outbox, clock, setTime }: DevRouteOptions,
): void {
  // The outbox holds sign-in codes, so it stays private when HOST exposes the API to the LAN.
  scope.addHook('onRequest', async request => {
    if (!LOOPBACK_ADDRESSES.includes(request.ip)) {
      throw new ApiError(
        'forbidden',
        'Development routes accept only loopback requests',
      );
    }
  });

  scope.get('/dev/outbox', async () => ({
    items: outbox.entries,
    time: clock.getTime(),
    testLogins,
  }));

  scope.post(
    '/dev/clock',
    {
      schema: {
        body: z.object({
          advanceMinutes: z.number().positive().max(1_000_000),
        }),
      },
    },
    async request => {
      await setTime(
        addMilliseconds(
          clock.getTime(),
          request.body.advanceMinutes * MINUTE_MS,
        ),
      );
      return { time: clock.getTime() };
    },
  );
}
