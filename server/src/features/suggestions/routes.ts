import {
  currentSuggestionSchema,
  dismissSuggestionSchema,
} from '@featherline/contract/suggestions';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { dismissSuggestion, getCurrentSuggestion } from './suggestions';

export function registerSuggestionRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/suggestion',
    { schema: { response: { 200: currentSuggestionSchema } } },
    request => getCurrentSuggestion(context, request.user.id),
  );

  server.post(
    '/suggestion/dismiss',
    { schema: { body: dismissSuggestionSchema } },
    async (request, reply) => {
      await dismissSuggestion(context.db, request.user.id, request.body);
      return reply.code(204).send();
    },
  );
}
