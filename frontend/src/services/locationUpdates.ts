import type { Failure } from '@rel/domain/failure';
import { distanceKm, type Point } from '@rel/domain/rules/geo';
import { SECOND } from '@rel/domain/rules/ist';
import { useDevice } from '../stores/device';
import { api, link } from './api';
import { readDevice } from './device';
import { locator } from './locator';
import { changeQueueStatus, refreshQueueStatus } from './queuePlace';

/** The app's own timer and the system's updates both run, and iOS sends a position every few seconds. */
const LEAST_GAP = 45 * SECOND;
/** After a move this long, other projects may be within reach. */
const RECHECK_REACH_KM = 1;

let lastSentAt = 0;
let reachCheckedAt: Point | undefined;

const sentLately = (): boolean => Math.abs(Date.now() - lastSentAt) < LEAST_GAP;

/** Makes this the device that reports. A `routine` update cannot, and is refused once another has taken over. */
export async function sendPosition({ lat, lng }: Point, routine = false): Promise<void> {
  lastSentAt = Date.now();
  try {
    const last_location = await api('PUT /me/location', { body: { lat, lng, routine } });
    changeQueueStatus((held) => {
      reachCheckedAt ??= held.last_location ?? last_location;
      return { ...held, last_location, located_here: true };
    });
    if (reachCheckedAt && distanceKm(reachCheckedAt, last_location) < RECHECK_REACH_KM) return;
    reachCheckedAt = last_location;
  } catch (error) {
    if ((error as Failure).retryable) throw error;
    // Switched off, signed out or taken over, perhaps on another device while this one slept.
    await locator.stopPocketUpdates();
  }
  void refreshQueueStatus();
}

/** A missed update needs no handling: another follows, and Home tells when the location grows old. */
async function sendIfDue(position: Point | null): Promise<void> {
  if (position && !sentLately()) await sendPosition(position, true).catch(() => undefined);
}

/** Sends the present position, without ever asking the agent for anything. */
export async function updateLocation(): Promise<void> {
  const { standIn, location } = await readDevice();
  if (sentLately()) return;
  const real = !standIn && location === 'granted' ? await locator.locate({ quietly: true }) : null;
  await sendIfDue(useDevice.getState().standIn ?? real);
}

locator.onPocketPosition(async (position) => {
  // Android stops timers in the background, and with them the socket's heartbeat.
  if (!sentLately()) link.check();
  await sendIfDue(useDevice.getState().standIn ?? position);
});
