import { createListSchema, idParamsSchema } from '@featherline/contract/common';
import {
  createServiceSchema,
  serviceRemovalSchema,
  serviceSchema,
  updateServiceSchema,
} from '@featherline/contract/services';
import { staffProfileSchema } from '@featherline/contract/staffMembers';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { listStaffProfiles } from '../staffMembers/staffMembers';
import {
  createService,
  listActiveServices,
  listServices,
  removeService,
  updateService,
} from './services';

export function registerServiceRoutes(
  server: Server,
  { db }: ServerContext,
): void {
  server.get(
    '/services',
    { schema: { response: { 200: createListSchema(serviceSchema) } } },
    async () => ({ items: await listActiveServices(db) }),
  );

  server.get(
    '/services/:id/staff-members',
    {
      schema: {
        params: idParamsSchema,
        response: { 200: createListSchema(staffProfileSchema) },
      },
    },
    async request => ({
      items: await listStaffProfiles(db, request.params.id),
    }),
  );
}

export function registerStaffServiceRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/staff/services',
    { schema: { response: { 200: createListSchema(serviceSchema) } } },
    async () => ({ items: await listServices(context.db) }),
  );

  server.post(
    '/staff/services',
    { schema: { body: createServiceSchema, response: { 201: serviceSchema } } },
    async (request, reply) => {
      const service = await createService(context.db, request.body);
      return reply.code(201).send(service);
    },
  );

  server.patch(
    '/staff/services/:id',
    {
      schema: {
        params: idParamsSchema,
        body: updateServiceSchema,
        response: { 200: serviceSchema },
      },
    },
    request => updateService(context, request.params.id, request.body),
  );

  server.delete(
    '/staff/services/:id',
    {
      schema: {
        params: idParamsSchema,
        response: { 200: serviceRemovalSchema },
      },
    },
    request => removeService(context, request.params.id),
  );
}
