import { useEffect } from 'react';
import { ringer } from '../services/offers/ringer';
import { useOfferAlerts } from '../stores/offerAlerts';
import { useForeground } from './useForeground';

/** Plays the sound and vibrates while `wanted`, as the agent's settings allow. Returns whether either is on. */
export function useRinging(wanted: boolean): boolean {
  const { sound, vibration } = useOfferAlerts();
  const canRing = useForeground() || ringer.ringsInBackground;
  const [playing, vibrating] = [wanted && canRing && sound, wanted && canRing && vibration];
  useEffect(() => (playing ? ringer.playSound() : undefined), [playing]);
  useEffect(() => (vibrating ? ringer.vibrate() : undefined), [vibrating]);
  return playing || vibrating;
}
