import { SECOND } from '@rel/domain/rules/ist';
import { useEffect, useState } from 'react';
import { useConnection } from '../stores/connection';

const GRACE = 3 * SECOND;

/** True while offers can't arrive. Starting up and a quick reconnect don't count. */
export function useConnectionLost(): boolean {
  const { online, live } = useConnection();
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (live) return;
    const timer = setTimeout(() => setOverdue(true), GRACE);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [live]);
  return !online || overdue;
}
