import type { RouteTable } from './spec';

export const presalesRoutes = {} satisfies RouteTable;
