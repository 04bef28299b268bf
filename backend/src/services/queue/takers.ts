import { setTimeout as sleep } from 'node:timers/promises';
import { millis } from '@rel/domain/rules/ist';
import { lockRows, type Trx } from '../../database';
import type { Candidate } from '../../models/queue/passes';
import type { AgentRow } from '../accounts';

/** A location update holds an agent's row for a millisecond. Any lock that lasts this long is stuck. */
const WAIT_FOR_ROW_MS = 500;
const REMEMBER_STUCK_MS = 10_000;

/** When each stuck row was last seen so, which spares later passes the wait. */
const stuckAt = new Map<string, number>();

/** Locks the agents' rows, and returns those that it got. */
async function lockPatiently(trx: Trx, ids: string[]): Promise<Map<string, AgentRow>> {
  const started = performance.now();
  for (const [id, at] of stuckAt) if (started - at > REMEMBER_STUCK_MS) stuckAt.delete(id);
  for (; ; await sleep(2)) {
    const rows = new Map((await lockRows(trx, 'agents', ids, 'ifFree')).map((row) => [row.id, row]));
    for (const id of rows.keys()) stuckAt.delete(id);
    const missing = ids.filter((id) => !rows.has(id));
    if (missing.some((id) => !stuckAt.has(id)) && performance.now() - started < WAIT_FOR_ROW_MS) continue;
    for (const id of missing) stuckAt.set(id, performance.now());
    return rows;
  }
}

/**
 * Locks the agents who are about to get offers. False if one has moved or gone off hours since the view was read, or has
 * a row that something else keeps locked: that agent is added to `stuck`.
 */
export async function lockTakers(trx: Trx, takers: Candidate[], stuck: Set<string>): Promise<boolean> {
  const rows = await lockPatiently(
    trx,
    takers.map(({ id }) => id),
  );
  for (const { id } of takers) if (!rows.has(id)) stuck.add(id);
  return takers.every(({ id, lat, lng, joined_ms }) => {
    const row = rows.get(id);
    return (
      row?.last_lat === lat &&
      !row.off_hours &&
      row.last_lng === lng &&
      millis(row.queue_joined_at ?? 0) === joined_ms
    );
  });
}
