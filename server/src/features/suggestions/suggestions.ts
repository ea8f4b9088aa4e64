import { MAX_REBOOK_INTERVAL_DAYS } from '@featherline/contract/services';
import type {
  CurrentSuggestion,
  DismissSuggestionRequest,
} from '@featherline/contract/suggestions';
import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import { and, desc, eq, gt, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Executor } from '../../db/connection';
import { familyMembers } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { reviews } from '../../db/schema/rewards';
import { services } from '../../db/schema/studio';
import { requireRecord } from '../../http/ApiError';
import { getAppointment } from '../appointments/appointmentDetails';
import { isUpcoming } from '../appointments/appointmentSql';
import { hasBlockingReaction } from '../patchTests/patchTestConditions';
import { getStudioSettings } from '../studio/settings';
import { chooseSuggestion } from './suggestionRules';

// Covers the longest rebooking interval, and a month beyond its due date.
const HISTORY_PERIOD_MS = (MAX_REBOOK_INTERVAL_DAYS + 30) * DAY_MS;

const selectRecentAppointments = defineQuery(db =>
  db
    .select({
      id: appointments.id,
      personId: appointments.personId,
      status: appointments.status,
      startAt: appointments.startAt,
      reviewInviteDismissed: appointments.reviewInviteDismissed,
      rebookingDismissed: appointments.rebookingDismissed,
      category: services.category,
      rebookIntervalDays: services.rebookIntervalDays,
      hasReview: sql<boolean>`${reviews.id} is not null`,
      isRebookable: sql<boolean>`${services.active} and ${familyMembers.deleted} is not true and not ${hasBlockingReaction(appointments.personId)}`,
    })
    .from(appointments)
    .innerJoin(services, eq(services.id, appointments.serviceId))
    .leftJoin(reviews, eq(reviews.appointmentId, appointments.id))
    .leftJoin(familyMembers, eq(familyMembers.id, appointments.familyMemberId))
    .where(
      and(
        eq(appointments.ownerId, sql.placeholder('ownerId')),
        gt(appointments.startAt, sql.placeholder('from')),
        or(
          eq(appointments.status, 'completed'),
          isUpcoming(sql.placeholder('now')),
        ),
      ),
    )
    .orderBy(desc(appointments.startAt))
    .prepare('select_recent_appointments'),
);

export async function getCurrentSuggestion(
  { db, clock }: ServerContext,
  ownerId: string,
): Promise<CurrentSuggestion> {
  const now = clock.getTime();
  const [recentAppointments, { timeZone }] = await Promise.all([
    selectRecentAppointments(db).execute({
      ownerId,
      now,
      from: addMilliseconds(now, -HISTORY_PERIOD_MS),
    }),
    getStudioSettings(db),
  ]);
  const choice = chooseSuggestion(recentAppointments, now, timeZone);
  return {
    suggestion: choice
      ? {
          ...choice,
          appointment: await getAppointment(db, choice.appointmentId),
        }
      : null,
  };
}

export async function dismissSuggestion(
  db: Executor,
  ownerId: string,
  { type, appointmentId }: DismissSuggestionRequest,
): Promise<void> {
  const [appointment] = await db
    .update(appointments)
    .set(
      type === 'review'
        ? { reviewInviteDismissed: true }
        : { rebookingDismissed: true },
    )
    .where(
      and(
        eq(appointments.id, appointmentId),
        eq(appointments.ownerId, ownerId),
      ),
    )
    .returning({ id: appointments.id });
  requireRecord(appointment, 'visit');
}
