import { SECOND } from '@rel/domain/rules/ist';
import type { Context } from '../context';
import { isLocal, readOutbox, watchPublished } from '../database';
import type { Engine } from '../database/engine';
import { type Loop, startLoop } from './loop';

/** Carries committed outbox entries to this process's hub: at once on a hint, and each second without one. */
export async function startRelay(ctx: Context, engine: Engine): Promise<Loop> {
  let { snapshot } = await readOutbox(ctx.db, null);
  const relay = startLoop(ctx, {
    name: 'outbox',
    everyMs: SECOND,
    async run(): Promise<void> {
      const news = await readOutbox(ctx.db, snapshot);
      snapshot = news.snapshot;
      for (const entry of news.entries) {
        ctx.hub.deliver(entry);
        if (entry.type === 'offer.new') ctx.metrics.offerLatency.observe(entry.age_seconds);
      }
    },
  });
  watchPublished(ctx.db, (entries) => entries.filter(isLocal).forEach((entry) => ctx.hub.deliver(entry)));
  await engine.listen(relay.wake);
  return relay;
}
