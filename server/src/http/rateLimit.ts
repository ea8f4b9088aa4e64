import rateLimit from '@fastify/rate-limit';
import { ApiError } from './ApiError';
import type { Server } from './server';

const MAX_REQUESTS_PER_MINUTE = 600;

/** Limits each user's requests to the routes of an authenticated scope. */
export async function limitRequestRate(scope: Server): Promise<void> {
  await scope.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: request => request.user.id,
    errorResponseBuilder: () =>
      new ApiError(
        'rate_limited',
        `You’ve reached the limit of ${MAX_REQUESTS_PER_MINUTE} requests a minute. Try again shortly.`,
      ),
  });
}
