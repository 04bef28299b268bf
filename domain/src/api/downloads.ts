import type { z } from 'zod';
import type { AllowedRoles } from '../rules/roles';
import type { pageQuery } from '../schemas/fields';
import { billingRoutes } from './billing';
import { buyerRoutes } from './buyers';
import { leadRoutes } from './leads';
import { projectRoutes } from './projects';
import { queueRoutes } from './queue';
import type { RouteTable } from './spec';

interface Download<Shape extends z.ZodRawShape> {
  summary: string;
  access: 'staff';
  roles: AllowedRoles;
  shows: [];
  query: z.ZodObject<Omit<Shape, keyof typeof pageQuery.shape>>;
  reply: 'raw';
}

/** A list's download has the list's roles and filters, and no pages. */
function downloadOf<Shape extends typeof pageQuery.shape>(
  name: string,
  { roles, query }: { roles: AllowedRoles; query: z.ZodObject<Shape> },
): Download<Shape> {
  const filters = (query as z.ZodObject).omit({ cursor: true, limit: true }) as Download<Shape>['query'];
  return {
    summary: `Download the list of ${name} as CSV`,
    access: 'staff',
    roles,
    shows: [],
    query: filters,
    reply: 'raw',
  };
}

export const downloadRoutes = {
  'GET /ops/downloads/buyers': downloadOf('buyers', buyerRoutes['GET /ops/buyers']),
  'GET /ops/downloads/registrations': downloadOf('own clients', buyerRoutes['GET /ops/registrations']),
  'GET /ops/downloads/leads': downloadOf('leads', leadRoutes['GET /ops/leads']),
  'GET /ops/downloads/bookings': downloadOf('bookings', billingRoutes['GET /ops/bookings']),
  'GET /ops/downloads/agents': downloadOf('agents', queueRoutes['GET /ops/agents']),
  'GET /ops/downloads/projects': downloadOf('projects', projectRoutes['GET /ops/projects']),
} satisfies RouteTable;
