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

/** What follows from events, by their names. */
export type Subscriber = { [Name in keyof Events]?: Listener<Events[Name]> };

/** Runs every subscriber now, in the transaction of the cause, so that all of it commits or none does. */
export async function emit<Name extends keyof Events>(
  trx: Trx,
  name: Name,
  event: Events[Name],
): Promise<void> {
  for (const subscriber of trx.ctx.subscribers) await subscriber[name]?.(trx, event);
}

/** Subscribes one listener to several events. */
export function onEach<Name extends keyof Events>(
  names: readonly Name[],
  listener: Listener<Events[NoInfer<Name>]>,
): Record<Name, Listener<Events[Name]>> {
  return Object.fromEntries(names.map((name) => [name, listener])) as Record<Name, typeof listener>;
}
