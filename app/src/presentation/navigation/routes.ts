import type { Appointment } from '@featherline/contract/appointments';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ClientTabRoutes = {
  Home: undefined;
  Visits: undefined;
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
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
