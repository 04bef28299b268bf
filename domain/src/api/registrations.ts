import type { RouteTable } from './spec';

export const registrationRoutes = {} satisfies RouteTable;
