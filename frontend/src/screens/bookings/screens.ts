import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type BookingParams = {
  Bookings: undefined;
  InvoiceForm: { booking_id: string };
  InvoicePdf: { id: string };
};

export const bookingScreens: Screens<BookingParams> = {
  Bookings: { title: 'Bookings', component: onDemand(() => import('./Bookings')) },
  InvoiceForm: { title: 'New invoice', component: onDemand(() => import('./InvoiceForm')) },
  InvoicePdf: { title: 'Invoice', component: onDemand(() => import('./InvoicePdf')) },
};
