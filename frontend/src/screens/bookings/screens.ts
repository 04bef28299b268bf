import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';

export type BookingParams = {
  Bookings: undefined;
  InvoiceForm: { booking_id: string };
  InvoicePdf: { id: string };
};

export const bookingScreens: Screens<BookingParams> = {
  Bookings: { title: 'Bookings', component: deferred('Bookings') },
  InvoiceForm: { title: 'New invoice', component: deferred('InvoiceForm') },
  InvoicePdf: { title: 'Invoice', component: deferred('InvoicePdf') },
};
