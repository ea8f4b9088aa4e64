import { z } from 'zod';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { Server } from '../../http/server';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerHealthRoute(
  server: Server,
  { db }: ServerContext,
): void {
  server.get(
    '/health',
    { schema: { response: { 200: healthSchema } } },
    async () => {
      await db.$client.query('select 1').catch(() => {
        throw new ApiError(
          'service_unavailable',
          'The database is unreachable',
        );
      });
      return { status: 'ok' as const };
    },
  );
}
