import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AgencyParams } from '../screens/agency/screens';
import type { BookingParams } from '../screens/bookings/screens';
import type { ClientParams } from '../screens/clients/screens';
import type { HomeParams } from '../screens/home/screens';
import type { LeaderboardParams } from '../screens/leaderboard/screens';
import type { LeadParams } from '../screens/leads/screens';
import type { ProfileParams } from '../screens/profile/screens';
import type { ProjectParams } from '../screens/projects/screens';
import type { TrainingParams } from '../screens/training/screens';

/** Parameters are strings, because on the web they live in the address. */
export type ScreenParams = HomeParams &
  LeadParams &
  ClientParams &
  ProjectParams &
  BookingParams &
  TrainingParams &
  LeaderboardParams &
  AgencyParams &
  ProfileParams & { More: undefined };

export type TabParams = Record<
  'HomeTab' | 'LeadsTab' | 'ProjectsTab' | 'BookingsTab' | 'MoreTab',
  NavigatorScreenParams<ScreenParams> | undefined
>;

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams & TabParams,
  Name
>;

/** A feature's screens. The titles stand in the header. */
export type Screens<Params> = {
  [Name in keyof Params & keyof ScreenParams]: {
    title: string;
    component: ComponentType<ScreenProps<Name>>;
    HeaderRight?: ComponentType;
  };
};
