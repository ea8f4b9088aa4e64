import { idParamsSchema } from '@featherline/contract/common';
import {
  patchTestSchema,
  recordPatchTestSchema,
} from '@featherline/contract/patchTests';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { deletePatchTest, recordPatchTest } from './patchTests';

export function registerPatchTestRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.post(
    '/staff/clients/:id/patch-tests',
    {
      schema: {
        params: idParamsSchema,
        body: recordPatchTestSchema,
        response: { 201: patchTestSchema },
      },
    },
    async (request, reply) => {
      const patchTest = await recordPatchTest(
        context,
        request.params.id,
        request.body,
      );
      return reply.code(201).send(patchTest);
    },
  );

  server.delete(
    '/staff/patch-tests/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deletePatchTest(context.db, request.params.id);
      return reply.code(204).send();
    },
  );
}
