import { studioSchema, updateStudioSchema } from '@featherline/contract/studio';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { requireAdmin } from '../auth/access';
import { getStudio, updateStudio } from './studio';

export function registerStudioRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get('/studio', { schema: { response: { 200: studioSchema } } }, () =>
    getStudio(context),
  );
}

export function registerStaffStudioRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.patch(
    '/staff/studio',
    {
      onRequest: requireAdmin,
      schema: { body: updateStudioSchema, response: { 200: studioSchema } },
    },
    request => updateStudio(context, request.body),
  );
}
