import { mdiBadgeAccountOutline, mdiCogOutline, mdiHistory } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { PlatformPage } from './PlatformPage';
import { StaffLogPage } from './StaffLogPage';
import { StaffPage } from './StaffPage';

export const adminPages: ConsolePage[] = [
  {
    path: '/staff',
    component: StaffPage,
    menu: { label: 'Staff', icon: mdiBadgeAccountOutline, adminOnly: true },
  },
  {
    path: '/settings',
    component: PlatformPage,
    menu: { label: 'Settings', icon: mdiCogOutline, adminOnly: true },
  },
  { path: '/log', component: StaffLogPage, menu: { label: 'Staff log', icon: mdiHistory, adminOnly: true } },
];
