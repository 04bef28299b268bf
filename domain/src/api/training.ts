import type { RouteTable } from './spec';

export const trainingRoutes = {} satisfies RouteTable;
