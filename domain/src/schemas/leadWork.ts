import { z } from 'zod';
import { TIMINGS } from '../rules/buyers';
import { CALL_OUTCOMES, NOTE_KINDS } from '../rules/leadWork';
import { ACTOR_ROLES, LEAD_ACTIONS, LEAD_STAGES } from '../rules/stages';
import { buyerCardSchema } from './buyerCard';
import { day, id, instant, reasonEntry, slotEntry, text } from './fields';
import { leadSchema } from './lead';

/** What a person writes in a note or a chat message. */
export const messageText = text(5000);
export const lostReason = reasonEntry.shape.reason;

export const agentLeadSchema = leadSchema.extend({
  next_follow_up_at: instant.nullable(),
  next_due_at: instant.nullable().describe('The next follow-up or the pending visit, whichever is first'),
  unread_messages: z.int(),
  code_tries_left: z.int(),
  other_leads: z
    .array(z.object({ id, project_name: z.string(), stage: z.enum(LEAD_STAGES) }))
    .describe("The agent's other leads for this buyer"),
  booking: z
    .object({ id, unit_value: z.int(), unit_number: z.string().nullable(), commission: z.int() })
    .nullable()
    .describe('The booking that stands'),
  handover: z
    .object({ areas: z.array(z.string()), timing: z.enum(TIMINGS).nullable(), note: z.string().nullable() })
    .nullable()
    .describe('What the desk knows of a platform buyer'),
  registered_until: day.nullable().describe("The last day of an own client's accepted registration"),
});
export type AgentLead = z.output<typeof agentLeadSchema>;

export const noteDraftSchema = z.object({
  id: id.describe('Made by the phone, so that sending it twice stores it once'),
  kind: z.enum(NOTE_KINDS),
  text: messageText,
});
export type NoteDraft = z.output<typeof noteDraftSchema>;

export const noteSchema = noteDraftSchema.extend({
  text: z.string(),
  lead_id: id,
  author_id: id,
  created_at: instant,
});
export type Note = z.output<typeof noteSchema>;

export const followUpSchema = z.object({ id, lead_id: id, due_at: instant, done: z.boolean() });
export type FollowUp = z.output<typeof followUpSchema>;

export const messageDraftSchema = noteDraftSchema.omit({ kind: true });
export type MessageDraft = z.output<typeof messageDraftSchema>;

export const messageSchema = z.object({
  id,
  lead_id: id,
  sender: z.enum(['agent', 'buyer']),
  agent_id: id.nullable().describe('The agent who wrote it, who may no longer hold the lead'),
  agent_name: z.string().nullable().describe("That agent's first name"),
  text: z.string(),
  project: buyerCardSchema.nullable().describe('A project that the agent sent. `text` then names it'),
  created_at: instant,
});
export type Message = z.output<typeof messageSchema>;

const callResult = {
  dialled: z.boolean().describe('The dial target has been used'),
  duration_s: z.int(),
  outcome: z.enum(CALL_OUTCOMES).nullable().describe('Null until the switch reports it'),
};
export const callLogSchema = z.object({ id, lead_id: id, started_at: instant, ...callResult });
export type CallLog = z.output<typeof callLogSchema>;

const change = {
  action: z
    .enum(['open', ...LEAD_ACTIONS])
    .nullable()
    .describe('Null for a line from 0.1.0'),
  reason: z.string().nullable(),
  slot: slotEntry.extend({ all_day: z.boolean() }).nullable().describe('The slot that it set'),
};

export const timelineEntrySchema = z.object({
  id: z.string(),
  created_at: instant,
  actor: z
    .object({ role: z.enum(ACTOR_ROLES), agent_id: id.nullable(), name: z.string().nullable() })
    .nullable()
    .describe('Null where 0.1.0 did not record it'),
  event: z.discriminatedUnion('type', [
    z.object({ type: z.literal('note'), kind: z.enum(NOTE_KINDS), text: z.string() }),
    z.object({ type: z.literal('call'), ...callResult }),
    z.object({ type: z.literal('stage'), stage: z.enum(LEAD_STAGES), ...change }),
    z.object({ type: z.literal('visit'), ...change }),
    z.object({ type: z.literal('follow_up') }),
  ]),
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const offlineLeadSchema = z.object({
  lead: agentLeadSchema,
  follow_ups: z.array(followUpSchema),
  timeline: z.array(timelineEntrySchema).describe('The latest entries, with long notes cut short'),
});
export type OfflineLead = z.output<typeof offlineLeadSchema>;
