import type {
  Appointment,
  AppointmentPeriod,
} from '@featherline/contract/appointments';
import type { ChatChip, Intent } from '@featherline/contract/chat';
import type { FaqEntryDetails } from '@featherline/contract/faq';
import type { Rewards } from '@featherline/contract/rewards';
import type { Service } from '@featherline/contract/services';
import type { WorkingHours } from '../slots/availability';
import type { Interval } from '../slots/intervals';
import type { StudioSettings } from '../studio/settings';

export type MenuService = Pick<
  Service,
  | 'id'
  | 'name'
  | 'category'
  | 'durationMin'
  | 'priceCents'
  | 'description'
  | 'preparation'
  | 'aftercare'
  | 'requiresPatchTest'
>;

/** The active services and the FAQ. It stays the same object until either changes. */
export interface Catalog {
  services: MenuService[];
  faqEntries: FaqEntryDetails[];
}

export interface StudioSchedule {
  staffHours: WorkingHours[];
  closures: Interval[];
}

/** What a reply was about, which a follow-up question can refer to. */
export interface Topic {
  intent: Intent;
  serviceIds: string[];
}

/** The data that an answer may use. Few questions need the parts behind functions, so those load on demand. */
export interface AssistantContext {
  /** The current date in the studio's time zone. */
  today: string;
  studio: StudioSettings;
  catalog: Catalog;
  previousTopic: Topic | undefined;
  getSchedule(): Promise<StudioSchedule>;
  getRewards(): Promise<Rewards>;
  listAppointments(period: AppointmentPeriod): Promise<Appointment[]>;
}

export interface AssistantReply extends Topic {
  text: string;
  chips: ChatChip[];
}

export interface Assistant {
  answerQuestion(
    text: string,
    context: AssistantContext,
  ): Promise<AssistantReply>;
}
