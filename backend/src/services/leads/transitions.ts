import { conflict, orNotFound } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { Lead } from '@rel/domain/schemas/lead';
import type { Context } from '../../context';
import { type Db, publish, signal, type Trx, violates } from '../../database';
import {
  findLead,
  insertLead,
  type LeadRow,
  type NewLead,
  type StageChange,
  writeStage,
} from '../../models/leads/leads';
import { revokeBuyerLinks, sendBuyerLink } from './buyerLinks';
import { leadsChanged } from './news';

async function announce(ctx: Context, trx: Trx, lead: LeadRow, formerOwner: string | null): Promise<void> {
  const owners = [...new Set([formerOwner, lead.agent_id])].filter((owner) => owner !== null);
  await publish(trx, owners.length ? owners.flatMap(leadsChanged) : leadsChanged(null));
  if (lead.agent_id && lead.agent_id !== formerOwner) await sendBuyerLink(ctx, trx, lead);
}

/** The one way to create a lead. */
export async function openLead(ctx: Context, trx: Trx, draft: NewLead): Promise<LeadRow> {
  const lead = await insertLead(trx, draft).catch((error: unknown) => {
    if (!violates(error, 'one_open_lead_per_phone_and_project')) throw error;
    throw conflict('LEAD_EXISTS', 'This buyer already has an open lead for this project');
  });
  await announce(ctx, trx, lead, null);
  return lead;
}

/** The one way to change the stage or owner of a lead, which the caller has locked and checked. */
export async function moveLead(
  ctx: Context,
  trx: Trx,
  before: LeadRow,
  change: StageChange,
): Promise<LeadRow> {
  // Agents read the reason, also when staff typed it.
  const lost_reason = change.lost_reason ? hidePhones(change.lost_reason) : null;
  const lead = await writeStage(trx, before.id, { ...change, lost_reason });
  // The visit's slot is free again, so a waiting lead may now fit its agent.
  if (before.stage === 'locked') await publish(trx, [signal('dispatch.wanted')]);
  const leftItsOwner = before.agent_id && (lead.stage === 'lost' || lead.agent_id !== before.agent_id);
  if (leftItsOwner) await revokeBuyerLinks(trx, lead.id);
  await announce(ctx, trx, lead, before.agent_id);
  return lead;
}

export async function describeLead(db: Db, id: string): Promise<Lead> {
  return orNotFound(await findLead(db, id), 'Lead');
}
