import { leadSchema } from '../schemas/lead';
import type { EventTable, RouteTable } from './spec';

export const leadRoutes = {
  'GET /leads/{id}': { summary: 'A lead with its buyer and project', access: 'agent', reply: leadSchema },
} satisfies RouteTable;

export const leadEvents = {} satisfies EventTable;
