import { getLocalDate } from '@featherline/contract/time/localTime';
import { defineQuery, type Executor } from '../../db/connection';
import { studios } from '../../db/schema/studio';
import { ApiError } from '../../http/ApiError';

export type StudioSettings = typeof studios.$inferSelect;

const selectStudio = defineQuery(db =>
  db.select().from(studios).prepare('select_studio'),
);

export async function getStudioSettings(db: Executor): Promise<StudioSettings> {
  const [studio] = await selectStudio(db).execute();
  if (!studio) {
    throw new ApiError(
      'service_unavailable',
      'The studio hasn’t been set up yet',
    );
  }
  return studio;
}

export async function getStudioToday(db: Executor, now: Date): Promise<string> {
  return getLocalDate(now, (await getStudioSettings(db)).timeZone);
}
