import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import type { Context } from '../context';
import { alertBuyers, endFurtherVisits, promptVisits } from '../services/leads';
import type { Job } from './loop';

/** `batch` returns true when more may be due, which runs it again at once. */
function inBatches(name: string, everyMs: number, batch: (ctx: Context) => Promise<boolean>): Job {
  return { name, everyMs, run: async (ctx) => ((await batch(ctx)) ? 0 : undefined) };
}

export const visitJobs: Job[] = [
  inBatches('visit reminders', MINUTE, promptVisits),
  inBatches('further visits', MINUTE, endFurtherVisits),
  inBatches('unread by buyers', 20 * SECOND, alertBuyers),
];
