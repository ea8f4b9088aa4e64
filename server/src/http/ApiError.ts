import type { ErrorCode, ErrorDetails } from '@featherline/contract/errors';

/** A refusal that the API reports to the caller. The app shows `message` to the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** Returns `record`, or responds with 404. `recordName` is the user's word for it, such as "visit". */
export function requireRecord<Value>(
  record: Value | undefined,
  recordName: string,
): Value {
  if (record === undefined) {
    throw new ApiError('not_found', `We couldn’t find that ${recordName}`);
  }
  return record;
}
