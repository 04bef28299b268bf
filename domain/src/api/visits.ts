import { z } from 'zod';
import { BUYER_REQUESTS, VISIT_STATES } from '../rules/visits';
import { id, instant, nothing, point, reasonEntry, slotEntry } from '../schemas/fields';
import { leadSchema } from '../schemas/lead';
import { agentLeadSchema } from '../schemas/leadWork';
import type { RouteTable } from './spec';

const optionalSlot = slotEntry
  .partial()
  .refine(({ visit_slot_start: start, visit_slot_end: end }) => !start === !end, {
    path: ['visit_slot_end'],
    error: 'Send both ends of the slot, or neither',
  });

const anotherProject = slotEntry.extend({ project_id: id });
export type AnotherProject = z.output<typeof anotherProject>;

const buyerVisitSchema = slotEntry.extend({
  all_day: z.boolean(),
  state: z.enum(VISIT_STATES),
  visit_code: z.string().nullable().describe('Null once the visit is done or cancelled'),
  buyer_request: leadSchema.shape.buyer_request,
  agent_first_name: z.string().nullable(),
  project_name: z.string(),
  locality: z.string(),
  regulator_id: z.string(),
  photo: z.string().nullable().describe('A path on this server'),
  site: point,
  platform: z.object({
    legal_name: z.string().nullable(),
    regulator_agent_id: z.string().nullable(),
    operations_phone: z.string().nullable(),
  }),
  calendar_url: z.string(),
  server_time: instant,
});
export type BuyerVisit = z.output<typeof buyerVisitSchema>;

const slipLink = {
  summary: "A link, good for an hour, to the visit slip for the developer's desk",

  reply: z.object({ url: z.string() }),
};

export const visitRoutes = {
  'POST /leads/{id}/hand-back': {
    summary: 'Give back a platform visit that the agent cannot attend; 409 OWN_CLIENT',
    access: 'agent',
    body: reasonEntry,
    reply: nothing,
  },
  'POST /leads/{id}/no-show': {
    summary:
      'The buyer did not come: set a new slot, or without one return them to the desk; 409 with VISIT_NOT_DUE, VISIT_CLASH or OWN_CLIENT',
    access: 'agent',
    body: optionalSlot,
    reply: agentLeadSchema.nullable().describe('Null once it is back with the desk'),
  },
  'POST /leads/{id}/reopen': {
    summary:
      'Reopen a lost own client, with a new slot if one is sent; 409 with NOT_OWN_CLIENT, CLOSED_BY_STAFF, REGISTRATION_ENDED or VISIT_CLASH',
    access: 'agent',
    body: optionalSlot,
    reply: agentLeadSchema,
  },
  'POST /leads/{id}/another-project': {
    summary:
      'A new lead for the same buyer and agent; 409 with LEAD_EXISTS, CLIENT_REGISTERED, VISIT_CLASH or TOO_MANY_LEADS',
    access: 'agent',
    body: anotherProject,
    reply: agentLeadSchema,
    status: 201,
  },
  'GET /leads/{id}/slip': { ...slipLink, access: 'agent', shows: ['leads'] },
  'GET /ops/leads/{id}/slip': {
    ...slipLink,
    access: 'staff',
    roles: ['pre-sales', 'dispatch', 'finance'],
    shows: ['leads'],
  },
  'GET /slips/{id}': { summary: 'A visit slip, as a web page', access: 'signed_link', reply: 'raw' },
  'POST /ops/leads/{id}/confirm-visit': {
    summary: "Record on staff's word that the visit took place; 409 VISIT_NOT_DUE",
    access: 'staff',
    roles: ['dispatch'],
    reply: leadSchema,
  },
  'GET /ops/buyers/{id}/agents': {
    summary: 'The agents who hold an open lead for this buyer, to whose day a visit can be added',
    access: 'staff',
    roles: ['pre-sales'],
    shows: ['leads', 'agents'],
    reply: z.object({
      agents: z.array(z.object({ id, name: z.string(), project_names: z.array(z.string()) })),
    }),
  },
  'GET /buyer/visit': {
    summary: "The visit that a buyer's link leads to",
    access: 'buyer',
    reply: buyerVisitSchema,
  },
  'POST /buyer/requests': {
    summary: 'Tell the agent and staff of being late, or ask for another day or to cancel',
    access: 'buyer',
    body: z.object({ request: z.enum(BUYER_REQUESTS) }),
    reply: buyerVisitSchema,
  },
  'GET /calendars/{id}': { summary: 'A visit as an iCalendar file', access: 'signed_link', reply: 'raw' },
} satisfies RouteTable;
