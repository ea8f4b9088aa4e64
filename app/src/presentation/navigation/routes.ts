import type { Appointment } from '@featherline/contract/appointments';
import type { SignInChannel } from '@featherline/contract/auth';
import type { FamilyMember } from '@featherline/contract/familyMembers';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ClientTabRoutes = {
  Home: undefined;
  Visits: undefined;
  Rewards: undefined;
  Account: undefined;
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

  StaffAppointment: { appointmentId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
