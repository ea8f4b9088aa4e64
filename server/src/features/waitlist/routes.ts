import { createListSchema, idParamsSchema } from '@featherline/contract/common';
import {
  joinWaitlistSchema,
  waitlistEntrySchema,
} from '@featherline/contract/waitlist';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { joinWaitlist, leaveWaitlist } from './waitlist';
import { listAccountWaitlist } from './waitlistQueries';

export function registerWaitlistRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/waitlist',
    { schema: { response: { 200: createListSchema(waitlistEntrySchema) } } },
    async request => ({
      items: await listAccountWaitlist(
        context.db,
        request.user.id,
        context.clock.getTime(),
      ),
    }),
  );

  server.post(
    '/waitlist',
    {
      schema: {
        body: joinWaitlistSchema,
        response: { 201: waitlistEntrySchema },
      },
    },
    async (request, reply) => {
      const entry = await joinWaitlist(context, request.user.id, request.body);
      return reply.code(201).send(entry);
    },
  );

  server.delete(
    '/waitlist/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await leaveWaitlist(context.db, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );
}
