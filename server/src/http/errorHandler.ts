import {
  type ErrorBody,
  statusByErrorCode,
} from '@featherline/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { FOREIGN_KEY_VIOLATION, hasSqlState } from '../db/errors';
import { ApiError } from './ApiError';

export const BODY_LIMIT_KIB = 64;

function buildErrorBody(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, ...error.details };
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return {
      code: 'invalid_input',
      message: issue.message ?? error.message,
      field: field || undefined,
    };
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return {
      code: 'body_too_large',
      message: `A request can be at most ${BODY_LIMIT_KIB} KiB`,
    };
  }
  if (hasSqlState(error, FOREIGN_KEY_VIOLATION)) {
    return {
      code: 'not_found',
      message: 'Something that this needs was just deleted',
    };
  }
  if (error.statusCode && error.statusCode < 500) {
    return { code: 'invalid_input', message: error.message };
  }
  return {
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = buildErrorBody(error);
  if (body.code === 'internal_error') {
    request.log.error({ err: error }, 'Request failed');
  }
  reply.code(statusByErrorCode[body.code]).send(body);
}
