import type { RouteTable } from './spec';

export const bookingRoutes = {} satisfies RouteTable;
