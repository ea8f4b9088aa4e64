import type {
  Appointment,
  AppointmentPeriod,
} from '@featherline/contract/appointments';
import {
  formatDateTime,
  formatStudioDate,
} from '@featherline/contract/formatting/studioTime';
import { getLocalDate } from '@featherline/contract/time/localTime';
import type { AssistantContext } from '../assistant';
import { hasWord } from '../language/terms';
import { matchDates } from '../matching/dateMatcher';
import {
  BOOK_CHIP,
  joinParagraphs,
  type Question,
  type Reply,
  VISITS_CHIP,
} from './reply';

const MAX_LISTED_APPOINTMENTS = 3;
const HISTORY_WORDS = ['history', 'past', 'previous'];
const LAST_VISIT_WORDS = ['last', 'ago', 'since', 'recent'];

const NO_UPCOMING_APPOINTMENTS_REPLY: Reply = {
  text: 'You have no upcoming visits. Would you like to book one?',
  chips: [BOOK_CHIP, VISITS_CHIP],
};

/** Lists the client's appointments, nearest first, without those that were cancelled or missed. */
export async function listKeptAppointments(
  context: AssistantContext,
  period: AppointmentPeriod,
): Promise<Appointment[]> {
  return (await context.listAppointments(period)).filter(
    ({ status }) => status === 'booked' || status === 'completed',
  );
}

function describeAppointment({
  serviceName,
  staffName,
  personId,
  ownerId,
  personName,
}: Appointment): string {
  const person = personId === ownerId ? '' : ` for ${personName}`;
  return `${serviceName}${person} with ${staffName}`;
}

function formatAppointmentList(
  heading: string,
  appointments: Appointment[],
  formatStart: (start: string) => string,
): string {
  return joinParagraphs(
    heading,
    ...appointments
      .slice(0, MAX_LISTED_APPOINTMENTS)
      .map(
        appointment =>
          `${formatStart(appointment.start)}\n${describeAppointment(appointment)}`,
      ),
    appointments.length > MAX_LISTED_APPOINTMENTS &&
      'The rest are under Visits.',
  );
}

/** Whether the appointment is for a service that the question mentions. Any is, when it mentions none. */
function isMentionedService(
  { serviceId }: Appointment,
  { serviceMatch: { named, inCategory } }: Question,
): boolean {
  const services = named.length > 0 ? named : inCategory;
  return services.length === 0 || services.some(({ id }) => id === serviceId);
}

async function buildPastReply(
  question: Question,
  context: AssistantContext,
): Promise<Reply> {
  const appointments = (await listKeptAppointments(context, 'past')).filter(
    appointment => isMentionedService(appointment, question),
  );
  const [latest] = appointments;
  if (!latest) {
    return {
      text: 'I can’t find a past visit like that on your account.',
      chips: [VISITS_CHIP],
    };
  }
  const formatStart = (start: string): string =>
    formatStudioDate(start, context.studio.timeZone, 'withYear');
  return {
    text: hasWord(question.terms, ...LAST_VISIT_WORDS)
      ? `Your last one was ${describeAppointment(latest)} on ${formatStart(latest.start)}.`
      : formatAppointmentList('Your latest visits:', appointments, formatStart),
    chips: [VISITS_CHIP],
    serviceIds: [latest.serviceId],
  };
}

async function buildUpcomingReply(
  question: Question,
  context: AssistantContext,
): Promise<Reply> {
  const { timeZone } = context.studio;
  const dates = matchDates(question.terms, context.today);
  const upcoming = await context.listAppointments('upcoming');
  const matches = upcoming.filter(
    appointment =>
      isMentionedService(appointment, question) &&
      (dates.length === 0 ||
        dates.includes(getLocalDate(appointment.start, timeZone))),
  );
  const appointments = matches.length > 0 ? matches : upcoming;
  const [next] = appointments;
  if (!next) {
    return NO_UPCOMING_APPOINTMENTS_REPLY;
  }
  return {
    text: formatAppointmentList(
      matches.length > 0
        ? 'Here’s what you have coming up:'
        : 'I can’t find that visit, but you do have:',
      appointments,
      start => formatDateTime(start, timeZone),
    ),
    chips: [VISITS_CHIP],
    serviceIds: [next.serviceId],
  };
}

export function buildAppointmentsReply(
  question: Question,
  context: AssistantContext,
): Promise<Reply> {
  return hasWord(question.terms, ...HISTORY_WORDS, ...LAST_VISIT_WORDS)
    ? buildPastReply(question, context)
    : buildUpcomingReply(question, context);
}

export async function buildChangeReply(
  _question: Question,
  context: AssistantContext,
): Promise<Reply> {
  const upcoming = await context.listAppointments('upcoming');
  return {
    text: joinParagraphs(
      upcoming.length > 0
        ? 'No problem. I can’t change a visit for you, but you can open it under Visits and tap Reschedule or Cancel.'
        : 'You have no upcoming visits right now. When you do, open one under Visits to reschedule or cancel it.',
      context.studio.cancellationPolicy,
    ),
    chips: [VISITS_CHIP],
  };
}
