import { nextOfferHoursStart, withinOfferHours } from '@rel/domain/rules/offerHours';
import { useNow } from './useApi';
import { useMe } from './useMe';

/** While the agent is outside their offer hours, when those next begin. Otherwise null. */
export function useOfferHoursStart(): string | null {
  const hours = useMe().data?.offer_hours;
  const now = useNow();
  return hours && !withinOfferHours(hours, now) ? nextOfferHoursStart(hours, now) : null;
}
