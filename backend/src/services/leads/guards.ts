import { conflict, invalid, notFound } from '@rel/domain/failure';
import { DAY, later } from '@rel/domain/rules/ist';
import { LEAD_CLOSED_MESSAGE } from '@rel/domain/rules/leadWork';
import { isHeld } from '@rel/domain/rules/stages';
import { lockRow, type Trx } from '../../database';
import type { LeadRow } from '../../models/leads/leads';
import { hasWithdrawnConsent } from '../accounts';

/** A lead as one agent asks for it: anyone else's is not found. */
export interface OwnLead {
  id: string;
  agent_id: string;
}

export async function lockOwnLead(trx: Trx, { id, agent_id }: OwnLead): Promise<LeadRow> {
  const lead = await lockRow(trx, 'leads', id);
  if (lead?.agent_id !== agent_id) throw notFound('Lead');
  return lead;
}

export async function lockOpenLead(trx: Trx, own: OwnLead): Promise<LeadRow> {
  const lead = await lockOwnLead(trx, own);
  if (!isHeld(lead.stage)) throw conflict('WRONG_STAGE', LEAD_CLOSED_MESSAGE);
  return lead;
}

/** A booked buyer can still be reached, since the agreement is yet to be signed. */
export function requireReachable({ stage }: LeadRow): void {
  if (stage === 'lost' || stage === 'offered') throw conflict('WRONG_STAGE', LEAD_CLOSED_MESSAGE);
}

export function requireUpcoming(field: string, at: string, now: string): void {
  if (at <= now) throw invalid(field, 'Choose a time that has not passed');
  if (at > later(now, 366 * DAY)) throw invalid(field, 'Choose a time within a year');
}

export function requireOwnClient({ source }: LeadRow, refusal: string): void {
  if (source !== 'agent_own') throw conflict('NOT_OWN_CLIENT', refusal);
}

export async function requireConsent(trx: Trx, leadId: string): Promise<void> {
  if (await hasWithdrawnConsent(trx, leadId))
    throw conflict('CONSENT_WITHDRAWN', 'The buyer has withdrawn their consent to be contacted');
}
