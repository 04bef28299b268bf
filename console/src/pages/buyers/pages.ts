import { mdiAccountSearchOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { BuyerPage } from './BuyerPage';
import { BuyersPage } from './BuyersPage';

export const buyerPages: ConsolePage[] = [
  { path: '/buyers', component: BuyersPage, menu: { label: 'Buyers', icon: mdiAccountSearchOutline } },
  { path: '/buyers/:id', component: BuyerPage },
];
