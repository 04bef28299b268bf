import {
  type Agency,
  type AgencyDraft,
  type AgencyRequest,
  memberBookingSchema,
  type MemberLead,
} from '@rel/domain/api/accounts';
import type { Reply } from '@rel/domain/api/contract';
import { conflict, notFound, orNotFound } from '@rel/domain/failure';
import type { IfVersion, Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import {
  advisoryLock,
  type Db,
  publish,
  requireVersion,
  STAFF,
  stale,
  transact,
  type Trx,
  violates,
} from '../../database';
import {
  findAgency,
  insertAgency,
  pageAgencies,
  pageAgencyRequests,
  pageMemberLeads,
  updateAgency,
} from '../../models/accounts/agencies';
import { lockAgent, updateAgent } from '../../models/accounts/agents';
import { listBookings } from '../billing';
import { notify } from './notices';

export async function describeAgency(db: Db, id: string): Promise<Agency> {
  return orNotFound(await findAgency(db, id), 'Agency');
}

export function listAgencies(ctx: Context, page: PageQuery): Promise<Page<Agency>> {
  return pageAgencies(ctx.db, page);
}

export function listAgencyRequests(ctx: Context, page: PageQuery): Promise<Page<AgencyRequest>> {
  return pageAgencyRequests(ctx.db, page);
}

export function listMemberLeads(ctx: Context, agencyId: string, page: PageQuery): Promise<Page<MemberLead>> {
  return pageMemberLeads(ctx.db, agencyId, page);
}

export async function listMemberPayouts(
  ctx: Context,
  agencyId: string,
  page: PageQuery,
): Promise<Reply<'GET /agency/payouts'>> {
  const bookings = await listBookings(ctx, { agency_id: agencyId }, page);
  // Parsing drops every field that the schema does not list.
  return { ...bookings, items: bookings.items.map((booking) => memberBookingSchema.parse(booking)) };
}

/** Changes to agencies are rare and span several rows, so they all take turns. */
export function holdAgencies(trx: Trx): Promise<void> {
  return advisoryLock(trx, 'agency list');
}

function changeAgencies<Result>(ctx: Context, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  return transact(ctx, async (trx) => {
    await holdAgencies(trx);
    await publish(trx, [stale(STAFF, 'GET /ops/agencies', 'GET /ops/agency-requests')]);
    return work(trx);
  }).catch((error: unknown) => {
    if (!violates(error, 'one_agency_per_name')) throw error;
    const message = 'An agency with this name already exists';
    throw conflict('AGENCY_EXISTS', message, [{ field: 'name', message }]);
  });
}

async function tell(ctx: Context, trx: Trx, agentId: string, title: string, body: string): Promise<void> {
  await notify(ctx, trx, { agent_id: agentId, kind: 'account', title, body });
  await publish(trx, [stale(agentId, 'GET /me')]);
}

/** Membership shares an agent's leads and payouts, so it starts only from their own request. */
async function holdRequest(trx: Trx, agentId: string): Promise<void> {
  const agent = await lockAgent(trx, agentId);
  if (!agent?.phone) throw notFound('Agent');
  if (agent.agency_id) throw conflict('ALREADY_MEMBER', 'This agent is already in an agency');
  if (!agent.agency_name) throw conflict('NO_REQUEST', 'This agent has not asked to join an agency');
}

function tellNewAdmin(ctx: Context, trx: Trx, agentId: string): Promise<void> {
  return tell(
    ctx,
    trx,
    agentId,
    "You are your agency's admin",
    "Its members' leads and payouts are under More, Agency.",
  );
}

export function createAgency(ctx: Context, draft: AgencyDraft): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    await holdRequest(trx, draft.admin_agent_id);
    const { id, name } = await insertAgency(trx, draft);
    await updateAgent(trx, draft.admin_agent_id, { agency_id: id, agency_name: name });
    await tellNewAdmin(ctx, trx, draft.admin_agent_id);
    return describeAgency(trx, id);
  });
}

export function editAgency(
  ctx: Context,
  id: string,
  change: IfVersion<Partial<AgencyDraft>>,
): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    const agency = await describeAgency(trx, id);
    requireVersion(agency, change.version);
    const admin = change.admin_agent_id;
    if (admin && admin !== agency.admin_agent_id) {
      if (!agency.members.some((member) => member.id === admin))
        throw conflict('NOT_A_MEMBER', "An agency's admin must be one of its members");
      await tellNewAdmin(ctx, trx, admin);
    }
    await updateAgency(trx, { ...agency, ...change });
    await publish(
      trx,
      agency.members.map((member) => stale(member.id, 'GET /me', 'GET /agency')),
    );
    return describeAgency(trx, id);
  });
}

export function approveMember(ctx: Context, id: string, agentId: string): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    const { name } = await describeAgency(trx, id);
    await holdRequest(trx, agentId);
    await updateAgent(trx, agentId, { agency_id: id, agency_name: name });
    await tell(
      ctx,
      trx,
      agentId,
      'You joined your agency',
      'Its admin can see your leads and payouts, but never your PAN or bank details.',
    );
    return describeAgency(trx, id);
  });
}

export function declineRequest(ctx: Context, agentId: string): Promise<void> {
  return changeAgencies(ctx, async (trx) => {
    await holdRequest(trx, agentId);
    await updateAgent(trx, agentId, { agency_name: null });
    await tell(
      ctx,
      trx,
      agentId,
      'Your agency request was declined',
      'You carry on as an individual agent, and can ask again in Profile.',
    );
  });
}

export function removeMember(ctx: Context, id: string, agentId: string): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    const agency = await describeAgency(trx, id);
    if (!agency.members.some((member) => member.id === agentId)) throw notFound('Member');
    await updateAgent(trx, agentId, { agency_id: null, agency_name: null });
    if (agency.admin_agent_id === agentId) await updateAgency(trx, { ...agency, admin_agent_id: null });
    await tell(
      ctx,
      trx,
      agentId,
      'You left your agency',
      'Your leads and payouts are no longer shared with it.',
    );
    return describeAgency(trx, id);
  });
}
