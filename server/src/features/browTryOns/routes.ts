import {
  browTryOnSchema,
  createBrowTryOnSchema,
} from '@featherline/contract/browTryOns';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { createBrowTryOn } from './browTryOns';

export function registerBrowTryOnRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.post(
    '/brow-try-ons',
    {
      schema: {
        body: createBrowTryOnSchema,
        response: { 201: browTryOnSchema },
      },
    },
    async (request, reply) => {
      const browTryOn = await createBrowTryOn(
        context,
        request.user.id,
        request.body,
      );
      return reply.code(201).send(browTryOn);
    },
  );
}
