import {
  mdiAccountCheckOutline,
  mdiAccountGroupOutline,
  mdiAccountSearchOutline,
  mdiAccountTieOutline,
  mdiBadgeAccountOutline,
  mdiCalculatorVariantOutline,
  mdiBankTransfer,
  mdiCogOutline,
  mdiDomain,
  mdiFileDocumentOutline,
  mdiGiftOutline,
  mdiHistory,
  mdiMessageAlertOutline,
  mdiOfficeBuildingOutline,
  mdiSchoolOutline,
  mdiTimerOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import type { ComponentType } from 'react';
import { AgenciesPage } from '../pages/accounts/AgenciesPage';
import { AgentsPage } from '../pages/accounts/AgentsPage';
import { TextsPage } from '../pages/accounts/TextsPage';
import { BookingPage } from '../pages/billing/BookingPage';
import { BookingsPage } from '../pages/billing/BookingsPage';
import { PayoutRunPage } from '../pages/billing/PayoutRunPage';
import { PayoutRunsPage } from '../pages/billing/PayoutRunsPage';
import { BuyerPage } from '../pages/buyers/BuyerPage';
import { BuyersPage } from '../pages/buyers/BuyersPage';
import { RegistrationsPage } from '../pages/buyers/RegistrationsPage';
import { MilestonesPage } from '../pages/leaderboard/MilestonesPage';
import { LeadPage } from '../pages/leads/LeadPage';
import { LeadsPage } from '../pages/leads/LeadsPage';
import { CostRatesPage } from '../pages/projects/CostRatesPage';
import { ProjectPage } from '../pages/projects/ProjectPage';
import { ProjectsPage } from '../pages/projects/ProjectsPage';
import { RegisterImportPage } from '../pages/projects/RegisterImportPage';
import { SheetImportPage } from '../pages/projects/SheetImportPage';
import { LiveBoardPage } from '../pages/queue/LiveBoardPage';
import { OverviewPage } from '../pages/staff/OverviewPage';
import { SettingsPage } from '../pages/staff/SettingsPage';
import { StaffLogPage } from '../pages/staff/StaffLogPage';
import { StaffPage } from '../pages/staff/StaffPage';
import { TrainingPage } from '../pages/training/TrainingPage';

interface ConsoleRoute {
  /** Under /ops, such as "/leads/:id". */
  path: string;
  component: ComponentType;
  /** Its entry in the side menu; `icon` is a path from @mdi/js. */
  menu?: { label: string; icon: string; adminOnly?: true };
}

/** In the menu's order. */
export const ROUTES: ConsoleRoute[] = [
  { path: '/', component: OverviewPage, menu: { label: 'Waiting', icon: mdiViewDashboardOutline } },
  { path: '/board', component: LiveBoardPage, menu: { label: 'Live board', icon: mdiTimerOutline } },
  { path: '/agents', component: AgentsPage, menu: { label: 'Agents', icon: mdiAccountTieOutline } },
  { path: '/buyers', component: BuyersPage, menu: { label: 'Buyers', icon: mdiAccountSearchOutline } },
  { path: '/buyers/:id', component: BuyerPage },
  { path: '/leads', component: LeadsPage, menu: { label: 'Leads', icon: mdiAccountGroupOutline } },
  { path: '/leads/:id', component: LeadPage },
  {
    path: '/registrations',
    component: RegistrationsPage,
    menu: { label: 'Own clients', icon: mdiAccountCheckOutline },
  },
  { path: '/projects', component: ProjectsPage, menu: { label: 'Projects', icon: mdiOfficeBuildingOutline } },
  { path: '/projects/import', component: SheetImportPage },
  { path: '/projects/register', component: RegisterImportPage },
  { path: '/projects/:id', component: ProjectPage },
  {
    path: '/cost-rates',
    component: CostRatesPage,
    menu: { label: 'Cost rates', icon: mdiCalculatorVariantOutline },
  },
  { path: '/bookings', component: BookingsPage, menu: { label: 'Bookings', icon: mdiFileDocumentOutline } },
  { path: '/bookings/:id', component: BookingPage },
  { path: '/payout-runs', component: PayoutRunsPage, menu: { label: 'Payout runs', icon: mdiBankTransfer } },
  { path: '/payout-runs/:id', component: PayoutRunPage },
  { path: '/agencies', component: AgenciesPage, menu: { label: 'Agencies', icon: mdiDomain } },
  { path: '/training', component: TrainingPage, menu: { label: 'Training', icon: mdiSchoolOutline } },
  { path: '/milestones', component: MilestonesPage, menu: { label: 'Milestones', icon: mdiGiftOutline } },
  { path: '/texts', component: TextsPage, menu: { label: 'Failed texts', icon: mdiMessageAlertOutline } },
  {
    path: '/staff',
    component: StaffPage,
    menu: { label: 'Staff', icon: mdiBadgeAccountOutline, adminOnly: true },
  },
  {
    path: '/settings',
    component: SettingsPage,
    menu: { label: 'Settings', icon: mdiCogOutline, adminOnly: true },
  },
  { path: '/log', component: StaffLogPage, menu: { label: 'Staff log', icon: mdiHistory, adminOnly: true } },
];
