import type { ServiceCategory } from '@featherline/contract/services';
import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import { addDays, getLocalDate } from '@featherline/contract/time/localTime';
import type { AppointmentRow } from '../../db/schema/appointments';
import { getLastBookableDate } from '../slots/availability';

const REVIEW_INVITE_MS = 7 * DAY_MS;

/** A completed or upcoming appointment of the account. */
export interface RecentAppointment extends Pick<
  AppointmentRow,
  | 'id'
  | 'personId'
  | 'status'
  | 'startAt'
  | 'reviewInviteDismissed'
  | 'rebookingDismissed'
> {
  category: ServiceCategory;
  rebookIntervalDays: number | null;
  hasReview: boolean;
  /** False when the service is inactive, the family member is removed, or a patch test reaction blocks it. */
  isRebookable: boolean;
}

export type SuggestionChoice = { appointmentId: string } & (
  { type: 'review' } | { type: 'rebooking'; dueDate: string }
);

function chooseReviewInvite(
  recentAppointments: RecentAppointment[],
  now: Date,
): SuggestionChoice | undefined {
  const appointment = recentAppointments.find(
    ({ status, hasReview, reviewInviteDismissed, startAt }) =>
      status === 'completed' &&
      !hasReview &&
      !reviewInviteDismissed &&
      now < addMilliseconds(startAt, REVIEW_INVITE_MS),
  );
  return appointment && { type: 'review', appointmentId: appointment.id };
}

/** Whether the person has an upcoming appointment in the same category, or a later one with its own interval. */
function isSuperseded(
  appointment: RecentAppointment,
  recentAppointments: RecentAppointment[],
): boolean {
  return recentAppointments.some(
    other =>
      other.personId === appointment.personId &&
      other.category === appointment.category &&
      (other.status === 'booked' ||
        (other.rebookIntervalDays !== null &&
          other.startAt > appointment.startAt)),
  );
}

function chooseRebooking(
  recentAppointments: RecentAppointment[],
  now: Date,
  timeZone: string,
): SuggestionChoice | undefined {
  const lastBookableDate = getLastBookableDate(now.getTime(), timeZone);
  const rebookings = recentAppointments.flatMap(appointment => {
    const {
      id,
      status,
      startAt,
      rebookIntervalDays,
      isRebookable,
      rebookingDismissed,
    } = appointment;
    if (
      status !== 'completed' ||
      !rebookIntervalDays ||
      !isRebookable ||
      rebookingDismissed ||
      isSuperseded(appointment, recentAppointments)
    ) {
      return [];
    }
    return {
      type: 'rebooking',
      appointmentId: id,
      dueDate: addDays(getLocalDate(startAt, timeZone), rebookIntervalDays),
    } as const;
  });
  return rebookings
    .filter(({ dueDate }) => dueDate <= lastBookableDate)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate))[0];
}

/** Invites a review for a week after a visit, and otherwise suggests the rebooking that is due first. */
export function chooseSuggestion(
  recentAppointments: RecentAppointment[],
  now: Date,
  timeZone: string,
): SuggestionChoice | undefined {
  return (
    chooseReviewInvite(recentAppointments, now) ??
    chooseRebooking(recentAppointments, now, timeZone)
  );
}
