import type { Failure } from '@rel/domain/failure';
import { distanceKm, type Point } from '@rel/domain/rules/geo';
import { SECOND } from '@rel/domain/rules/ist';
import { useDevice } from '../stores/device';
import { api, socket } from './api';
import { readDevice } from './device';
import { geolocation } from './geolocation';
import { changeQueueStatus, refreshQueueStatus } from './queueStatus';

/** The app's own timer and the system's updates both run, and iOS sends a position every few seconds. */
const MIN_INTERVAL = 45 * SECOND;
/** After a move this long, other projects may be within reach. */
const RECHECK_REACH_KM = 1;

let lastSentAt = 0;
let reachCheckedAt: Point | undefined;

const sentRecently = (): boolean => Math.abs(Date.now() - lastSentAt) < MIN_INTERVAL;

/**
 * Sends a location and makes this the reporting device. A `routine` one is refused once another device has
 * taken over.
 */
export async function sendLocation({ lat, lng }: Point, routine = false): Promise<void> {
  lastSentAt = Date.now();
  try {
    const last_location = await api('PUT /me/location', { body: { lat, lng, routine } });
    changeQueueStatus((cached) => {
      reachCheckedAt ??= cached.last_location ?? last_location;
      return { ...cached, last_location, located_here: true };
    });
    if (reachCheckedAt && distanceKm(reachCheckedAt, last_location) < RECHECK_REACH_KM) return;
    reachCheckedAt = last_location;
  } catch (error) {
    if ((error as Failure).retryable) throw error;
    // Switched off, signed out or taken over, perhaps on another device while this one slept.
    await geolocation.stopBackgroundLocation();
  }
  void refreshQueueStatus();
}

/** A missed update needs no handling: another follows, and Home tells when the location grows old. */
async function sendIfDue(position: Point | null): Promise<void> {
  if (position && !sentRecently()) await sendLocation(position, true).catch(() => undefined);
}

/** Sends the present position, without ever asking the agent for anything. */
export async function updateLocation(): Promise<void> {
  const { demoLocation, location } = await readDevice();
  if (sentRecently()) return;
  const real = !demoLocation && location === 'granted' ? await geolocation.locate({ silent: true }) : null;
  await sendIfDue(useDevice.getState().demoLocation ?? real);
}

geolocation.onBackgroundLocation(async (position) => {
  // Android stops timers in the background, and with them the socket's heartbeat.
  if (!sentRecently()) socket.check();
  await sendIfDue(useDevice.getState().demoLocation ?? position);
});
