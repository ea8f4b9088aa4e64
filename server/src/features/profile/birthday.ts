import { getLocalDate } from '@featherline/contract/time/localTime';
import { ApiError } from '../../http/ApiError';

export function assertBirthdayNotInFuture(
  birthday: string | null | undefined,
  now: Date,
  timeZone: string,
): void {
  if (birthday && birthday > getLocalDate(now, timeZone)) {
    throw new ApiError('invalid_input', 'A birthday can’t be in the future', {
      field: 'birthday',
    });
  }
}
