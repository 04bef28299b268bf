import { agencyScreens } from '../screens/agency/screens';
import { bookingScreens } from '../screens/bookings/screens';
import { clientScreens } from '../screens/clients/screens';
import { homeScreens } from '../screens/home/screens';
import { leaderboardScreens } from '../screens/leaderboard/screens';
import { leadScreens } from '../screens/leads/screens';
import { More } from '../screens/more/More';
import { profileScreens } from '../screens/profile/screens';
import { projectScreens } from '../screens/projects/screens';
import { trainingScreens } from '../screens/training/screens';
import type { ScreenParams, Screens } from './params';

export const SCREENS: Screens<ScreenParams> = {
  ...homeScreens,
  ...leadScreens,
  ...clientScreens,
  ...projectScreens,
  ...bookingScreens,
  ...trainingScreens,
  ...leaderboardScreens,
  ...agencyScreens,
  ...profileScreens,
  More: { title: 'More', component: More },
};

export const SCREEN_NAMES = Object.keys(SCREENS) as (keyof ScreenParams)[];

export const TABS = [
  { name: 'HomeTab', first: 'Home', icon: 'home', path: '' },
  { name: 'LeadsTab', first: 'LeadsList', icon: 'account-group', path: 'leads' },
  { name: 'ProjectsTab', first: 'ProjectsList', icon: 'office-building', path: 'projects' },
  { name: 'BookingsTab', first: 'Bookings', icon: 'file-document', path: 'bookings' },
  { name: 'MoreTab', first: 'More', icon: 'dots-horizontal-circle', path: 'more' },
] as const;
