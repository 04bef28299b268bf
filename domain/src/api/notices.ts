import { z } from 'zod';
import { MUTABLE_KINDS } from '../schemas/agent';
import { id, instant, nothing, pageOf, pageQuery } from '../schemas/fields';
import type { EventTable, RouteTable } from './spec';

const noticeSchema = z.object({
  id,
  kind: z.enum(['queue', 'lead', 'account', ...MUTABLE_KINDS]),
  title: z.string(),
  body: z.string(),
  lead_id: id.nullable(),
  read: z.boolean(),
  created_at: instant,
});
export type Notice = z.output<typeof noticeSchema>;

export const noticeRoutes = {
  'GET /me/notices': {
    summary: 'The inbox, newest first',
    access: 'agent',
    query: pageQuery,
    reply: pageOf(noticeSchema).extend({ unread: z.int() }),
  },
  'POST /me/notices/{id}/read': {
    summary: 'Mark a notice and all older ones as read',
    access: 'agent',
    reply: nothing,
  },
} satisfies RouteTable;

export const noticeEvents = {
  'notice.new': noticeSchema.extend({ muted: z.boolean() }),
  'data.stale': z.object({ routes: z.array(z.string()) }).describe('Routes whose replies have changed'),
} satisfies EventTable;
