import type { EventTable, RouteTable } from './spec';

export const queueRoutes = {} satisfies RouteTable;

export const queueEvents = {} satisfies EventTable;
