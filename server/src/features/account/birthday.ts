import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getStudioToday } from '../studio/settings';

export async function assertBirthdayNotInFuture(
  { db, clock }: ServerContext,
  birthday: string | null | undefined,
): Promise<void> {
  if (birthday && birthday > (await getStudioToday(db, clock.getTime()))) {
    throw new ApiError('invalid_input', 'A birthday can’t be in the future', {
      field: 'birthday',
    });
  }
}
