import type { RouteTable } from './spec';

export const profileRoutes = {} satisfies RouteTable;
