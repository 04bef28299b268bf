import { mdiDomain } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { AgenciesPage } from './AgenciesPage';

export const agencyPages: ConsolePage[] = [
  { path: '/agencies', component: AgenciesPage, menu: { label: 'Agencies', icon: mdiDomain } },
];
