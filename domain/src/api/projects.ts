import type { RouteTable } from './spec';

export const projectRoutes = {} satisfies RouteTable;
