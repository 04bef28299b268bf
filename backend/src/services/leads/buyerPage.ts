import type { BuyerVisit } from '@rel/domain/api/visits';
import { conflict, orNotFound } from '@rel/domain/failure';
import { DAY, later } from '@rel/domain/rules/ist';
import { firstNameOf } from '@rel/domain/rules/registrations';
import { type BuyerRequest, visitState } from '@rel/domain/rules/visits';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Message } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { lockRow, readClock, transact } from '../../database';
import { clearBuyerAlert } from '../../models/leads/prompts';
import { findLineTime } from '../../models/leads/timeline';
import { findVisitFacts } from '../../models/leads/visits';
import { enforceRateLimit, signLink } from '../accounts';
import { listMessages } from './reading';
import { transitionLead } from './transitions';

const REQUESTS_PER_DAY = 6;

export async function describeVisit(ctx: Context, leadId: string): Promise<BuyerVisit> {
  const { lead, visit_code, regulator_id, agent_name, platform } = orNotFound(
    await findVisitFacts(ctx.db, leadId),
    'Lead',
  );
  const { project, stage, visit_slot_start, visit_slot_end, all_day, buyer_request } = lead;
  const now = await readClock(ctx.db);
  return {
    visit_slot_start,
    visit_slot_end,
    all_day,
    state: visitState(lead, now),
    visit_code: stage === 'offered' || stage === 'locked' ? visit_code : null,
    buyer_request,
    agent_first_name: agent_name && stage !== 'lost' ? firstNameOf(agent_name) : null,
    project_name: project.name,
    locality: project.locality,
    regulator_id,
    photo: project.photo,
    site: { lat: project.lat, lng: project.lng },
    platform,
    calendar_url: signLink(ctx, `/calendars/${leadId}`, later(now, DAY)),
    server_time: now,
  };
}

/** The agent or staff act on it: the visit stands until they do. */
export async function askAboutVisit(
  ctx: Context,
  leadId: string,
  request: BuyerRequest,
): Promise<BuyerVisit> {
  await transact(ctx, async (trx) => {
    const lead = orNotFound(await lockRow(trx, 'leads', leadId), 'Lead');
    if (lead.buyer_request === request) return;
    if (lead.stage !== 'offered' && !lead.visit_pending) throw conflict('WRONG_STAGE', 'No visit is planned');
    const oldestCounted = await findLineTime(trx, leadId, null, REQUESTS_PER_DAY);
    enforceRateLimit(oldestCounted, DAY, await readClock(trx), 'Too many changes today');
    await transitionLead(trx, lead, request, { by: 'buyer' }, { buyer_request: request });
  });
  return describeVisit(ctx, leadId);
}

/** The buyer's page asks only while it is on screen, so the newest page counts as read. */
export async function showChatToBuyer(ctx: Context, id: string, page: PageQuery): Promise<Page<Message>> {
  if (!page.cursor) await clearBuyerAlert(ctx.db, id);
  return listMessages(ctx, { id }, page);
}
