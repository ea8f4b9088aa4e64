import helmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { ApiError } from './ApiError';
import { BODY_LIMIT_KIB, handleError } from './errorHandler';
import { registerRoutes } from './routes';
import type { Server } from './server';

/** Many HTTP clients label every request as JSON, with or without a body. */
function acceptEmptyJsonBodies(server: Server): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, onDone) =>
      body === '' ? onDone(null) : parseJson(request, body, onDone),
  );
}

export function createServer(context: ServerContext): Server {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = fastify({
    loggerInstance,
    // The default request log has the URL and the IP address, which identify clients.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_KIB * 1024,
    trustProxy: context.config.trustProxy,
    frameworkErrors: handleError,
  });

  acceptEmptyJsonBodies(server);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'This address does not exist');
  });
  // The phone's HTTP cache would otherwise keep an account's data after sign-out.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  });
  server.register(helmet);
  registerRoutes(server, context);

  return server;
}
