import type { ComponentType } from 'react';
import { Home } from '../screens/home/Home';
import { InboxBell } from '../screens/home/InboxBell';
import { lazyScreen } from './lazyScreen';
import type { ScreenParams, ScreenProps } from './params';

type Screens = {
  [Name in keyof ScreenParams]: {
    title: string;
    component: ComponentType<ScreenProps<Name>>;
    HeaderRight?: ComponentType;
  };
};

export const SCREENS: Screens = {
  Home: { title: 'Home', component: Home, HeaderRight: InboxBell },
  YourTurns: { title: 'Your turns', component: lazyScreen('YourTurns') },
  OfferCheck: { title: 'Will I get offers?', component: lazyScreen('OfferCheck') },
  OfferHours: { title: 'Offer hours', component: lazyScreen('OfferHours') },
  Inbox: { title: 'Inbox', component: lazyScreen('Inbox') },
  LeadsList: { title: 'Leads', component: lazyScreen('LeadsList') },
  LeadDetail: { title: 'Lead', component: lazyScreen('LeadDetail') },
  Chat: { title: 'Chat', component: lazyScreen('Chat') },
  VisitSlip: { title: 'Visit slip', component: lazyScreen('VisitSlip') },
  RegisterClient: { title: 'Register own client', component: lazyScreen('RegisterClient') },
  ProjectsList: { title: 'Projects', component: lazyScreen('ProjectsList') },
  ProjectDetail: { title: 'Project', component: lazyScreen('ProjectDetail') },
  ProjectPictures: { title: 'Pictures', component: lazyScreen('ProjectPictures') },
  CompareProjects: { title: 'Compare', component: lazyScreen('CompareProjects') },
  Bookings: { title: 'Bookings', component: lazyScreen('Bookings') },
  InvoiceForm: { title: 'New invoice', component: lazyScreen('InvoiceForm') },
  InvoicePdf: { title: 'Invoice', component: lazyScreen('InvoicePdf') },
  Training: { title: 'Training', component: lazyScreen('Training') },
  Lesson: { title: 'Training', component: lazyScreen('Lesson') },
  Leaderboard: { title: 'Leaderboard', component: lazyScreen('Leaderboard') },
  Agency: { title: 'Agency', component: lazyScreen('Agency') },
  Profile: { title: 'Profile', component: lazyScreen('Profile') },
  Help: { title: 'Help', component: lazyScreen('Help') },
  More: { title: 'More', component: lazyScreen('More') },
};

export const SCREEN_NAMES = Object.keys(SCREENS) as (keyof ScreenParams)[];

export const TABS = [
  { name: 'HomeTab', first: 'Home', icon: 'home', path: '' },
  { name: 'LeadsTab', first: 'LeadsList', icon: 'account-group', path: 'leads' },
  { name: 'ProjectsTab', first: 'ProjectsList', icon: 'office-building', path: 'projects' },
  { name: 'BookingsTab', first: 'Bookings', icon: 'file-document', path: 'bookings' },
  { name: 'MoreTab', first: 'More', icon: 'dots-horizontal-circle', path: 'more' },
] as const;
