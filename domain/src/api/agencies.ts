import type { RouteTable } from './spec';

export const agencyRoutes = {} satisfies RouteTable;
