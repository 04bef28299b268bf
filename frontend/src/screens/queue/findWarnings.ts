import { formatAge } from '@rel/domain/rules/ist';
import type { Tone } from '@rel/domain/palette';
import { MAX_DRIVE_MINUTES, MISSES_TO_SWITCH_OFF, type OffReason } from '@rel/domain/rules/queue';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { isOldLocation } from '@rel/domain/rules/turns';
import type { IconName } from '../../components/common/Icon';
import { CAN_OPEN_SETTINGS, type WarningAction } from '../../hooks/useWarningActions';
import type { Device } from '../../stores/device';

export interface QueueWarning {
  tone: Tone;
  icon: IconName;
  text: string;
  action?: WarningAction;
}

interface WarningInput {
  status: QueueStatus;
  notifications: Device['notifications'];
  approximate: boolean;
  offHours: boolean;
  connectionLost: boolean;
  now: number;
}

const OFF_CAUSES: Record<Exclude<OffReason, 'by_agent'>, string> = {
  misses: `you missed ${MISSES_TO_SWITCH_OFF} offers in a row. Switch on when you are ready`,
  location_revoked: 'location permission was removed. Switch on to allow it again',
  signed_out: 'you signed out',
  suspended: 'your account was suspended. It has been restored',
};

function switchedOff({ status: { off_reason, off_at }, now }: WarningInput): QueueWarning | null {
  if (!off_reason || !off_at || off_reason === 'by_agent') return null;
  const text = `Switched off ${formatAge(off_at, now)}, because ${OFF_CAUSES[off_reason]}.`;
  return { tone: 'warning', icon: 'power-plug-off-outline', text };
}

export function neverSwitchedOn({ taking_leads, off_reason }: QueueStatus): boolean {
  return !taking_leads && !off_reason;
}

function firstCheck({ status }: WarningInput): QueueWarning | null {
  if (!neverSwitchedOn(status)) return null;
  const text = 'Many phones silence an app in a pocket. Before you switch on, take a minute to check yours.';
  return { tone: 'primary', icon: 'cellphone', text, action: 'Will I get offers?' };
}

function approximateLocation({ status, approximate }: WarningInput): QueueWarning | null {
  if (!approximate || !status.located_here) return null;
  const text = 'Your location is approximate, so drive times can be kilometres out.';
  return { tone: 'warning', icon: 'crosshairs-off', text, action: 'Use precise location' };
}

function connection({ connectionLost, offHours }: WarningInput): QueueWarning | null {
  if (!connectionLost || offHours) return null;
  const text = 'Connection lost. You are still in the queue, so an offer sent now could run out unseen.';
  return { tone: 'error', icon: 'lan-disconnect', text, action: 'Reconnect' };
}

function misses({ status }: WarningInput): QueueWarning | null {
  if (!status.misses) return null;
  const left = MISSES_TO_SWITCH_OFF - status.misses;
  return left === 1
    ? {
        tone: 'error',
        icon: 'timer-alert-outline',
        text: `${status.misses} missed in a row; one more switches you off.`,
      }
    : {
        tone: 'warning',
        icon: 'timer-alert-outline',
        text: `${status.misses} missed; ${left} more in a row switch you off. Answering an offer clears the count.`,
      };
}

function notificationsOff({ status, notifications }: WarningInput): QueueWarning | null {
  const unasked = notifications === 'undetermined' && status.taking_leads;
  if (!unasked && notifications !== 'denied') return null;
  const line = {
    tone: 'warning',
    icon: 'bell-off-outline',
    text: 'Notifications are off, so you will miss offers while you are not in the app.',
  } as const;
  if (unasked) return { ...line, action: 'Allow notifications' };
  return CAN_OPEN_SETTINGS
    ? { ...line, action: 'Open Settings' }
    : { ...line, text: `${line.text} Allow them in this site's settings.` };
}

function staleLocation({
  status: { last_location, located_here },
  connectionLost,
  offHours,
  now,
}: WarningInput): QueueWarning | null {
  if (connectionLost || offHours || !last_location) return null;
  if (isOldLocation(last_location.at, now)) {
    const text = `Your location is old, so offers go by where you were ${formatAge(last_location.at, now)}.`;
    return { tone: 'warning', icon: 'map-marker-alert-outline', text, action: 'Update now' };
  }
  if (located_here) return null;
  const text = 'Your location comes from another device. Update now to use this one instead.';
  return { tone: 'primary', icon: 'crosshairs-gps', text, action: 'Update now' };
}

function outOfReach({ status, offHours }: WarningInput): QueueWarning | null {
  if (status.project_in_reach !== false || offHours) return null;
  const text = `No verified project is within ${MAX_DRIVE_MINUTES} minutes of you, so visits will pass you by. You keep your place.`;
  return { tone: 'warning', icon: 'map-marker-distance', text, action: 'See projects' };
}

/** What blocks offers or puts them at risk, the most serious first. */
export function findWarnings(input: WarningInput): QueueWarning[] {
  const checks = input.status.taking_leads
    ? [connection, misses, outOfReach, notificationsOff, staleLocation, approximateLocation]
    : [firstCheck, switchedOff, notificationsOff];
  return checks.flatMap((check) => check(input) ?? []);
}
