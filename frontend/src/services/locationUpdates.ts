import type { Failure } from '@rel/domain/failure';
import { distanceKm, type Point } from '@rel/domain/rules/geo';
import { SECOND } from '@rel/domain/rules/ist';
import { useDevice } from '../stores/device';
import { useOfferFlow } from '../stores/offerFlow';
import { useSession } from '../stores/session';
import { useTestOffer } from '../stores/testOffer';
import { api, socket } from './api';
import { readDevice } from './device';
import { inForeground } from './foreground';
import { geolocation } from './geolocation';
import { holdRuntime, releaseRuntime } from './headless';
import { inOfferHours } from './offerHours';
import { cachedQueueStatus, changeQueueStatus, isReporting, refreshQueueStatus } from './queueStatus';

/** The app's own timer and the system's updates both run, and iOS sends a position every few seconds. */
const MIN_INTERVAL = 45 * SECOND;
/** After a move this long, other projects may be within reach. */
const RECHECK_REACH_KM = 1;

let lastSentAt = 0;
let lastCheckedAt = 0;
let reachCheckedAt: Point | undefined;

const isRecent = (at: number): boolean => Math.abs(Date.now() - at) < MIN_INTERVAL;
const sentRecently = (): boolean => isRecent(lastSentAt);

export async function stopLocationService(): Promise<void> {
  await geolocation.stopBackgroundLocation();
  releaseRuntime();
}

/** Stops the service when the server switches off an agent whose app is out of sight. */
export function watchSwitchOff(): () => void {
  return socket.on('queue.changed', ({ taking_leads }) => {
    if (!taking_leads && !inForeground() && !useTestOffer.getState().due) void stopLocationService();
  });
}

/**
 * Sends a location and makes this the reporting device. A `routine` one is refused once another device has
 * taken over.
 */
export async function sendLocation({ lat, lng }: Point, routine = false): Promise<void> {
  lastSentAt = Date.now();
  try {
    const askedAt = Date.now();
    const { offer, ...last_location } = await api('PUT /me/location', { body: { lat, lng, routine } });
    // The socket may be dead without knowing it.
    if (offer) useOfferFlow.getState().flow?.receive(offer, Date.now() - askedAt);
    changeQueueStatus((cached) => {
      reachCheckedAt ??= cached.last_location ?? last_location;
      return { ...cached, last_location, located_here: true };
    });
    if (reachCheckedAt && distanceKm(reachCheckedAt, last_location) < RECHECK_REACH_KM) return;
    reachCheckedAt = last_location;
  } catch (error) {
    if ((error as Failure).retryable) throw error;
    // Switched off, signed out or taken over, perhaps on another device while this one slept.
    await stopLocationService();
  }
  void refreshQueueStatus();
}

/** A missed update needs no handling: another follows, and Home tells when the location grows old. */
async function sendIfDue(position: Point | null): Promise<void> {
  if (!position || sentRecently() || !(await inOfferHours()) || sentRecently()) return;
  await sendLocation(position, true).catch(() => undefined);
}

/** Sends the present position, without ever asking the agent for anything. */
export async function updateLocation(): Promise<void> {
  const { demoLocation, location } = await readDevice();
  if (sentRecently() || !(await inOfferHours())) return;
  const real = !demoLocation && location === 'granted' ? await geolocation.locate({ silent: true }) : null;
  await sendIfDue(useDevice.getState().demoLocation ?? real);
}

// The service runs on outside the agent's offer hours, since Android would not start it again from the background.
geolocation.onBackgroundLocation(async (position) => {
  if (!useSession.getState().agentId) return stopLocationService();
  const held = holdRuntime();
  // Android stops timers in the background, and with them the socket's heartbeat.
  if (!isRecent(lastCheckedAt)) {
    lastCheckedAt = Date.now();
    socket.check();
  }
  const [status, testing] = [cachedQueueStatus(), useTestOffer.getState().due !== null];
  // With no screen there may be no cached status, and then the server refuses what it does not want.
  if (status ? isReporting(status) : !testing) await sendIfDue(useDevice.getState().demoLocation ?? position);
  else if (!testing) await stopLocationService();
  await held;
});
