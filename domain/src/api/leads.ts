import { z } from 'zod';
import { CALL_OUTCOMES, LEAD_TABS, LEAD_VIEWS } from '../rules/leadWork';
import {
  amount,
  code,
  configurationType,
  day,
  id,
  instant,
  nothing,
  optionalText,
  pageOf,
  pageQuery,
  point,
  slotEntry,
  text,
} from '../schemas/fields';
import { leadSchema } from '../schemas/lead';
import {
  callLogSchema,
  followUpSchema,
  offlineLeadSchema,
  lostReason,
  messageDraftSchema,
  messageSchema,
  noteDraftSchema,
  noteSchema,
  timelineEntrySchema,
  agentLeadSchema,
} from '../schemas/leadWork';
import { LEAD_STAGES } from '../rules/stages';
import type { EventTable, RouteTable } from './spec';

const search = optionalText(100).optional();

const leadsQuery = pageQuery.extend({ tab: z.enum(LEAD_TABS).default('active'), q: search });
export type LeadsQuery = z.output<typeof leadsQuery>;

const staffLeadsQuery = pageQuery.extend({
  q: search.describe("The start of a buyer's name, their reference or phone, or part of a project's name"),
  show: z
    .enum(LEAD_VIEWS)
    .default('all')
    .describe("Visits past their slot with no outcome, buyers' requests, or visits done with no proof"),
  stage: z.enum(LEAD_STAGES).optional(),
  agent_id: id.optional(),
  project_id: id.optional(),
  from: day.optional().describe('Visits on this day in IST, or later'),
  to: day.optional().describe('Visits on this day, or earlier'),
});
export type StaffLeadsQuery = z.output<typeof staffLeadsQuery>;

export const visitCode = code(/^\d{4}$/, "Enter the buyer's four digits");

const stageMove = z.object({
  stage: z.enum(LEAD_STAGES),
  visit_code: visitCode.optional().describe("For visit_done: the buyer's code, which confirms the visit"),
  location: point.optional().describe('For visit_done. Only its distance from the site is kept'),
  unit_value: amount.optional().describe('Required for booked'),
  unit_number: optionalText(30).optional().describe('For booked'),
  confirm_value: z.boolean().optional().describe('For booked, after 409 UNUSUAL_VALUE'),
  reason: lostReason.optional().describe('Required for lost'),
});
export type StageMove = z.output<typeof stageMove>;

const needsSchema = z.object({ budget_max: amount, config_wanted: configurationType });
export type OwnClientNeeds = z.output<typeof needsSchema>;

const followUpChange = followUpSchema
  .pick({ due_at: true, done: true })
  .partial()
  .refine((change) => Object.keys(change).length > 0, 'Send due_at or done');
export type FollowUpChange = z.output<typeof followUpChange>;

const callReport = z.object({ outcome: z.enum(CALL_OUTCOMES), duration_s: z.int().min(0).max(86_400) });
export type CallReport = z.output<typeof callReport>;

const timeline = {
  summary: "A lead's notes, calls, changes and finished follow-ups, newest first",
  query: pageQuery,
  reply: pageOf(timelineEntrySchema),
};
const thread = { summary: "A lead's chat, newest first", query: pageQuery, reply: pageOf(messageSchema) };
const newMessage = { body: messageDraftSchema, reply: messageSchema, status: 201 } as const;

export const leadRoutes = {
  'GET /leads': {
    summary: "The agent's leads: open ones by what is due next, closed ones newest first",
    access: 'agent',
    shows: ['leads', 'registrations', 'bookings', 'chat'],
    query: leadsQuery,
    reply: pageOf(agentLeadSchema),
  },
  'GET /leads/open': {
    summary: 'Every open lead with what a phone keeps of it for offline use',
    access: 'agent',
    shows: ['leads', 'registrations', 'bookings', 'chat', 'timeline', 'agents'],
    query: pageQuery,
    reply: pageOf(offlineLeadSchema),
  },
  'GET /leads/{id}': {
    summary: 'A lead with its buyer and project',
    access: 'agent',
    shows: ['leads', 'registrations', 'bookings', 'chat'],
    reply: agentLeadSchema,
  },
  'POST /leads/{id}/stage': {
    summary:
      'Move a lead to a later stage; 400 WRONG_CODE, or 409 with VISIT_NOT_DUE, CODE_LOCKED, CODE_REQUIRED or UNUSUAL_VALUE',
    access: 'agent',
    body: stageMove,
    reply: agentLeadSchema,
  },
  'PUT /leads/{id}/slot': {
    summary: 'Move the visit, and tell the buyer by SMS; 409 VISIT_CLASH',
    access: 'agent',
    body: slotEntry,
    reply: agentLeadSchema,
  },
  'PUT /leads/{id}/needs': {
    summary: "Fill in an own client's needs, which sets the estimate",
    access: 'agent',
    body: needsSchema,
    reply: agentLeadSchema,
  },
  'PUT /leads/{id}/name': {
    summary: "Correct an own client's name",
    access: 'agent',
    body: z.object({ first_name: text(100) }),
    reply: agentLeadSchema,
  },
  'GET /leads/{id}/timeline': { ...timeline, access: 'agent', shows: ['leads', 'timeline', 'agents'] },
  'GET /leads/{id}/notes': {
    summary: "A lead's notes, newest first",
    access: 'agent',
    shows: ['leads', 'timeline'],
    query: pageQuery,
    reply: pageOf(noteSchema),
  },
  'POST /leads/{id}/notes': {
    summary: 'Add a note',
    access: 'agent',
    body: noteDraftSchema,
    reply: noteSchema,
    status: 201,
  },
  'GET /leads/{id}/follow-ups': {
    summary: "A lead's pending follow-ups, earliest first",
    access: 'agent',
    shows: ['leads'],
    query: pageQuery,
    reply: pageOf(followUpSchema),
  },
  'POST /leads/{id}/follow-ups': {
    summary: 'Schedule a follow-up',
    access: 'agent',
    body: z.object({ due_at: instant }),
    reply: followUpSchema,
    status: 201,
  },
  'PATCH /leads/{id}/follow-ups/{follow_up_id}': {
    summary: 'Move a follow-up, mark it done, or undo that',
    access: 'agent',
    body: followUpChange,
    reply: followUpSchema,
  },
  'GET /leads/{id}/messages': { ...thread, access: 'agent', shows: ['leads', 'projects'] },
  'POST /leads/{id}/messages': { ...newMessage, summary: 'Write to the buyer', access: 'agent' },
  'POST /leads/{id}/messages/{message_id}/read': {
    summary: 'Mark a message and all older ones as read',
    access: 'agent',
    reply: nothing,
  },
  'POST /leads/{id}/call': {
    summary: 'Get a virtual number that connects the agent to the buyer once',
    access: 'agent',
    reply: z.object({ dial_target: z.string() }),
    status: 201,
  },
  'GET /leads/{id}/calls': {
    summary: "A lead's calls, newest first",
    access: 'agent',
    shows: ['leads', 'timeline'],
    query: pageQuery,
    reply: pageOf(callLogSchema),
  },
  'GET /buyer/messages': { ...thread, access: 'buyer' },
  'POST /buyer/messages': { ...newMessage, summary: 'Write to the agent', access: 'buyer' },
  'POST /switch/calls': {
    summary: 'Ask where to connect a call to a virtual number; 404 means refuse it',
    access: 'switch',
    body: z.object({ from: text(40), to: text(40) }),
    reply: z.object({ id, connect_to: z.string(), caller_id: z.string() }),
  },
  'POST /switch/calls/{id}/end': {
    summary: 'Report how a call ended',
    access: 'switch',
    body: callReport,
    reply: nothing,
  },
  'GET /ops/leads': {
    summary: 'Search all leads, newest first',
    access: 'staff',
    roles: ['pre-sales', 'dispatch', 'finance'],
    shows: ['agents', 'leads'],
    query: staffLeadsQuery,
    reply: pageOf(leadSchema.extend({ agent_name: z.string().nullable() })),
  },
  'GET /ops/leads/{id}/timeline': {
    ...timeline,
    access: 'staff',
    roles: ['pre-sales', 'dispatch', 'finance'],
    shows: ['leads', 'timeline', 'agents'],
  },
  'GET /ops/leads/{id}/messages': {
    ...thread,
    access: 'staff',
    roles: ['pre-sales', 'dispatch', 'finance'],
    shows: ['leads', 'projects'],
  },
} satisfies RouteTable;

export const leadEvents = {
  'chat.changed': z.object({ lead_id: id }).describe('For staff, not all of whom may read a chat'),
  'message.new': messageSchema,
} satisfies EventTable;
