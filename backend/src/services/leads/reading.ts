import type { Reply } from '@rel/domain/api/contract';
import type { StaffLeadsQuery } from '@rel/domain/api/leads';
import { notFound, orNotFound } from '@rel/domain/failure';
import { toE164 } from '@rel/domain/rules/phone';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Lead } from '@rel/domain/schemas/lead';
import type { AgentLead, OfflineLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { findAgentLead, leadExists, pageHeldLeads } from '../../models/leads/agentLeads';
import { pageCalls } from '../../models/leads/calls';
import { findPendingFollowUps, pageFollowUps } from '../../models/leads/followUps';
import { findLead } from '../../models/leads/leads';
import { pageMessages } from '../../models/leads/messages';
import { pageAllLeads } from '../../models/leads/search';
import { findLatestEntries, pageNotes, pageTimeline } from '../../models/leads/timeline';
import type { OwnLead } from './guards';

/** Without `agent_id`, the caller's right to the lead is already settled. */
type LeadList<Item> = (
  ctx: Context,
  lead: { id: string; agent_id?: string },
  page: PageQuery,
) => Promise<Page<Item>>;

function listOfLead<Item>(
  read: (db: Db, leadId: string, page: PageQuery) => Promise<Page<Item>>,
): LeadList<Item> {
  return async ({ db }, { id, agent_id }, page) => {
    if (!(await leadExists(db, id, agent_id))) throw notFound('Lead');
    return read(db, id, page);
  };
}

export const listTimeline = listOfLead(pageTimeline);
export const listNotes = listOfLead(pageNotes);
export const listFollowUps = listOfLead(pageFollowUps);
export const listMessages = listOfLead(pageMessages);
export const listCalls = listOfLead(pageCalls);

export async function describeOwnLead(db: Db, { id, agent_id }: OwnLead): Promise<AgentLead> {
  return orNotFound(await findAgentLead(db, agent_id, id), 'Lead');
}

export async function listOfflineLeads(
  { db }: Context,
  agentId: string,
  page: PageQuery,
): Promise<Page<OfflineLead>> {
  const { items: leads, next_cursor } = await pageHeldLeads(db, agentId, page);
  const ids = leads.map(({ id }) => id);
  const [followUps, entries] = await Promise.all([findPendingFollowUps(db, ids), findLatestEntries(db, ids)]);
  const items = leads.map((lead) => ({
    lead,
    follow_ups: followUps.filter(({ lead_id }) => lead_id === lead.id),
    timeline: entries.filter(({ lead_id }) => lead_id === lead.id).map(({ lead_id, ...entry }) => entry),
  }));
  return { items, next_cursor };
}

export function searchAllLeads(
  { db, vault }: Context,
  { q, cursor, limit, ...filters }: StaffLeadsQuery,
): Promise<Reply<'GET /ops/leads'>> {
  const phone = q && toE164(q);
  const search = phone ? { phone_digest: vault.digest(phone) } : { words: q };
  return pageAllLeads(db, { ...filters, ...search }, { cursor, limit });
}

export async function describeLead(db: Db, id: string): Promise<Lead> {
  return orNotFound(await findLead(db, id), 'Lead');
}
