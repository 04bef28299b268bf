import { mdiFileDocumentOutline } from '@mdi/js';
import type { ConsolePage } from '../../shell/pages';
import { BookingPage } from './BookingPage';
import { BookingsPage } from './BookingsPage';

export const bookingPages: ConsolePage[] = [
  { path: '/bookings', component: BookingsPage, menu: { label: 'Bookings', icon: mdiFileDocumentOutline } },
  { path: '/bookings/:id', component: BookingPage },
];
