import {
  appointmentSchema,
  appointmentsQuerySchema,
} from '@featherline/contract/appointments';
import {
  clientDetailsSchema,
  clientRecordSchema,
  clientSchema,
  clientsQuerySchema,
  mergeClientSchema,
  staffNoteSchema,
} from '@featherline/contract/clients';
import { createPageSchema, idParamsSchema } from '@featherline/contract/common';
import {
  createFamilyMemberSchema,
  familyMemberSchema,
} from '@featherline/contract/familyMembers';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { listAppointments } from '../appointments/listAppointments';
import { addFamilyMember } from '../family/familyMembers';
import { getClientDetails } from './clientDetails';
import { createClientRecord, updateClientRecord } from './clientRecords';
import { searchClients } from './clientSearch';
import { mergeClients } from './merge';
import { saveStaffNote } from './staffNotes';

export function registerStaffClientRoutes(
  server: Server,
  context: ServerContext,
): void {
  const { db } = context;
  const params = idParamsSchema;

  server.get(
    '/staff/clients',
    {
      schema: {
        querystring: clientsQuerySchema,
        response: { 200: createPageSchema(clientSchema) },
      },
    },
    request => searchClients(db, request.query),
  );

  server.post(
    '/staff/clients',
    { schema: { body: clientRecordSchema, response: { 201: clientSchema } } },
    async (request, reply) => {
      const client = await createClientRecord(context, request.body);
      return reply.code(201).send(client);
    },
  );

  server.get(
    '/staff/clients/:id',
    { schema: { params, response: { 200: clientDetailsSchema } } },
    request => getClientDetails(db, request.params.id),
  );

  server.put(
    '/staff/clients/:id',
    {
      schema: {
        params,
        body: clientRecordSchema,
        response: { 200: clientSchema },
      },
    },
    request => updateClientRecord(context, request.params.id, request.body),
  );

  server.get(
    '/staff/clients/:id/appointments',
    {
      schema: {
        params,
        querystring: appointmentsQuerySchema,
        response: { 200: createPageSchema(appointmentSchema) },
      },
    },
    request => listAppointments(context, request.params.id, request.query),
  );

  server.post(
    '/staff/clients/:id/family-members',
    {
      schema: {
        params,
        body: createFamilyMemberSchema,
        response: { 201: familyMemberSchema },
      },
    },
    async (request, reply) => {
      const familyMember = await addFamilyMember(
        context,
        request.params.id,
        request.body,
      );
      return reply.code(201).send(familyMember);
    },
  );

  server.put(
    '/staff/clients/:id/notes',
    { schema: { params, body: staffNoteSchema } },
    async (request, reply) => {
      await saveStaffNote(db, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/staff/clients/:id/merge',
    { schema: { params, body: mergeClientSchema } },
    async (request, reply) => {
      await mergeClients(context, request.params.id, request.body.accountId);
      return reply.code(204).send();
    },
  );
}
