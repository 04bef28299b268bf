import { randomInt } from 'node:crypto';
import { conflict, type Failure, forbidden, notFound } from '@rel/domain/failure';
import { rangeOfType, type TypeRange } from '@rel/domain/rules/configurations';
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
import { expectsVisit, remindUpTo } from '@rel/domain/rules/visits';
import { readClock, type Trx, violates } from '../../database';
import { emit } from '../../events';
import { failWaitingCall } from '../../models/leads/calls';
import { deletePendingFollowUps } from '../../models/leads/followUps';
import {
  insertLead,
  type LeadColumns,
  type LeadLine,
  type LeadRow,
  type NewLead,
  writeTransition,
} from '../../models/leads/leads';
import { markChatUnread } from '../../models/leads/messages';
import type { ProjectRow } from '../projects';
import { revokeBuyerLinks } from './buyerLinks';
import { requireRoomForLead } from './slots';

export type Actor = { by: 'agent'; agent_id: string } | { by: 'staff' | 'buyer' | 'system' };

/** Columns to set, and a reason for the timeline. A lead's `lost_reason` is its reason too. */
type Change = LeadColumns & { reason?: string };

/** A sold-out configuration counts only where all are. */
export function cheapestType({ name, configurations }: ProjectRow): TypeRange {
  const [unit] = [...configurations].sort((a, b) => +a.sold_out - +b.sold_out || a.price_min - b.price_min);
  const range = unit && rangeOfType(configurations, unit.type);
  if (!range) throw conflict('CONFIGURATION_MISSING', `${name} has no configuration`);
  return range;
}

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

function lineBy(trx: Trx, actor: Actor): LeadLine {
  return {
    actor: actor.by,
    actor_id: actor.by === 'agent' ? actor.agent_id : null,
    staff_name: actor.by === 'staff' ? trx.ctx.staffRequest?.staff_name : null,
  };
}

/** A visit that is settled this close to its time needs no reminder. */
async function isSoon(trx: Trx, start: string): Promise<boolean> {
  return start <= (remindUpTo(await readClock(trx)) ?? '');
}

/** The one way to create a lead. */
export async function openLead(trx: Trx, draft: NewLead, actor: Actor = { by: 'staff' }): Promise<LeadRow> {
  await requireRoomForLead(trx, draft);
  const line = { ...lineBy(trx, actor), action: 'open', stage: draft.stage, showsSlot: true } as const;
  const lead = await insertLead(
    trx,
    { ...draft, reminded: await isSoon(trx, draft.visit_slot_start) },
    line,
  ).catch((error: unknown) => {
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

/** What a change of stage, owner or slot means for the visit. */
async function visitColumns(
  trx: Trx,
  before: LeadRow,
  { stage, visit_slot_start }: LeadColumns,
): Promise<LeadColumns> {
  const columns: LeadColumns = {};
  if (visit_slot_start)
    Object.assign(columns, { all_day: false, outcome_asked: false, visit_again: !!before.visited_at });
  if (visit_slot_start || stage === 'locked')
    columns.reminded = await isSoon(trx, visit_slot_start ?? before.visit_slot_start);
  // A request outlives a change of agent, since the next one needs to know too.
  if (visit_slot_start || stage === 'visit_done' || stage === 'booked' || stage === 'lost')
    columns.buyer_request = null;
  if (stage === 'lost' || stage === 'booked') columns.visit_again = false;
  if (stage === 'lost' || stage === 'offered') columns.buyer_alert_at = null;
  if (stage !== 'offered') return columns;
  return {
    ...columns,
    agent_id: null,
    visited_at: null,
    visit_confirmed: false,
    visit_distance_m: null,
    visit_again: false,
    code_required: false,
    wrong_codes: 0,
    // The last agent knows a code that was used.
    ...(before.visit_confirmed && { visit_code: String(randomInt(10_000)).padStart(4, '0') }),
  };
}

/** Leaves no reminder or dial target behind on a lead that is closed or released. */
async function endOpenWork(trx: Trx, { id, stage }: LeadRow, before: LeadRow): Promise<void> {
  if (isHeld(stage)) return;
  await deletePendingFollowUps(trx, id);
  // A booked buyer can still be reached, since the agreement is yet to be signed.
  if (stage === 'booked') return;
  await failWaitingCall(trx, 'lead_id', id);
  // The next agent has read nothing.
  if (stage === 'offered') await markChatUnread(trx, id);
  // A buyer who is still waiting for a visit keeps their links, which say what became of it.
  else if (!expectsVisit(before, await readClock(trx))) await revokeBuyerLinks(trx, [id]);
}

/** The one way to change a lead's stage, owner or slot. The caller has locked the lead. */
export async function transitionLead(
  trx: Trx,
  before: LeadRow,
  action: LeadAction,
  actor: Actor,
  { reason, ...columns }: Change = {},
): Promise<LeadRow> {
  requireTransition(before, action, actor);
  const stage = transitionOf(action).to;
  const change = { ...columns, stage };
  const lead = await writeTransition(
    trx,
    before.id,
    { ...(await visitColumns(trx, before, change)), ...change },
    {
      ...lineBy(trx, actor),
      action,
      stage,
      reason: reason ?? columns.lost_reason,
      showsSlot: stage === 'locked' || !!columns.visit_slot_start,
    },
  );
  if (stage) await endOpenWork(trx, lead, before);
  await emit(trx, LEAD_TRANSITIONS[action].event, { lead, before });
  return lead;
}
