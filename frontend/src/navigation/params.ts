import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LeadTab } from '@rel/domain/rules/leadWork';

// Screens and hooks import this file, so it imports nothing of the app.

/** Parameters are strings, because on the web they live in the address. */
export type ScreenParams = {
  Home: undefined;
  YourTurns: undefined;
  OfferCheck: undefined;
  OfferHours: undefined;
  Inbox: undefined;
  LeadsList: { tab?: LeadTab } | undefined;
  LeadDetail: { id: string };
  Chat: { id: string };
  VisitSlip: { id: string };
  RegisterClient: { project_id?: string } | undefined;
  ProjectsList: undefined;
  ProjectDetail: { id: string };
  /** `at` is the picture to open on, counted from 0. */
  ProjectPictures: { id: string; at?: string };
  /** `ids` are two or three, joined by commas. */
  CompareProjects: { ids: string };
  Bookings: undefined;
  InvoiceForm: { booking_id: string };
  InvoicePdf: { id: string };
  Training: undefined;
  Lesson: { id: string };
  Leaderboard: undefined;
  Agency: undefined;
  Profile: undefined;
  Help: undefined;
  More: undefined;
};

export type TabParams = Record<
  'HomeTab' | 'LeadsTab' | 'ProjectsTab' | 'BookingsTab' | 'MoreTab',
  NavigatorScreenParams<ScreenParams> | undefined
>;

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams & TabParams,
  Name
>;
