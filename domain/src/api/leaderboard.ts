import { z } from 'zod';
import { id, ifVersion, nothing, pageOf, pageQuery, text, versioned } from '../schemas/fields';
import type { RouteTable } from './spec';

const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Use a month such as 2027-01');

const scoreSchema = z.object({
  agent_id: id,
  name: z.string(),
  month,
  points: z.int(),
  closings: z.int(),
  rank: z.int().nullable().describe('Null with no points'),
});
export type Score = z.output<typeof scoreSchema>;

const closerSchema = scoreSchema.pick({ agent_id: true, name: true, closings: true });
export type Closer = z.output<typeof closerSchema>;

export const milestoneEntry = z.object({
  closings_needed: z.int('Use a whole number').min(1, 'Use 1 or more').max(10_000),
  reward: text(200),
});
export type MilestoneEntry = z.output<typeof milestoneEntry>;

const milestoneSchema = milestoneEntry.extend({ id, ...versioned });
export type Milestone = z.output<typeof milestoneSchema>;

export const leaderboardRoutes = {
  'GET /leaderboard': {
    summary: "A month's scores, by default this month's",
    access: 'agent',
    shows: ['agents', 'points'],
    query: pageQuery.extend({ month: month.optional() }),
    reply: pageOf(scoreSchema).extend({
      me: scoreSchema.nullable().describe('Null for a month that ended before the agent joined'),
    }),
  },
  'GET /milestones': {
    summary: "The milestones, and the agent's closings over all time",
    access: 'agent',
    shows: ['milestones', 'points'],
    query: pageQuery,
    reply: pageOf(milestoneSchema.extend({ unlocked: z.boolean() })).extend({ closings: z.int() }),
  },
  'GET /ops/milestones': {
    summary: 'The milestones',
    access: 'staff',
    roles: ['dispatch'],
    shows: ['milestones'],
    query: pageQuery,
    reply: pageOf(milestoneSchema),
  },
  'GET /ops/milestones/{id}': {
    summary: 'A milestone, and who has unlocked it, most closings first',
    access: 'staff',
    roles: ['dispatch'],
    shows: ['agents', 'milestones', 'points'],
    query: pageQuery,
    reply: pageOf(closerSchema).extend({
      ...milestoneSchema.shape,
      unlocked_by: z.array(id).describe("This page's agents"),
    }),
  },
  'POST /ops/milestones': {
    summary: 'Add a milestone',
    access: 'staff',
    roles: ['dispatch'],
    body: milestoneEntry,
    reply: milestoneSchema,
    status: 201,
  },
  'PUT /ops/milestones/{id}': {
    summary: 'Change a milestone',
    access: 'staff',
    roles: ['dispatch'],
    body: milestoneEntry.extend(ifVersion),
    reply: milestoneSchema,
  },
  'DELETE /ops/milestones/{id}': {
    summary: 'Delete a milestone',
    access: 'staff',
    roles: ['dispatch'],
    reply: nothing,
  },
} satisfies RouteTable;
