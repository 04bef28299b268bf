import { SECOND } from '@rel/domain/rules/ist';
import { useEffect, useRef, useState } from 'react';
import { readDevice } from '../services/device';
import { geolocation } from '../services/geolocation';
import { pushGateway } from '../services/push/gateway';
import { setTakingLeads } from '../services/queueStatus';
import { useDevice } from '../stores/device';
import { withTimeout } from '../utils/withTimeout';

/** A browser may hide its permission prompt, so the switch stops waiting for an answer after this long. */
const NOTIFICATION_ANSWER_WITHIN = 20 * SECOND;

/** Why Taking leads cannot be switched on yet. */
export type Blocker = 'explain' | 'no_permission' | 'no_fix';

export interface TakingLeadsSwitch {
  /** What the switch is waiting for. */
  busy: 'locating' | 'saving' | null;
  blocker: Blocker | null;
  failure: Error | null;
  switchOn(): void;
  switchOff(): void;
  /** Continues past a blocker, requesting any permission that is missing. */
  proceed(): void;
  dismiss(): void;
}

export function useTakingLeads(on: boolean): TakingLeadsSwitch {
  const [busy, setBusy] = useState<TakingLeadsSwitch['busy']>(null);
  const [blocker, setBlocker] = useState<Blocker | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  const running = useRef(false);

  // Another device, or a request whose reply was lost, may have done what the agent was trying to.
  useEffect(() => {
    setBlocker(null);
    setFailure(null);
  }, [on]);

  function run(first: typeof busy, step: () => Promise<Blocker | void>): void {
    if (running.current) return;
    running.current = true;
    setBusy(first);
    setBlocker(null);
    setFailure(null);
    void step()
      .then((next) => setBlocker(next ?? null), setFailure)
      .finally(() => {
        running.current = false;
        setBusy(null);
      });
  }

  async function join(): Promise<Blocker | void> {
    const position = useDevice.getState().demoLocation ?? (await geolocation.locate({ silent: false }));
    if (!position) return 'no_fix';
    setBusy('saving');
    await setTakingLeads({ taking_leads: true, location: { lat: position.lat, lng: position.lng } });
  }

  async function explainOrJoin(): Promise<Blocker | void> {
    const { demoLocation, location, notifications } = await readDevice();
    if (demoLocation) return join();
    if (location === 'blocked') return 'no_permission';
    return location === 'granted' && notifications !== 'undetermined' ? join() : 'explain';
  }

  async function askAndJoin(): Promise<Blocker | void> {
    if ((await geolocation.getPermission()) !== 'granted') await geolocation.requestPermission();
    const { location, notifications } = await readDevice();
    if (location !== 'granted') return 'no_permission';
    if (notifications === 'undetermined') {
      await withTimeout(NOTIFICATION_ANSWER_WITHIN, pushGateway.requestPermission());
      await readDevice();
    }
    return join();
  }

  const proceed = (): void => run('locating', askAndJoin);

  // Back from Settings with location allowed, the agent should not have to start again.
  const allowedMeanwhile = useDevice(({ location }) => location === 'granted') && blocker === 'no_permission';
  useEffect(() => {
    if (allowedMeanwhile) proceed();
  });

  return {
    busy,
    blocker,
    failure,
    proceed,
    switchOn: () => run('locating', explainOrJoin),
    switchOff: () => run('saving', () => setTakingLeads({ taking_leads: false })),
    dismiss: () => setBlocker(null),
  };
}
