import { mdiAccountGroupOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { LeadPage } from './LeadPage';
import { LeadsPage } from './LeadsPage';

export const leadPages: ConsolePage[] = [
  { path: '/leads', component: LeadsPage, menu: { label: 'Leads', icon: mdiAccountGroupOutline } },
  { path: '/leads/:id', component: LeadPage },
];
