import { useEffect, useState } from 'react';
import { restoreAlertChoices } from '../services/offers/alertChoices';
import { deliverOffers } from '../services/offers/delivery';
import { OfferFlow } from '../services/offers/OfferFlow';
import { useSession } from '../stores/session';

/** Receives offers for as long as the agent is signed in. */
export function useOfferFlow(): OfferFlow | null {
  const { agentId } = useSession();
  const [flow, setFlow] = useState<OfferFlow | null>(null);
  useEffect(() => {
    if (!agentId) return;
    const started = new OfferFlow();
    setFlow(started);
    void restoreAlertChoices(agentId);
    return deliverOffers(started);
  }, [agentId]);
  return flow;
}
