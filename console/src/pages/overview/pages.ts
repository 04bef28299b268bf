import { mdiViewDashboardOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { WaitingPage } from './WaitingPage';

export const overviewPages: ConsolePage[] = [
  { path: '/', component: WaitingPage, menu: { label: 'Waiting', icon: mdiViewDashboardOutline } },
];
