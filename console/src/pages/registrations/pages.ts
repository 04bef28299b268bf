import { mdiAccountCheckOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { RegistrationsPage } from './RegistrationsPage';

export const registrationPages: ConsolePage[] = [
  {
    path: '/registrations',
    component: RegistrationsPage,
    menu: { label: 'Own clients', icon: mdiAccountCheckOutline },
  },
];
