import type { StageMove } from '@rel/domain/api/leads';
import { conflict, Failure, orNotFound } from '@rel/domain/failure';
import { distanceKm } from '@rel/domain/rules/geo';
import { countOf } from '@rel/domain/rules/text';
import { CODE_TRIES, DUE_BEFORE_MINUTES, isVisitDue } from '@rel/domain/rules/visits';
import type { Lead } from '@rel/domain/schemas/lead';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { sameSecret } from '../../config/vault';
import type { Context } from '../../context';
import { lockRow, readClock, transact } from '../../database';
import { emit } from '../../events';
import { amendLead, type LeadRow } from '../../models/leads/leads';
import { lockAgent } from '../accounts';
import { requireProjectRow } from '../projects';
import { lockOpenLead, type OwnLead } from './guards';
import { describeLead, describeOwnLead } from './reading';
import { requireTransition, transitionLead } from './transitions';

function wrongCode(triesLeft: number): Failure {
  const message = `That is not the buyer's code. ${triesLeft ? countOf(triesLeft, 'try', 'tries') : 'No tries'} left`;
  return new Failure(400, 'WRONG_CODE', message, [{ field: 'visit_code', message }]);
}

function requireProof(lead: LeadRow, code: string | undefined, now: string): void {
  if (code && lead.wrong_codes >= CODE_TRIES)
    throw conflict('CODE_LOCKED', 'Too many wrong codes. Operations can confirm the visit');
  if (code) return;
  if (lead.code_required)
    throw conflict(
      'CODE_REQUIRED',
      "A visit that you added needs the buyer's code, or a word from operations",
    );
  if (!isVisitDue(lead, now))
    throw conflict(
      'VISIT_NOT_DUE',
      `Enter the buyer's code, or wait until ${DUE_BEFORE_MINUTES} minutes before the visit`,
    );
}

export async function markVisitDone(
  ctx: Context,
  own: OwnLead,
  { visit_code, location }: StageMove,
): Promise<AgentLead> {
  const actor = { by: 'agent', ...own } as const;
  // A wrong code is returned, not thrown, so that its count is committed.
  const outcome = await transact(ctx, async (trx) => {
    await lockAgent(trx, own.agent_id);
    const lead = await lockOpenLead(trx, own);
    requireTransition(lead, 'visit_done', actor);
    const now = await readClock(trx);
    requireProof(lead, visit_code, now);
    if (visit_code && !sameSecret(visit_code, lead.visit_code)) {
      const { wrong_codes } = await amendLead(trx, lead.id, { wrong_codes: lead.wrong_codes + 1 });
      await emit(trx, 'visit.code_refused', own);
      return wrongCode(CODE_TRIES - wrong_codes);
    }
    const site = await requireProjectRow(trx, lead.project_id);
    await transitionLead(trx, lead, 'visit_done', actor, {
      visited_at: now,
      visit_confirmed: !!visit_code,
      visit_distance_m: location ? Math.round(distanceKm(location, site) * 1000) : null,
    });
    return describeOwnLead(trx, own);
  });
  if (outcome instanceof Failure) throw outcome;
  return outcome;
}

/** Staff have heard from the buyer or the developer that the visit took place. */
export function confirmVisit(ctx: Context, id: string): Promise<Lead> {
  return transact(ctx, async (trx) => {
    const lead = orNotFound(await lockRow(trx, 'leads', id), 'Lead');
    if (lead.visit_confirmed) throw conflict('WRONG_STAGE', 'This visit is confirmed already');
    if (lead.visited_at) {
      await transitionLead(trx, lead, 'confirm_done_visit', { by: 'staff' }, { visit_confirmed: true });
      return describeLead(trx, id);
    }
    requireTransition(lead, 'confirm_visit', { by: 'staff' });
    const now = await readClock(trx);
    if (!isVisitDue(lead, now)) throw conflict('VISIT_NOT_DUE', 'This visit is still to come');
    await transitionLead(
      trx,
      lead,
      'confirm_visit',
      { by: 'staff' },
      { visited_at: now, visit_confirmed: true },
    );
    return describeLead(trx, id);
  });
}
