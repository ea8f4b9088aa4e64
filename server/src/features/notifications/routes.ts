import { createListSchema } from '@featherline/contract/common';
import {
  acknowledgePushesSchema,
  deviceSchema,
  pushPayloadSchema,
} from '@featherline/contract/notifications';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { registerDevice } from './devices';
import { acknowledgePushes, listPendingPushes } from './pushes';

export function registerNotificationRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.post(
    '/devices',
    { schema: { response: { 200: deviceSchema } } },
    request => registerDevice(context, request.user.tokenId),
  );

  server.get(
    '/notifications',
    { schema: { response: { 200: createListSchema(pushPayloadSchema) } } },
    async request => ({
      items: await listPendingPushes(context, request.user),
    }),
  );

  server.post(
    '/notifications/acknowledge',
    { schema: { body: acknowledgePushesSchema } },
    async (request, reply) => {
      await acknowledgePushes(
        context.db,
        request.user.tokenId,
        request.body.ids,
      );
      return reply.code(204).send();
    },
  );
}
