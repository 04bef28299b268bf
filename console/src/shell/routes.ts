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
import type { StaffRoute } from '../hooks/useAccess';
import { AgenciesPage } from '../pages/accounts/AgenciesPage';
import { AgentPage } from '../pages/accounts/AgentPage';
import { AgentsPage } from '../pages/accounts/AgentsPage';
import { TextsPage } from '../pages/accounts/TextsPage';
import { BookingPage } from '../pages/billing/BookingPage';
import { BookingsPage } from '../pages/billing/BookingsPage';
import { PayoutRunPage } from '../pages/billing/PayoutRunPage';
import { PayoutRunsPage } from '../pages/billing/PayoutRunsPage';
import { BuyerPage } from '../pages/buyers/BuyerPage';
import { BuyersPage } from '../pages/buyers/BuyersPage';
import { EnquiryImportPage } from '../pages/buyers/EnquiryImportPage';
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
  /** Its main API route. Only a member who may call that sees the page. */
  needs: StaffRoute;
  /** Its entry in the side menu; `icon` is a path from @mdi/js. */
  menu?: { label: string; icon: string };
}

/** In the menu's order. */
export const ROUTES: ConsoleRoute[] = [
  {
    path: '/',
    component: OverviewPage,
    needs: 'GET /ops/waiting',
    menu: { label: 'Overview', icon: mdiViewDashboardOutline },
  },
  {
    path: '/board',
    component: LiveBoardPage,
    needs: 'GET /ops/board',
    menu: { label: 'Live board', icon: mdiTimerOutline },
  },
  {
    path: '/agents',
    component: AgentsPage,
    needs: 'GET /ops/agents',
    menu: { label: 'Agents', icon: mdiAccountTieOutline },
  },
  { path: '/agents/:id', component: AgentPage, needs: 'GET /ops/agents/{id}' },
  {
    path: '/buyers',
    component: BuyersPage,
    needs: 'GET /ops/buyers',
    menu: { label: 'Buyers', icon: mdiAccountSearchOutline },
  },
  { path: '/buyers/import', component: EnquiryImportPage, needs: 'POST /ops/buyers/import' },
  { path: '/buyers/:id', component: BuyerPage, needs: 'GET /ops/buyers/{id}' },
  {
    path: '/leads',
    component: LeadsPage,
    needs: 'GET /ops/leads',
    menu: { label: 'Leads', icon: mdiAccountGroupOutline },
  },
  { path: '/leads/:id', component: LeadPage, needs: 'GET /ops/leads/{id}' },
  {
    path: '/registrations',
    component: RegistrationsPage,
    needs: 'GET /ops/registrations',
    menu: { label: 'Own clients', icon: mdiAccountCheckOutline },
  },
  {
    path: '/projects',
    component: ProjectsPage,
    needs: 'POST /ops/projects',
    menu: { label: 'Projects', icon: mdiOfficeBuildingOutline },
  },
  { path: '/projects/import', component: SheetImportPage, needs: 'POST /ops/projects/import' },
  { path: '/projects/register', component: RegisterImportPage, needs: 'GET /ops/register' },
  { path: '/projects/:id', component: ProjectPage, needs: 'GET /ops/projects/{id}' },
  {
    path: '/cost-rates',
    component: CostRatesPage,
    needs: 'GET /ops/cost-rates',
    menu: { label: 'Cost rates', icon: mdiCalculatorVariantOutline },
  },
  {
    path: '/bookings',
    component: BookingsPage,
    needs: 'GET /ops/bookings',
    menu: { label: 'Bookings', icon: mdiFileDocumentOutline },
  },
  { path: '/bookings/:id', component: BookingPage, needs: 'GET /ops/bookings/{id}' },
  {
    path: '/payout-runs',
    component: PayoutRunsPage,
    needs: 'GET /ops/payout-runs',
    menu: { label: 'Payout runs', icon: mdiBankTransfer },
  },
  { path: '/payout-runs/:id', component: PayoutRunPage, needs: 'GET /ops/payout-runs/{id}' },
  {
    path: '/agencies',
    component: AgenciesPage,
    needs: 'GET /ops/agencies',
    menu: { label: 'Agencies', icon: mdiDomain },
  },
  {
    path: '/training',
    component: TrainingPage,
    needs: 'GET /ops/training',
    menu: { label: 'Training', icon: mdiSchoolOutline },
  },
  {
    path: '/milestones',
    component: MilestonesPage,
    needs: 'GET /ops/milestones',
    menu: { label: 'Milestones', icon: mdiGiftOutline },
  },
  {
    path: '/texts',
    component: TextsPage,
    needs: 'GET /ops/texts/failed',
    menu: { label: 'Failed texts', icon: mdiMessageAlertOutline },
  },
  {
    path: '/staff',
    component: StaffPage,
    needs: 'GET /ops/staff',
    menu: { label: 'Staff', icon: mdiBadgeAccountOutline },
  },
  {
    path: '/settings',
    component: SettingsPage,
    needs: 'PUT /ops/settings',
    menu: { label: 'Settings', icon: mdiCogOutline },
  },
  {
    path: '/log',
    component: StaffLogPage,
    needs: 'GET /ops/log',
    menu: { label: 'Staff log', icon: mdiHistory },
  },
];
