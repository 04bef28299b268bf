import type { Trx } from './database';
import type { AccountEvents } from './services/accounts';
import type { BillingEvents } from './services/billing';
import type { BuyerEvents } from './services/buyers';
import type { LeaderboardEvents } from './services/leaderboard';
import type { LeadEvents } from './services/leads';
import type { ProjectEvents } from './services/projects';
import type { QueueEvents } from './services/queue';
import type { StaffEvents } from './services/staff';
import type { TrainingEvents } from './services/training';

/** Everything that can happen. Each subject lists its own in its `events.ts`. */
export type Events = AccountEvents &
  StaffEvents &
  ProjectEvents &
  BuyerEvents &
  LeadEvents &
  QueueEvents &
  BillingEvents &
  TrainingEvents &
  LeaderboardEvents;

export type Listener<Event> = (trx: Trx, event: Event) => Promise<unknown>;

/** What follows from each of these events, in order. The compiler refuses a missing one. */
export type Subscribers<Of> = { [Name in keyof Of]: Listener<Of[Name]>[] };

/** Runs the event's subscribers now, in the transaction of its cause, so that all of it commits or none does. */
export async function emit<Name extends keyof Events>(
  trx: Trx,
  name: Name,
  event: Events[Name],
): Promise<void> {
  for (const table of trx.ctx.subscribers)
    for (const listener of (table[name] ?? []) as Listener<Events[Name]>[]) await listener(trx, event);
}
