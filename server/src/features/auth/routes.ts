import {
  requestCodeSchema,
  signInResultSchema,
  verifyCodeSchema,
} from '@featherline/contract/auth';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { requestSignInCode, verifySignInCode } from './signIn';
import { revokeToken } from './tokens';

export function registerSignInRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.post(
    '/auth/code',
    { schema: { body: requestCodeSchema } },
    async (request, reply) => {
      await requestSignInCode(context, request.body.identifier, request.ip);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: { body: verifyCodeSchema, response: { 200: signInResultSchema } },
    },
    request => verifySignInCode(context, request.body),
  );
}

export function registerSignOutRoute(
  server: Server,
  { db }: ServerContext,
): void {
  server.post('/auth/sign-out', async (request, reply) => {
    await revokeToken(db, request.user.tokenId);
    return reply.code(204).send();
  });
}
