import { slotsQuerySchema, slotsSchema } from '@featherline/contract/slots';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { listSlots } from './slots';

export function registerSlotRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/slots',
    {
      schema: { querystring: slotsQuerySchema, response: { 200: slotsSchema } },
    },
    request => listSlots(context, request.user.id, request.query),
  );
}
