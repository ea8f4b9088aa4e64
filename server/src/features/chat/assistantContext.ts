import { addMilliseconds, HOUR_MS } from '@featherline/contract/time/durations';
import { getInstant, getLocalDate } from '@featherline/contract/time/localTime';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Executor } from '../../db/connection';
import { chatMessages } from '../../db/schema/chat';
import { listAppointments } from '../appointments/listAppointments';
import type {
  AssistantContext,
  StudioSchedule,
  Topic,
} from '../assistant/assistant';
import { getRewards } from '../rewards/rewards';
import { listTimeOff } from '../schedule/timeOff';
import { parseInterval } from '../slots/intervals';
import { listActiveStaffHours } from '../staffMembers/staffMembers';
import { getStudioSettings } from '../studio/settings';
import { getCatalog } from './catalog';

/** A follow-up question can refer to one of this many latest replies, for this long. */
const TOPIC_REPLY_COUNT = 3;
const TOPIC_TIMEOUT_MS = HOUR_MS;

const selectRecentTopics = defineQuery(db =>
  db
    .select({
      intent: chatMessages.intent,
      serviceIds: chatMessages.serviceIds,
    })
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.userId, sql.placeholder('userId')),
        eq(chatMessages.role, 'assistant'),
        gt(chatMessages.createdAt, sql.placeholder('since')),
      ),
    )
    .orderBy(desc(chatMessages.sequenceNumber))
    .limit(TOPIC_REPLY_COUNT)
    .prepare('select_recent_chat_topics'),
);

async function getPreviousTopic(
  db: Executor,
  userId: string,
  now: Date,
): Promise<Topic | undefined> {
  const topics = await selectRecentTopics(db).execute({
    userId,
    since: addMilliseconds(now, -TOPIC_TIMEOUT_MS),
  });
  const intent = topics[0]?.intent;
  const serviceIds =
    topics.find(topic => topic.serviceIds.length > 0)?.serviceIds ?? [];
  return intent ? { intent, serviceIds } : undefined;
}

async function getSchedule(db: Executor, from: Date): Promise<StudioSchedule> {
  const [staffHours, timeOff] = await Promise.all([
    listActiveStaffHours(db),
    listTimeOff(db, from),
  ]);
  return {
    staffHours,
    closures: timeOff
      .filter(period => period.staffId === null)
      .map(parseInterval),
  };
}

export async function buildAssistantContext(
  context: ServerContext,
  userId: string,
): Promise<AssistantContext> {
  const { db, clock } = context;
  const now = clock.getTime();
  const [studio, catalog, previousTopic] = await Promise.all([
    getStudioSettings(db),
    getCatalog(db),
    getPreviousTopic(db, userId, now),
  ]);
  const today = getLocalDate(now, studio.timeZone);

  return {
    today,
    studio,
    catalog,
    previousTopic,
    getSchedule: () =>
      getSchedule(db, new Date(getInstant(today, '00:00', studio.timeZone))),
    getRewards: () => getRewards(db, userId),
    listAppointments: async period =>
      (await listAppointments(context, userId, { period })).items,
  };
}
