import type { Screens } from '../../navigation/params';

export type BookingParams = { Bookings: undefined };

export const bookingScreens: Screens<BookingParams> = {
  Bookings: { title: 'Bookings', component: () => null },
};
