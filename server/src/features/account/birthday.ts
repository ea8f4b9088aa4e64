import { getLocalDate } from '@featherline/contract/time/localTime';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getStudioSettings } from '../studio/settings';

export async function assertBirthdayNotInFuture(
  { db, clock }: ServerContext,
  birthday: string | null | undefined,
): Promise<void> {
  if (!birthday) {
    return;
  }
  const { timeZone } = await getStudioSettings(db);
  if (birthday > getLocalDate(clock.getTime(), timeZone)) {
    throw new ApiError('invalid_input', 'A birthday can’t be in the future', {
      field: 'birthday',
    });
  }
}
