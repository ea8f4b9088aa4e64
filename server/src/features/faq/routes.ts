import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@featherline/contract/common';
import {
  faqEntryDetailsSchema,
  faqEntrySchema,
  updateFaqEntrySchema,
} from '@featherline/contract/faq';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import {
  createFaqEntry,
  deleteFaqEntry,
  listFaqEntries,
  updateFaqEntry,
} from './faqEntries';

export function registerStaffFaqRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/staff/faq',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(faqEntrySchema) },
      },
    },
    request => listFaqEntries(context.db, request.query.cursor),
  );

  server.post(
    '/staff/faq',
    {
      schema: {
        body: faqEntryDetailsSchema,
        response: { 201: faqEntrySchema },
      },
    },
    async (request, reply) => {
      const entry = await createFaqEntry(context.db, request.body);
      return reply.code(201).send(entry);
    },
  );

  server.patch(
    '/staff/faq/:id',
    {
      schema: {
        params: idParamsSchema,
        body: updateFaqEntrySchema,
        response: { 200: faqEntrySchema },
      },
    },
    request => updateFaqEntry(context, request.params.id, request.body),
  );

  server.delete(
    '/staff/faq/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteFaqEntry(context.db, request.params.id);
      return reply.code(204).send();
    },
  );
}
