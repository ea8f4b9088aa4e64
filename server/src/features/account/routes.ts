import {
  requestCodeSchema,
  sentCodeSchema,
  verifyCodeSchema,
} from '@featherline/contract/auth';
import { updateProfileSchema, userSchema } from '@featherline/contract/users';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { deleteAccount } from './deletion';
import {
  authorizeIdentifierChange,
  confirmIdentifierChange,
  startIdentifierChange,
} from './identifierChange';
import { getUser, updateProfile } from './profile';

export function registerAccountRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get('/me', { schema: { response: { 200: userSchema } } }, request =>
    getUser(context.db, request.user.id),
  );

  server.patch(
    '/me',
    { schema: { body: updateProfileSchema, response: { 200: userSchema } } },
    request => updateProfile(context, request.user.id, request.body),
  );

  server.delete('/me', async (request, reply) => {
    await deleteAccount(context, request.user.id);
    return reply.code(204).send();
  });

  server.post(
    '/me/identifier-change',
    { schema: { body: requestCodeSchema, response: { 200: sentCodeSchema } } },
    request =>
      startIdentifierChange(
        context,
        request.user.id,
        request.body.identifier,
        request.ip,
      ),
  );

  server.post(
    '/me/identifier-change/authorize',
    { schema: { body: verifyCodeSchema, response: { 200: sentCodeSchema } } },
    request =>
      authorizeIdentifierChange(
        context,
        request.user.id,
        request.body,
        request.ip,
      ),
  );

  server.post(
    '/me/identifier-change/confirm',
    { schema: { body: verifyCodeSchema, response: { 200: userSchema } } },
    request => confirmIdentifierChange(context, request.user, request.body),
  );
}
