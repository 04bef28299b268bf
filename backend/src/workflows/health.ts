import { setTimeout as sleep } from 'node:timers/promises';
import { unavailable } from '@rel/domain/failure';
import { diskIsLow } from '../config/diskSpace';
import type { Context } from '../context';
import { readClock } from '../database';
import type { Loop } from '../jobs/loop';
import { readVitals } from '../services/queue';

const DATABASE_ANSWERS_WITHIN_MS = 3000;

/** Throws, naming the parts, unless the database answers and every job, the dispatcher among them, runs. */
export async function checkHealth(ctx: Context, loops: Loop[]): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = ctx.settings;
  if (!DATABASE_URL && diskIsLow(DATA_DIR))
    throw unavailable('UNHEALTHY', 'Failing: disk. It is nearly full, so writes are refused');
  const answer = readClock(ctx.db).then(Boolean, () => false);
  const databaseUp = await Promise.race([answer, sleep(DATABASE_ANSWERS_WITHIN_MS, false, { ref: false })]);
  const failing = databaseUp ? loops.filter((loop) => !loop.healthy()).map(({ name }) => name) : ['database'];
  if (failing.length) throw unavailable('UNHEALTHY', `Failing: ${failing.join(', ')}`);
}

export async function renderMetrics({ db, metrics }: Context): Promise<string> {
  const vitals = await readVitals(db);
  metrics.waitingLeads.set(vitals.waiting_leads);
  metrics.queuedAgents.set(vitals.queued_agents);
  metrics.outboxAge.set(vitals.outbox_age);
  return metrics.registry.metrics();
}
