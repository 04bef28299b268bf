import type { RouteTable } from './spec';

export const staffRoutes = {} satisfies RouteTable;
