import { useEffect, useState } from 'react';
import { restoreAlertSettings } from '../services/offers/alertSettings';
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
    void restoreAlertSettings(agentId);
    return deliverOffers(started);
  }, [agentId]);
  return flow;
}
