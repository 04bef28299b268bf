import type { ProfileChange } from '@rel/domain/api/accounts';
import { conflict, invalid, notFound } from '@rel/domain/failure';
import type { Agent } from '@rel/domain/schemas/agent';
import type { Context } from '../../context';
import { transact } from '../../database';
import { emit } from '../../events';
import {
  type AgentChange,
  type AgentRow,
  findAgent,
  lockAgent,
  updateAgent,
} from '../../models/accounts/agents';
import { describeAgent } from './agents';
import { redeemCode } from './codes';

function check(agent: AgentRow | undefined, { agency_name }: ProfileChange): AgentRow & { phone: string } {
  if (!agent?.phone) throw notFound('Agent');
  if (agent.agency_id && agency_name !== undefined && agency_name !== agent.agency_name)
    throw conflict(
      'ALREADY_MEMBER',
      'You are a member of an agency. Ask operations to take you out of it first',
    );
  return { ...agent, phone: agent.phone };
}

/** A PAN or account that is sent always counts as a change, so that no reply confirms a guess of one. */
function payeeColumns(
  ctx: Context,
  agent: AgentRow,
  { pan, bank_ifsc, bank_account }: ProfileChange,
): AgentChange {
  return {
    ...(pan && { pan_sealed: ctx.vault.seal(pan) }),
    ...(bank_account && { bank_account_sealed: ctx.vault.seal(bank_account) }),
    ...(bank_ifsc && bank_ifsc !== agent.bank_ifsc && { bank_ifsc }),
  };
}

function personalColumns({
  name,
  agency_name,
  areas,
  muted_kinds,
  offer_hours: hours,
}: ProfileChange): AgentChange {
  return {
    ...(name && { name }),
    ...(agency_name !== undefined && { agency_name: agency_name || null }),
    ...(areas && { areas: [...new Set(areas)] }),
    ...(muted_kinds && { muted_kinds: [...new Set(muted_kinds)] }),
    ...(hours !== undefined && {
      offer_hours: hours && JSON.stringify({ ...hours, days: [...new Set(hours.days)].sort() }),
    }),
  };
}

export async function changeProfile(ctx: Context, agentId: string, change: ProfileChange): Promise<Agent> {
  const agent = check(await findAgent(ctx.db, agentId), change);
  const payee = payeeColumns(ctx, agent, change);
  const changesPayee = Object.keys(payee).length > 0;
  if (changesPayee && !change.code)
    throw invalid('code', 'Changing your PAN or bank details needs a fresh one-time code');
  // Also when nothing changes, so that a wrong code is never answered with success.
  if (change.code) await redeemCode(ctx, agent.phone, change.code, agentId);
  await transact(ctx, async (trx) => {
    const { name } = check(await lockAgent(trx, agentId), change);
    await updateAgent(trx, agentId, { name, ...personalColumns(change), ...payee });
    await emit(trx, 'agent.edited', { agent_id: agentId, payee_changed: changesPayee });
  });
  return describeAgent(ctx, agentId);
}
