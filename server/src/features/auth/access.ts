import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { Server } from '../../http/server';
import { type AuthenticatedUser, authenticateToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: AuthenticatedUser;
  }
}

/** Makes every route of `scope` require a valid Bearer token. */
export function requireAuthentication(
  scope: Server,
  context: ServerContext,
): void {
  scope.decorateRequest('user');
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const user = token ? await authenticateToken(context, token) : undefined;
    if (!user) {
      throw new ApiError('unauthenticated', 'Please sign in again');
    }
    request.user = user;
  });
}

export async function requireStaff(request: FastifyRequest): Promise<void> {
  if (!request.user.staffId) {
    throw new ApiError('forbidden', 'Only studio staff can do this');
  }
}

export async function requireAdmin(request: FastifyRequest): Promise<void> {
  assertAdmin(request.user);
}

export function assertAdmin(user: AuthenticatedUser): void {
  if (!user.isAdmin) {
    throw new ApiError('forbidden', 'Only the studio’s owner can do this');
  }
}
