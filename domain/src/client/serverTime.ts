import { millis, SECOND } from '../rules/ist';
import { useEffect, useState } from 'react';

export interface WithServerTime {
  data?: { server_time: string };
  dataUpdatedAt: number;
}

/** The server's time, counted on from a reply's stamp, so the device's own clock does not matter. */
export function useServerTime({ data, dataUpdatedAt }: WithServerTime, everyMs = SECOND): number {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return Date.now() + (data ? millis(data.server_time) - dataUpdatedAt : 0);
}
