import { millis, SECOND } from '@rel/domain/rules/ist';
import type { Offer } from '@rel/domain/schemas/offer';
import { useTestOffer } from '../../stores/testOffer';
import { api } from '../api';
import { inForeground } from '../foreground';
import { serverNow } from '../serverClock';
import { deadlineIn } from './deadline';

/** By then the server would have texted the agent about a real offer. */
const LATE_AFTER = 10 * SECOND;
/** Allows for a reconnect and a fetch. */
const GIVE_UP_AFTER = 25 * SECOND;

let expectedAt: number | null = null;
let giveUp: ReturnType<typeof setTimeout> | undefined;

export async function requestTestOffer(): Promise<void> {
  const { sends_at } = await api('POST /me/test-offer');
  const wait = Math.max(0, millis(sends_at) - (await serverNow()));
  expectedAt = Date.now() + wait;
  useTestOffer.setState({ due: deadlineIn(wait), result: null });
  clearTimeout(giveUp);
  giveUp = setTimeout(() => useTestOffer.setState({ due: null, result: 'never' }), wait + GIVE_UP_AFTER);
}

export function noteTestArrival({ sent_at, server_time }: Offer): void {
  clearTimeout(giveUp);
  // A frozen app reads its socket only once it wakes, and that copy still bears the time of sending.
  const waited = expectedAt === null ? 0 : Date.now() - expectedAt;
  expectedAt = null;
  const prompt = Math.max(waited, millis(server_time) - millis(sent_at)) <= LATE_AFTER;
  const where = inForeground() ? 'on_screen' : 'in_background';
  useTestOffer.setState({ due: null, result: prompt ? where : 'late' });
}

/** If this is lost, the test runs out by itself. */
export function endTestOffer(): void {
  api('DELETE /me/test-offer').catch(() => undefined);
}

export function resetTestOffer(): void {
  clearTimeout(giveUp);
  expectedAt = null;
  useTestOffer.setState(useTestOffer.getInitialState());
}

export function cancelTestOffer(): void {
  endTestOffer();
  resetTestOffer();
}
