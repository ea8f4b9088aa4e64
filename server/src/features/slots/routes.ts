import { idParamsSchema } from '@featherline/contract/common';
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

export function registerStaffSlotRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/staff/clients/:id/slots',
    {
      schema: {
        params: idParamsSchema,
        querystring: slotsQuerySchema,
        response: { 200: slotsSchema },
      },
    },
    request => listSlots(context, request.params.id, request.query),
  );
}
