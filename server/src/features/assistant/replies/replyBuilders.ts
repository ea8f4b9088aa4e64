import type { Intent } from '@featherline/contract/chat';
import type { AssistantContext } from '../assistant';
import { buildAppointmentsReply, buildChangeReply } from './appointmentReplies';
import { buildAftercareReply, buildPreparationReply } from './careReplies';
import { buildHoursReply } from './hoursReply';
import {
  buildBookingReply,
  buildDurationReply,
  buildPriceReply,
  buildServiceInfoReply,
} from './menuReplies';
import type { Question, Reply } from './reply';
import { buildRewardsReply } from './rewardsReply';
import {
  buildCancellationPolicyReply,
  buildContactReply,
  buildFamilyReply,
  buildGreetingReply,
  buildLatePolicyReply,
  buildLocationReply,
  buildMedicalReply,
  buildOutOfScopeReply,
} from './studioReplies';

export const replyBuildersByIntent: Record<
  Intent,
  (question: Question, context: AssistantContext) => Reply | Promise<Reply>
> = {
  price: buildPriceReply,
  duration: buildDurationReply,
  service_info: buildServiceInfoReply,
  hours: buildHoursReply,
  location: buildLocationReply,
  aftercare: buildAftercareReply,
  preparation: buildPreparationReply,
  cancellation_policy: buildCancellationPolicyReply,
  late_policy: buildLatePolicyReply,
  book_appointment: buildBookingReply,
  list_appointments: buildAppointmentsReply,
  reschedule_or_cancel: buildChangeReply,
  rewards: buildRewardsReply,
  family: buildFamilyReply,
  medical: buildMedicalReply,
  contact: buildContactReply,
  greeting: buildGreetingReply,
  out_of_scope: buildOutOfScopeReply,
};
