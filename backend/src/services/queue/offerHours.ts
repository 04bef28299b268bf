import { later, MINUTE } from '@rel/domain/rules/ist';
import { nextOfferHoursStart, offerPeriodAt } from '@rel/domain/rules/offerHours';
import { isOldLocation } from '@rel/domain/rules/turns';
import type { Context } from '../../context';
import { transact, type Trx } from '../../database';
import { emit } from '../../events';
import { insertRechecks } from '../../models/queue/dispatches';
import {
  hasDueHours,
  type HoursRow,
  type HoursState,
  lockDueHours,
  readHours,
  writeHours,
} from '../../models/queue/offerHours';

/** A phone sends a location every minute, so two cover one that is lost. */
const WAIT_FOR_LOCATION = 2 * MINUTE;
/** Thousands of agents' hours can end at one instant, and each batch keeps its rows locked. */
const BATCH = 100;

/**
 * A phone sends no location outside its agent's hours, so at their start it may still say where they
 * were last night. The agent stays off until a fresh one comes, or has had its time.
 */
function stateOf(agent: HoursRow, justEdited: boolean): HoursState {
  const { id, offer_hours: hours, last_located_at, now } = agent;
  const period = hours ? offerPeriodAt(hours, now) : undefined;
  if (hours && !period) return { id, off_hours: true, hours_check_at: nextOfferHoursStart(hours, now) };
  const began = justEdited && agent.off_hours ? now : period?.start;
  if (
    began &&
    last_located_at &&
    isOldLocation(last_located_at, began) &&
    now < later(began, WAIT_FOR_LOCATION)
  )
    return { id, off_hours: true, hours_check_at: later(began, WAIT_FOR_LOCATION) };
  return { id, off_hours: false, hours_check_at: period?.end ?? null };
}

async function applyHours(trx: Trx, agents: HoursRow[], justEdited = false): Promise<void> {
  if (!agents.length) return;
  const states = agents.map((agent) => stateOf(agent, justEdited));
  await writeHours(trx, states);
  // Also one who was on already, since passes left them out while their check was due.
  await insertRechecks(
    trx,
    states.flatMap(({ id, off_hours }) => (off_hours ? [] : [id])),
  );
  await emit(trx, 'queue.hours_applied', {});
}

/** For an agent who has joined the queue or may have changed their hours. The caller holds their lock. */
export async function refreshOfferHours(trx: Trx, agentId: string): Promise<void> {
  const agents = (await readHours(trx, agentId)).filter(
    ({ offer_hours, hours_check_at }) => offer_hours ?? hours_check_at,
  );
  await applyHours(trx, agents, true);
}

/** Marks the agents whose hours have begun or ended. True if more may be due. */
export async function turnOfferHours(ctx: Context): Promise<boolean> {
  if (!(await hasDueHours(ctx.db))) return false;
  return transact(ctx, async (trx) => {
    const agents = await lockDueHours(trx, BATCH);
    await applyHours(trx, agents);
    return agents.length === BATCH;
  });
}
