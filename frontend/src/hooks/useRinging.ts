import { useEffect } from 'react';
import { ringer } from '../services/offers/ringer';
import { useOfferAlerts } from '../stores/offerAlerts';
import { useForeground } from './useForeground';

/** Rings while `wanted`, in the ways that the agent has left on. Returns whether anything does. */
export function useRinging(wanted: boolean): boolean {
  const { sound, vibration } = useOfferAlerts();
  const heard = useForeground() || ringer.ringsInBackground;
  const [chiming, buzzing] = [wanted && heard && sound, wanted && heard && vibration];
  useEffect(() => (chiming ? ringer.chime() : undefined), [chiming]);
  useEffect(() => (buzzing ? ringer.buzz() : undefined), [buzzing]);
  return chiming || buzzing;
}
