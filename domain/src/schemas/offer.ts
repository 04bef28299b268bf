import { z } from 'zod';
import {
  DECLINE_REASONS,
  DISPATCH_STATES,
  LEAD_FATES,
  OFF_REASONS,
  OFFER_STATES,
  SHOWN_WAYS,
  SKIP_REASONS,
  WAIT_REASONS,
} from '../rules/queue';
import { id, instant, point, slotEntry, versioned } from './fields';
import { leadSchema, projectBriefSchema } from './lead';

const slot = slotEntry.shape;
const location = point.extend({ at: instant });

const offerRecord = z.object({
  id,
  lead_id: id,
  agent_id: id,
  sent_at: instant,
  expires_at: instant,
  drive_minutes: z.int(),
  drive_approx: z.boolean(),
  state: z.enum(OFFER_STATES),
  shown_at: instant.nullable().describe('When a phone first showed it or rang for it'),
  ended_at: instant.nullable(),
  decline_reason: z.enum([...DECLINE_REASONS, 'switched_off']).nullable(),
  missed: z
    .boolean()
    .describe('Counted as a miss. False for one that ran out after hours, or while the service was down'),
});

const afterHours = z.boolean().describe("It ran out after the agent's offer hours had ended");

const staffOffer = offerRecord.extend({
  agent_name: z.string(),
  shown_how: z.enum(SHOWN_WAYS).nullable().describe('The sheet, once any phone has shown it'),
  after_hours: afterHours,
});

/** An offer as its agent sees it. It names no buyer. */
export const offerSchema = offerRecord.extend({
  ...slot,
  test: z.boolean().describe('From POST /me/test-offer: a sample, with no lead behind it'),
  traffic_minutes: z.int().describe("The likely drive to arrive at the slot's start, in that hour's traffic"),
  project: projectBriefSchema,
  config_wanted: z.string().nullable(),
  budget_max: z.int().nullable(),
  est_earning: z.int(),
  earning_basis: z
    .object({ price_min: z.int(), price_max: z.int(), commission_pct: z.number(), agent_share_pct: z.int() })
    .describe('est_earning is the midpoint of the prices × commission × share, to the nearest ₹100'),
  other_visits: z
    .array(z.object({ ...slot, project_name: z.string() }))
    .describe("The agent's locked visits on the same day, earliest first; empty once the offer has ended"),
  late_risk: z
    .object({
      leg: z.enum(['from_here', 'from_visit', 'to_visit']),
      minutes_short: z.int(),
      project_name: z.string().nullable().describe('The other visit; null for from_here'),
    })
    .nullable()
    .describe('Set when the drive from here, from an earlier visit or to a later one does not fit'),
  server_time: instant,
});
export type Offer = z.output<typeof offerSchema>;

export const queuePositionSchema = z.object({
  taking_leads: z.boolean(),
  position: z.int().nullable().describe('From 1; null while not taking leads'),
  size: z.int(),
  misses: z.int(),
  server_time: instant,
});
export type QueuePosition = z.output<typeof queuePositionSchema>;

export const queueStatusSchema = queuePositionSchema.extend({
  last_location: location.nullable(),
  located_here: z.boolean().describe('Whether this sign-in sent the last location'),
  project_in_reach: z
    .boolean()
    .nullable()
    .describe('Whether a verified project is within 60 minutes; null while not taking leads'),
  off_reason: z.enum(OFF_REASONS).nullable().describe('Null while taking leads, and before the first time'),
  off_at: instant.nullable(),
});
export type QueueStatus = z.output<typeof queueStatusSchema>;

/** An offer that the agent had, or a visit that passed them by. */
export const turnSchema = z.object({
  ...slot,
  id,
  at: instant,
  outcome: z.enum([...OFFER_STATES, 'skipped']),
  skip_reason: z.enum(SKIP_REASONS).nullable(),
  missed: z.boolean(),
  after_hours: afterHours,
  drive_minutes: z.int().nullable().describe('Null for a skip other than too_far'),
  drive_approx: z.boolean(),
  lead_id: id.nullable().describe('Only while the lead is theirs'),
  lead_fate: z.enum(LEAD_FATES).nullable().describe('Null unless they accepted it'),
  project_name: z.string(),
  locality: z.string(),
  est_earning: z.int(),
});
export type Turn = z.output<typeof turnSchema>;

const dispatchSchema = z.object({
  state: z.enum(DISPATCH_STATES),
  reasons: z.array(z.enum(WAIT_REASONS)).describe('Why the agents in the queue could not take it'),
  cause: z.string().describe('The state and its reasons, in words'),
  since: instant.describe('When the lead entered the queue'),
});
export type Dispatch = z.output<typeof dispatchSchema>;

const skipSchema = z.object({
  id,
  agent_id: id,
  agent_name: z.string(),
  reason: z.enum(SKIP_REASONS),
  drive_minutes: z.int().nullable(),
  drive_approx: z.boolean(),
  at: instant,
});

export const leadTrailSchema = leadSchema.extend({
  ...versioned,
  agent_name: z.string().nullable(),
  dispatch: dispatchSchema.nullable().describe('Null unless the stage is offered'),
  offers: z.array(staffOffer).describe('Oldest first'),
  skips: z.array(skipSchema).describe('Oldest first; the newest 500'),
  server_time: instant,
});
export type LeadTrail = z.output<typeof leadTrailSchema>;

export const rosterAgentSchema = z.object({
  id,
  name: z.string(),
  phone: z.string(),
  city: z.string(),
  status: z.enum(['active', 'suspended']),
  suspended_reason: z.string().nullable(),
  taking_leads: z.boolean(),
  queue_joined_at: instant.nullable(),
  located_at: instant.nullable(),
  misses: z.int(),
  has_offer: z.boolean(),
  off_hours: z.boolean().describe('In the queue, but outside their offer hours'),
  open_leads: z.int(),
  created_at: instant,
});
export type RosterAgent = z.output<typeof rosterAgentSchema>;

const boardLead = { ...slot, lead_id: id, project_name: z.string(), buyer_name: z.string() };

/** Each list holds its first 100 rows. */
export const boardSchema = z.object({
  queue: z.array(rosterAgentSchema.extend({ position: z.int() })),
  queue_size: z.int(),
  offers: z.array(staffOffer.extend(boardLead)).describe('Soonest first'),
  offer_count: z.int(),
  waiting: z.array(dispatchSchema.extend(boardLead)).describe('Earliest slot first, begun slots last'),
  waiting_count: z.int(),
  server_time: instant,
});
export type Board = z.output<typeof boardSchema>;
