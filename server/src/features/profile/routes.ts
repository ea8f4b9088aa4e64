import { updateProfileSchema, userSchema } from '@featherline/contract/users';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { getUser, updateProfile } from './profile';

export function registerProfileRoutes(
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
}
