import type { Appointment } from '@featherline/contract/appointments';
import type { SignInChannel } from '@featherline/contract/auth';
import type { BrowStyle, FaceShape } from '@featherline/contract/browTryOns';
import type { Client, ClientPerson } from '@featherline/contract/clients';
import type { FamilyMember } from '@featherline/contract/familyMembers';
import type { FaqEntry } from '@featherline/contract/faq';
import type { Perk, PointsChange } from '@featherline/contract/rewards';
import type { Service } from '@featherline/contract/services';
import type { StaffMember } from '@featherline/contract/staffMembers';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ClientTabRoutes = {
  Home: undefined;
  Visits: undefined;
  TryBrows: undefined;
  Rewards: undefined;
  Account: undefined;
};

export type StaffTabRoutes = {
  Today: undefined;
  Clients: undefined;
  Services: undefined;
  Team: undefined;
  More: undefined;
};

/** The day and staff member that were open when staff started a booking. */
type StaffBookingDefaults = { date?: string; staffId?: string };
type StaffBookingParams = StaffBookingDefaults & {
  clientId: string;
  personId?: string;
};

export type StackRoutes = {
  Welcome: undefined;
  SignInCode: { identifier: string };
  ProfileSetup: undefined;

  ClientTabs: NavigatorScreenParams<ClientTabRoutes> | undefined;
  BookPerson: undefined;
  BookService: undefined;
  BookTime: { serviceId: string };
  BookConfirm: { hold: Appointment };
  Booked: { appointment: Appointment };
  Appointment: { appointmentId: string };
  ReviewForm: { appointment: Appointment };
  BrowRecommendation: { browStyle: BrowStyle; faceShape: FaceShape };
  Family: undefined;
  FamilyMemberForm: {
    familyMember?: FamilyMember;
    selectsForBooking?: boolean;
  };
  ProfileForm: undefined;
  SignInDetails: undefined;
  IdentifierChange: { channel: SignInChannel };
  NotificationSettings: undefined;
  Studio: undefined;
  Privacy: undefined;
  Chat: undefined;

  StaffTabs: NavigatorScreenParams<StaffTabRoutes> | undefined;
  FlaggedAppointments: undefined;
  StaffAppointment: { appointmentId: string };
  MoveAppointment: { appointment: Appointment; clientId: string };
  StaffBookClient: StaffBookingDefaults;
  StaffBookPerson: StaffBookingParams;
  StaffBookFamilyMember: StaffBookingParams;
  StaffBookService: StaffBookingParams;
  StaffBookTime: StaffBookingParams & { serviceId: string };
  Client: { clientId: string };
  ClientForm: { client?: Client; booking?: StaffBookingDefaults };
  MergeClient: { client: Client };
  ClientPoints: { clientId: string };
  PointsChangeForm: { clientId: string; reason: PointsChange['reason'] };
  StaffNoteForm: { clientId: string; person: ClientPerson };
  PatchTestForm: { clientId: string; personId: string };
  ServiceForm: { service?: Service };
  NewStaffMember: undefined;
  StaffMember: { staffId: string };
  StaffMemberForm: { staffMember: StaffMember };
  WeeklyHoursForm: { staffMember: StaffMember };
  DaysOffForm: { staffMember?: StaffMember };
  TimeOffForm: { staffMember?: StaffMember };
  StudioForm: undefined;
  Perks: undefined;
  PerkForm: { perk?: Perk };
  Reviews: undefined;
  FaqEntries: undefined;
  FaqEntryForm: { entry?: FaqEntry };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
