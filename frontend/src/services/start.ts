import { useOfferFlow } from '../stores/offerFlow';
import { useSession } from '../stores/session';
import { socket } from './api';
import { handOverToApp } from './appLink';
import { watchConnection } from './connection';
import { resetDevice } from './device';
import { watchSwitchOff, stopLocationService } from './locationUpdates';
import { restoreAlertSettings } from './offers/alertSettings';
import { deliverOffers } from './offers/delivery';
import { OfferFlow } from './offers/OfferFlow';
import { resetTestOffer } from './offers/testOffer';
import { followPushes } from './push/messages';
import { clearNotifications } from './push/tray';
import { restoreSession } from './session';

/** Returns the function that undoes it at sign-out. */
function serveAgent(agentId: string): () => void {
  const flow = new OfferFlow();
  useOfferFlow.setState({ flow });
  restoreAlertSettings(agentId);
  const stops = [deliverOffers(flow), followPushes(flow), watchSwitchOff()];
  socket.open();
  return () => {
    stops.forEach((stop) => stop());
    socket.close();
    useOfferFlow.setState({ flow: null });
    clearNotifications(() => true);
    resetTestOffer();
    resetDevice();
    void stopLocationService();
  };
}

/**
 * Runs the socket and the delivery of offers for whoever is signed in. None of it belongs to React, since
 * swiping the app away on Android unmounts every component while the agent stays in the queue.
 */
export function startServices(): () => void {
  let stopServing: (() => void) | undefined;
  function follow(agentId: string | null): void {
    stopServing?.();
    stopServing = agentId ? serveAgent(agentId) : undefined;
  }
  const stops = [
    watchConnection(),
    restoreSession(),
    useSession.subscribe(({ agentId }, before) => agentId !== before.agentId && follow(agentId)),
    () => follow(null),
  ];
  const { agentId } = useSession.getState();
  follow(agentId);
  handOverToApp(agentId !== null);
  return () => stops.forEach((stop) => stop());
}
