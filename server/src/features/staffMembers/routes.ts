import { createListSchema, idParamsSchema } from '@featherline/contract/common';
import {
  createStaffMemberSchema,
  staffAccessSchema,
  staffMemberSchema,
  updateStaffMemberSchema,
} from '@featherline/contract/staffMembers';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { requireAdmin } from '../auth/access';
import { createStaffMember, updateStaffMember } from './staffChanges';
import { listStaffMembers } from './staffMembers';

export function registerStaffMemberRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/staff/members',
    { schema: { response: { 200: createListSchema(staffMemberSchema) } } },
    async () => ({ items: await listStaffMembers(context.db) }),
  );

  server.post(
    '/staff/members',
    {
      onRequest: requireAdmin,
      schema: {
        body: createStaffMemberSchema,
        response: { 201: staffMemberSchema },
      },
    },
    async (request, reply) => {
      const staffMember = await createStaffMember(context, request.body);
      return reply.code(201).send(staffMember);
    },
  );

  server.patch(
    '/staff/members/:id/access',
    {
      onRequest: requireAdmin,
      schema: {
        params: idParamsSchema,
        body: staffAccessSchema,
        response: { 200: staffMemberSchema },
      },
    },
    request =>
      updateStaffMember(context, request.user, request.params.id, request.body),
  );

  server.patch(
    '/staff/members/:id',
    {
      schema: {
        params: idParamsSchema,
        body: updateStaffMemberSchema,
        response: { 200: staffMemberSchema },
      },
    },
    request =>
      updateStaffMember(context, request.user, request.params.id, request.body),
  );
}
