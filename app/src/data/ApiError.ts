import type {
  ErrorBody,
  ErrorCode,
  ErrorDetails,
} from '@featherline/contract/errors';
import type { AxiosError } from 'axios';

export type ApiErrorCode = ErrorCode | 'unreachable';

/** A failed request. `message` is text for the user. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** A response without an error body came from a proxy, so it also means that the server is unreachable. */
export function convertToApiError(
  error: AxiosError<ErrorBody | undefined>,
): ApiError {
  const body = error.response?.data;
  if (!body?.code) {
    return new ApiError(
      'unreachable',
      'We can’t reach the studio. Check your connection and try again.',
    );
  }
  const { code, message, ...details } = body;
  return new ApiError(code, message, details);
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
}
