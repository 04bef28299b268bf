import { SECOND } from '@rel/domain/rules/ist';
import { useEffect, useRef, useState } from 'react';
import { readDevice } from '../services/device';
import { locator } from '../services/locator';
import { pushGateway } from '../services/push/gateway';
import { setTakingLeads } from '../services/queuePlace';
import { useDevice } from '../stores/device';
import { within } from '../utils/within';

/** A browser may fold its question away where nobody sees it, and the switch must not wait for ever. */
const NOTIFICATION_ANSWER_WITHIN = 20 * SECOND;

/** What stands between the agent and the queue. */
export type Hurdle = 'explain' | 'no_permission' | 'no_fix';

export interface TakingLeadsSwitch {
  /** What the switch is waiting for. */
  busy: 'locating' | 'saving' | null;
  hurdle: Hurdle | null;
  failure: Error | null;
  switchOn(): void;
  switchOff(): void;
  /** Goes on from a hurdle, asking the system for whatever is missing. */
  proceed(): void;
  dismiss(): void;
}

export function useTakingLeads(on: boolean): TakingLeadsSwitch {
  const [busy, setBusy] = useState<TakingLeadsSwitch['busy']>(null);
  const [hurdle, setHurdle] = useState<Hurdle | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  const running = useRef(false);

  // Another device, or a request whose reply was lost, may have done what the agent was trying to.
  useEffect(() => {
    setHurdle(null);
    setFailure(null);
  }, [on]);

  function run(first: typeof busy, step: () => Promise<Hurdle | void>): void {
    if (running.current) return;
    running.current = true;
    setBusy(first);
    setHurdle(null);
    setFailure(null);
    void step()
      .then((next) => setHurdle(next ?? null), setFailure)
      .finally(() => {
        running.current = false;
        setBusy(null);
      });
  }

  async function join(): Promise<Hurdle | void> {
    const position = useDevice.getState().standIn ?? (await locator.locate({ quietly: false }));
    if (!position) return 'no_fix';
    setBusy('saving');
    await setTakingLeads({ taking_leads: true, location: { lat: position.lat, lng: position.lng } });
  }

  async function explainOrJoin(): Promise<Hurdle | void> {
    const { standIn, location, notifications } = await readDevice();
    if (standIn) return join();
    if (location === 'blocked') return 'no_permission';
    return location === 'granted' && notifications !== 'undetermined' ? join() : 'explain';
  }

  async function askAndJoin(): Promise<Hurdle | void> {
    if ((await locator.access()) !== 'granted') await locator.askAccess();
    const { location, notifications } = await readDevice();
    if (location !== 'granted') return 'no_permission';
    if (notifications === 'undetermined') {
      await within(NOTIFICATION_ANSWER_WITHIN, pushGateway.requestPermission());
      await readDevice();
    }
    return join();
  }

  const proceed = (): void => run('locating', askAndJoin);

  // Back from Settings with location allowed, the agent should not have to start again.
  const allowedMeanwhile = useDevice(({ location }) => location === 'granted') && hurdle === 'no_permission';
  useEffect(() => {
    if (allowedMeanwhile) proceed();
  });

  return {
    busy,
    hurdle,
    failure,
    proceed,
    switchOn: () => run('locating', explainOrJoin),
    switchOff: () => run('saving', () => setTakingLeads({ taking_leads: false })),
    dismiss: () => setHurdle(null),
  };
}
