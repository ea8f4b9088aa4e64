import {
  chatMessageSchema,
  chatRequestSchema,
} from '@featherline/contract/chat';
import {
  createPageSchema,
  pageQuerySchema,
} from '@featherline/contract/common';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { answerChatMessage } from './answerChatMessage';
import { listChatMessages } from './chatMessages';

export function registerChatRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/chat',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(chatMessageSchema) },
      },
    },
    request =>
      listChatMessages(context.db, request.user.id, request.query.cursor),
  );

  server.post(
    '/chat',
    {
      schema: {
        body: chatRequestSchema,
        response: { 200: chatMessageSchema },
      },
    },
    request => answerChatMessage(context, request.user.id, request.body.text),
  );
}
