import type { Agency, AgencyDraft } from '@rel/domain/api/accounts';
import { conflict, notFound, orNotFound } from '@rel/domain/failure';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import {
  advisoryLock,
  type Db,
  lockRows,
  requireVersion,
  transact,
  type Trx,
  violates,
} from '../../database';
import { emit } from '../../events';
import { deleteAgency, findAgency, insertAgency, updateAgency } from '../../models/accounts/agencies';
import { type AgentRow, lockAgent, updateAgent } from '../../models/accounts/agents';
import { redactor } from './redaction';

export async function describeAgency(db: Db, id: string): Promise<Agency> {
  return orNotFound(await findAgency(db, id), 'Agency');
}

/** Changes to agencies are rare and span several rows, so one lock covers them all. */
function changeAgencies<Result>(ctx: Context, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'agency list');
    return work(trx);
  }).catch((error: unknown) => {
    if (!violates(error, 'one_agency_per_name')) throw error;
    const message = 'An agency with this name already exists';
    throw conflict('AGENCY_EXISTS', message, [{ field: 'name', message }]);
  });
}

/** Membership shares an agent's leads and payouts, so it starts only from their own request. */
async function lockRequest(trx: Trx, agentId: string): Promise<void> {
  const agent = await lockAgent(trx, agentId);
  if (!agent?.phone) throw notFound('Agent');
  if (agent.agency_id) throw conflict('ALREADY_MEMBER', 'This agent is already in an agency');
  if (!agent.agency_name) throw conflict('NO_REQUEST', 'This agent has not asked to join an agency');
}

export function createAgency(ctx: Context, draft: AgencyDraft): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    await lockRequest(trx, draft.admin_agent_id);
    const { id, name } = await insertAgency(trx, draft);
    await updateAgent(trx, draft.admin_agent_id, { agency_id: id, agency_name: name });
    const agency = await describeAgency(trx, id);
    await emit(trx, 'agency.created', { agency });
    return agency;
  });
}

export function editAgency(
  ctx: Context,
  id: string,
  change: IfVersion<Partial<AgencyDraft>>,
): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    const before = await describeAgency(trx, id);
    requireVersion(before, change.version);
    const memberIds = before.members.map((member) => member.id);
    if (change.admin_agent_id && !memberIds.includes(change.admin_agent_id))
      throw conflict('NOT_A_MEMBER', "An agency's admin must be one of its members");
    await lockRows(trx, 'agents', memberIds);
    await updateAgency(trx, { ...before, ...change });
    const agency = await describeAgency(trx, id);
    await emit(trx, 'agency.edited', { agency, before });
    return agency;
  });
}

export function approveMember(ctx: Context, id: string, agent_id: string): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    const agency = await describeAgency(trx, id);
    await lockRequest(trx, agent_id);
    await updateAgent(trx, agent_id, { agency_id: id, agency_name: agency.name });
    await emit(trx, 'agency.joined', { agency, agent_id });
    return describeAgency(trx, id);
  });
}

export function declineRequest(ctx: Context, agent_id: string): Promise<void> {
  return changeAgencies(ctx, async (trx) => {
    await lockRequest(trx, agent_id);
    await updateAgent(trx, agent_id, { agency_name: null });
    await emit(trx, 'agency.request_declined', { agent_id });
  });
}

export function removeMember(ctx: Context, id: string, agent_id: string): Promise<Agency> {
  return changeAgencies(ctx, async (trx) => {
    const agency = await describeAgency(trx, id);
    if (!agency.members.some((member) => member.id === agent_id)) throw notFound('Member');
    await updateAgent(trx, agent_id, { agency_id: null, agency_name: null });
    if (agency.admin_agent_id === agent_id) await updateAgency(trx, { ...agency, admin_agent_id: null });
    await emit(trx, 'agency.left', { agency, agent_id });
    return describeAgency(trx, id);
  });
}

/** After a member's account is deleted. Returns the agency, unless it went with its last member. */
export async function tidyAgency(trx: Trx, id: string, former: AgentRow): Promise<Agency | undefined> {
  const agency = await describeAgency(trx, id);
  if (!agency.members.length) return void (await deleteAgency(trx, id));
  const namedAfterThem = redactor({ phrases: [former.name], codes: [] })(agency.name) !== agency.name;
  await updateAgency(trx, {
    id,
    name: namedAfterThem ? `Agency ${id.slice(0, 8)}` : agency.name,
    admin_agent_id: agency.admin_agent_id === former.id ? null : agency.admin_agent_id,
  });
  return agency;
}
