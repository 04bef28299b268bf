import { millis, SECOND } from '../rules/ist';
import { useEffect, useState } from 'react';

const CLOCK_TOLERANCE = 5 * SECOND;

export interface WithServerTime {
  data?: { server_time: string };
  dataUpdatedAt: number;
  /** A query has these too, and is then fetched again when the device's clock moves. */
  refetch?(options: { cancelRefetch: boolean }): unknown;
  isError?: boolean;
  isPaused?: boolean;
}

const firstSeen = new WeakMap<object, { fetchedAt: number; gap: number }>();

/** How far the wall clock has run from the monotonic one since this reply was first seen. */
function clockJump(reply: object, fetchedAt: number): number {
  const gap = Date.now() - performance.now();
  if (firstSeen.get(reply)?.fetchedAt !== fetchedAt) firstSeen.set(reply, { fetchedAt, gap });
  const jump = gap - (firstSeen.get(reply)?.gap ?? gap);
  return Math.abs(jump) > CLOCK_TOLERANCE ? jump : 0;
}

/**
 * The server's time, counted on from a reply's stamp, so the device's own clock does not matter. A jump is
 * either a moved clock or a sleep. Only the server can tell which, so it is left out until the server answers.
 */
export function useServerTime(reply: WithServerTime, everyMs = SECOND): number {
  const { data, dataUpdatedAt, refetch } = reply;
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  const jump = data && refetch ? clockJump(data, dataUpdatedAt) : 0;
  const jumped = jump !== 0;
  useEffect(() => {
    if (jumped) void refetch?.({ cancelRefetch: false });
  }, [jumped, refetch]);

  const unconfirmed = jumped && !reply.isError && !reply.isPaused ? jump : 0;
  return Date.now() - unconfirmed + (data ? millis(data.server_time) - dataUpdatedAt : 0);
}
