import { createListSchema, idParamsSchema } from '@featherline/contract/common';
import {
  createFamilyMemberSchema,
  familyMemberSchema,
  updateFamilyMemberSchema,
} from '@featherline/contract/familyMembers';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import {
  addFamilyMember,
  listFamilyMembers,
  removeFamilyMember,
  updateFamilyMember,
} from './familyMembers';

export function registerFamilyRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/family-members',
    { schema: { response: { 200: createListSchema(familyMemberSchema) } } },
    async request => ({
      items: await listFamilyMembers(context.db, request.user.id),
    }),
  );

  server.post(
    '/family-members',
    {
      schema: {
        body: createFamilyMemberSchema,
        response: { 201: familyMemberSchema },
      },
    },
    async (request, reply) => {
      const familyMember = await addFamilyMember(
        context,
        request.user.id,
        request.body,
      );
      return reply.code(201).send(familyMember);
    },
  );

  server.patch(
    '/family-members/:id',
    {
      schema: {
        params: idParamsSchema,
        body: updateFamilyMemberSchema,
        response: { 200: familyMemberSchema },
      },
    },
    request =>
      updateFamilyMember(
        context,
        request.user.id,
        request.params.id,
        request.body,
      ),
  );

  server.delete(
    '/family-members/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await removeFamilyMember(context, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );
}
