import { conflict, type Failure, forbidden, notFound } from '@rel/domain/failure';
import type { TypeRange } from '@rel/domain/rules/configurations';
import { LEAD_CLOSED_MESSAGE } from '@rel/domain/rules/leadWork';
import { estimateEarning } from '@rel/domain/rules/money';
import {
  isHeld,
  LEAD_STATUS,
  LEAD_TRANSITIONS,
  type LeadAction,
  type LeadStage,
  transitionOf,
} from '@rel/domain/rules/stages';
import { type Trx, violates } from '../../database';
import { emit } from '../../events';
import { failWaitingCall } from '../../models/leads/calls';
import { deletePendingFollowUps } from '../../models/leads/followUps';
import {
  amendLead,
  insertLead,
  type LeadColumns,
  type LeadRow,
  type NewLead,
  writeStage,
} from '../../models/leads/leads';
import { markChatUnread } from '../../models/leads/messages';
import type { ProjectRow } from '../projects';
import { revokeBuyerLinks } from './buyerLinks';

export type Actor = { by: 'agent'; agent_id: string } | { by: 'staff' | 'system' };

/** The estimate and what it was worked out from, since prices and rates change later. */
export function estimateFor(
  { commission_bp }: ProjectRow,
  { type, price_min, price_max }: TypeRange,
): Pick<NewLead, 'est_earning' | 'earning_basis'> {
  return {
    est_earning: estimateEarning({ price_min, price_max }, commission_bp),
    earning_basis: JSON.stringify({ type, price_min, price_max, commission_bp }),
  };
}

/** The one way to create a lead. */
export async function openLead(trx: Trx, draft: NewLead): Promise<LeadRow> {
  const lead = await insertLead(trx, draft).catch((error: unknown) => {
    if (!violates(error, 'one_open_lead_per_phone_and_project')) throw error;
    throw conflict('LEAD_EXISTS', 'This buyer already has an open lead for this project');
  });
  await emit(trx, 'lead.opened', { lead });
  return lead;
}

/** Why staff cannot act on a lead at this stage. */
export function refusalAt(stage: LeadStage): Failure {
  if (stage === 'offered') return conflict('LEAD_UNASSIGNED', 'No agent holds this lead');
  return isHeld(stage)
    ? conflict('LEAD_TAKEN', 'An agent has accepted this lead')
    : conflict('LEAD_CLOSED', LEAD_CLOSED_MESSAGE);
}

export function wrongStage(from: LeadStage, to: LeadStage): Failure {
  return conflict(
    'WRONG_STAGE',
    `A lead at ${LEAD_STATUS[from].label} cannot move to ${LEAD_STATUS[to].label}`,
  );
}

export function requireTransition(lead: LeadRow, action: LeadAction, actor: Actor): void {
  const { by, from, to = lead.stage } = transitionOf(action);
  if (actor.by !== by) throw forbidden(`Only ${by === 'agent' ? 'its agent' : by} can do this to a lead`);
  if (actor.by === 'agent' && lead.agent_id && lead.agent_id !== actor.agent_id) throw notFound('Lead');
  if (!from.includes(lead.stage)) throw by === 'agent' ? wrongStage(lead.stage, to) : refusalAt(lead.stage);
}

/** Leaves no reminder, dial target or chat link behind on a lead that is closed or released. */
async function endOpenWork(trx: Trx, { id, stage }: LeadRow): Promise<void> {
  if (isHeld(stage)) return;
  await deletePendingFollowUps(trx, id);
  // A booked buyer can still be reached, since the agreement is yet to be signed.
  if (stage === 'booked') return;
  await failWaitingCall(trx, 'lead_id', id);
  await revokeBuyerLinks(trx, [id]);
  // The next agent has read nothing.
  if (stage === 'offered') await markChatUnread(trx, id);
}

/** The one way to change a lead's stage, owner or slot. The caller has locked the lead. */
export async function transitionLead(
  trx: Trx,
  before: LeadRow,
  action: LeadAction,
  actor: Actor,
  change: LeadColumns = {},
): Promise<LeadRow> {
  requireTransition(before, action, actor);
  const stage = transitionOf(action).to;
  const lead = await (stage
    ? writeStage(trx, before.id, { ...change, stage })
    : amendLead(trx, before.id, change));
  if (stage) await endOpenWork(trx, lead);
  await emit(trx, LEAD_TRANSITIONS[action].event, { lead, before });
  return lead;
}
