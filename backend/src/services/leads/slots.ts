import { conflict, invalid } from '@rel/domain/failure';
import { DAY, formatIstDate, formatIstTime, HOUR, millis } from '@rel/domain/rules/ist';
import type { Slot } from '@rel/domain/rules/queue';
import { clashes, MAX_OPEN_LEADS, toBusyTime } from '@rel/domain/rules/visits';
import { advisoryLock, readClock, type Trx } from '../../database';
import type { LeadRow } from '../../models/leads/leads';
import { findLineTime } from '../../models/leads/timeline';
import { countOpenLeads, type LeadOwner, listAgentVisits, listBuyerVisits } from '../../models/leads/visits';
import { enforceRateLimit } from '../accounts';
import { requireUpcoming } from './guards';

const LONGEST_VISIT_HOURS = 12;
const TEXTS_PER_DAY = 6;

export async function checkSlot(
  trx: Trx,
  { visit_slot_start: start, visit_slot_end: end }: Slot,
): Promise<void> {
  requireUpcoming('visit_slot_start', start, await readClock(trx));
  if (end <= start) throw invalid('visit_slot_end', 'The visit must end after it starts');
  if (millis(end) - millis(start) > LONGEST_VISIT_HOURS * HOUR)
    throw invalid('visit_slot_end', `A visit lasts at most ${LONGEST_VISIT_HOURS} hours`);
}

/** Refuses a slot in which the agent or the buyer is at another project. The caller has locked the agent. */
export async function requireFreeSlot(
  trx: Trx,
  visit: Slot & Pick<LeadRow, 'project_id' | 'phone_digest' | 'agent_id'>,
): Promise<void> {
  await advisoryLock(trx, 'buyer visits', visit.phone_digest);
  const inTheWay = (other: Slot & { project_id: string }): boolean =>
    clashes(toBusyTime(other), toBusyTime(visit));
  const agents = visit.agent_id ? (await listAgentVisits(trx, visit.agent_id)).find(inTheWay) : undefined;
  if (!agents && !(await listBuyerVisits(trx, visit.phone_digest)).some(inTheWay)) return;
  // The buyer's other visit may be another agent's, so it is not named.
  const message = agents
    ? `This clashes with the visit to ${agents.project_name} on ${formatIstDate(agents.visit_slot_start)}, ${formatIstTime(agents.visit_slot_start)} to ${formatIstTime(agents.visit_slot_end)}`
    : 'The buyer has a visit to another project at that time';
  throw conflict('VISIT_CLASH', message, [{ field: 'visit_slot_start', message }]);
}

export async function requireRoomForLead(trx: Trx, lead: LeadOwner): Promise<void> {
  await advisoryLock(trx, 'buyer visits', lead.phone_digest);
  if ((await countOpenLeads(trx, lead)) >= MAX_OPEN_LEADS)
    throw conflict('TOO_MANY_LEADS', `A buyer can have ${MAX_OPEN_LEADS} open leads. Close one first`);
}

/** Each slot that an agent sets texts the buyer, so there are only a few in a day. */
export async function limitTextsToBuyer(trx: Trx, { id, agent_id }: LeadRow): Promise<void> {
  const oldestCounted = await findLineTime(trx, id, agent_id, TEXTS_PER_DAY);
  enforceRateLimit(
    oldestCounted,
    DAY,
    await readClock(trx),
    'The buyer has had too many texts about this visit',
  );
}

export async function checkAgentSlot(trx: Trx, lead: LeadRow, slot: Slot): Promise<void> {
  await checkSlot(trx, slot);
  await limitTextsToBuyer(trx, lead);
  await requireFreeSlot(trx, { ...lead, ...slot });
}

export function sentSlot({ visit_slot_start, visit_slot_end }: Partial<Slot>): Slot | undefined {
  return visit_slot_start && visit_slot_end ? { visit_slot_start, visit_slot_end } : undefined;
}
