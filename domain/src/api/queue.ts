import { z } from 'zod';
import { DECLINE_REASONS, SHOWN_WAYS } from '../rules/queue';
import {
  id,
  ifVersion,
  instant,
  nothing,
  optionalText,
  pageOf,
  pageQuery,
  point,
  reasonEntry,
  slotEntry,
} from '../schemas/fields';
import { leadSchema } from '../schemas/lead';
import {
  boardSchema,
  leadTrailSchema,
  offerSchema,
  queuePositionSchema,
  queueStatusSchema,
  rosterAgentSchema,
  turnSchema,
} from '../schemas/offer';
import type { EventTable, RouteTable } from './spec';

export const queueRoutes = {
  'PUT /me/location': {
    summary: 'Replace the last location, and report from this sign-in; 409 while not taking leads',
    access: 'agent',
    body: point.extend({
      routine: z
        .boolean()
        .optional()
        .describe('Sent unasked: 409 NOT_REPORTING unless this sign-in sent the last location'),
    }),
    reply: point.extend({ at: instant, offer: offerSchema.nullable().describe('The pending offer') }),
  },
  'PUT /me/taking-leads': {
    summary: 'Join or leave the queue',
    access: 'agent',
    body: z.object({
      taking_leads: z.boolean(),
      location: point.optional().describe('Needed to switch on'),
      reason: z
        .literal('location_revoked')
        .optional()
        .describe(
          'When the app switches off by itself: 409 NOT_REPORTING unless this sign-in sent the last location',
        ),
    }),
    reply: queueStatusSchema,
  },
  'GET /me/queue': {
    summary: 'The place in the queue',
    access: 'agent',
    shows: ['queue', 'offers', 'sites'],
    reply: queueStatusSchema,
  },
  'GET /me/turns': {
    summary: 'Offers and the visits that passed the agent by, newest first',
    access: 'agent',
    shows: ['offers', 'turns', 'leads', 'projects'],
    query: pageQuery,
    reply: pageOf(turnSchema),
  },
  'GET /offers': {
    summary: 'Pending offers, or all of them, newest first',
    access: 'agent',
    shows: ['offers', 'leads'],
    query: pageQuery.extend({ state: z.enum(['pending', 'all']).default('pending') }),
    reply: pageOf(offerSchema),
  },
  'GET /offers/{id}': {
    summary: 'One offer, with how it ended',
    access: 'agent',
    shows: ['offers', 'leads'],
    reply: offerSchema,
  },
  'POST /offers/{id}/accept': {
    summary: 'Lock the lead; 409 with OFFER_EXPIRED, OFFER_WITHDRAWN, OFFER_DECLINED or LEAD_RELEASED',
    access: 'agent',
    reply: leadSchema,
  },
  'POST /offers/{id}/decline': {
    summary: 'Decline, or add a reason afterwards; 409 with OFFER_EXPIRED, OFFER_WITHDRAWN or OFFER_ACCEPTED',
    access: 'agent',
    body: z.object({ reason: z.enum(DECLINE_REASONS).optional() }),
    reply: offerSchema,
  },
  'POST /offers/{id}/shown': {
    summary: 'Acknowledge an offer: its sheet is on screen, or its notification is ringing',
    access: 'agent',
    body: z.object({ how: z.enum(SHOWN_WAYS).default('sheet') }),
    reply: nothing,
  },
  'POST /me/test-offer': {
    summary: 'Ask for a test offer in 15 seconds, in place of any earlier one',
    access: 'agent',
    reply: z.object({ sends_at: instant }),
  },
  'DELETE /me/test-offer': { summary: 'End the test offer, sent or not', access: 'agent', reply: nothing },

  'GET /ops/board': {
    summary: 'The queue, the pending offers and the waiting leads',
    access: 'staff',
    roles: ['dispatch'],
    shows: ['agents', 'queue', 'offers', 'leads'],
    reply: boardSchema,
  },
  'GET /ops/leads/{id}': {
    summary: 'A lead with its offers and skips',
    access: 'staff',
    roles: ['pre-sales', 'dispatch', 'finance'],
    shows: ['agents', 'queue', 'offers', 'leads'],
    reply: leadTrailSchema,
  },
  'POST /ops/leads/{id}/withdraw': {
    summary: 'Withdraw a lead from the queue',
    access: 'staff',
    roles: ['dispatch'],
    reply: leadTrailSchema,
  },
  'POST /ops/leads/{id}/offer-again': {
    summary: 'Offer a paused lead again',
    access: 'staff',
    roles: ['dispatch'],
    reply: leadTrailSchema,
  },
  'POST /ops/leads/{id}/new-round': {
    summary: 'Start a new round of offers',
    access: 'staff',
    roles: ['dispatch'],
    reply: leadTrailSchema,
  },
  'POST /ops/leads/{id}/new-slot': {
    summary: 'Give a lead a new slot. An agent who holds it keeps it; 409 VISIT_CLASH',
    access: 'staff',
    roles: ['dispatch'],
    body: slotEntry.extend(ifVersion),
    reply: leadTrailSchema,
  },
  'POST /ops/leads/{id}/release': {
    summary: 'Release a lead back to the queue',
    access: 'staff',
    roles: ['dispatch'],
    body: slotEntry.extend(ifVersion),
    reply: leadTrailSchema,
  },
  'POST /ops/leads/{id}/close': {
    summary: 'Close a lead as lost',
    access: 'staff',
    roles: ['dispatch'],
    body: reasonEntry,
    reply: leadTrailSchema,
  },
  'GET /ops/agents': {
    summary: 'Agents by name',
    access: 'staff',
    roles: ['pre-sales', 'dispatch', 'finance'],
    shows: ['agents', 'queue', 'offers', 'leads'],
    query: pageQuery.extend({
      q: optionalText(100).optional().describe('Part of a name or phone number'),
      show: z.enum(['all', 'taking_leads', 'suspended']).default('all'),
    }),
    reply: pageOf(rosterAgentSchema),
  },
  'POST /ops/agents/{id}/suspend': {
    summary: 'Suspend an agent',
    access: 'staff',
    roles: ['dispatch'],
    body: reasonEntry,
    reply: rosterAgentSchema,
  },
  'POST /ops/agents/{id}/restore': {
    summary: 'Restore a suspended agent',
    access: 'staff',
    roles: ['dispatch'],
    reply: rosterAgentSchema,
  },
} satisfies RouteTable;

export const queueEvents = {
  'offer.new': offerSchema,
  'offer.withdrawn': z.object({ id }),
  'offer.expired': z.object({ id }),
  'offer.answered': z
    .object({ id, lead_id: id, state: z.enum(['accepted', 'declined']) })
    .describe("Goes to all of the agent's devices, the answering one too"),
  'queue.changed': queuePositionSchema.describe(
    'Coalesced. Ignore one whose server_time is older than yours',
  ),
} satisfies EventTable;
