import { offerPush } from '@rel/domain/rules/offerText';
import { collapseKey, OFFER_PUSH } from '@rel/domain/rules/pushes';
import type { Offer } from '@rel/domain/schemas/offer';
import { useConnection } from '../../stores/connection';
import { useOfferSheet } from '../../stores/offerSheet';
import { socket } from '../api';
import { inForeground, onForegroundChange } from '../foreground';
import { clearNotifications, raiseNotification } from '../push/tray';
import type { OfferFlow } from './OfferFlow';

const DEADLINE_WATCH_MS = 250;

const keyOf = (id: string): string => collapseKey({ type: OFFER_PUSH, data: { id } });
const isOffer = (key: string): boolean => key.startsWith(keyOf(''));
const clearOffers = (): void => clearNotifications(isOffer);

/** Clears the notifications of offers that ended while the app was not running, or not connected. */
function clearEndedOffers(): void {
  clearNotifications((key) => {
    const { open } = useOfferSheet.getState();
    return isOffer(key) && !(open && key === keyOf(open.offer.id));
  });
}

/** Shows a notification for as long as an offer is open and the app is in the background. */
function syncOfferNotification(): () => void {
  let raised: Offer | null = null;
  function update(): void {
    const { open } = useOfferSheet.getState();
    const wanted = open && !open.practice && !inForeground() ? open.offer : null;
    if (wanted?.id === raised?.id) return;
    if (raised) clearOffer(raised.id);
    if (wanted) raiseNotification(offerPush(wanted));
    raised = wanted;
  }
  const stops = [useOfferSheet.subscribe(update), onForegroundChange(update), clearOffers];
  return () => stops.forEach((stop) => stop());
}

function clearOffer(id: string): void {
  clearNotifications((key) => key === keyOf(id));
}

/** Feeds the flow from the socket and from fetches. Returns a function that stops it. */
export function deliverOffers(flow: OfferFlow): () => void {
  const sync = (): void => void flow.sync().then((reached) => reached && clearEndedOffers());
  const ended: OfferFlow['end'] = (id, ...how) => {
    // The relay's notification can be there for an offer that this app never opened.
    clearOffer(id);
    flow.end(id, ...how);
  };
  function handleForeground(): void {
    if (!inForeground()) return;
    clearOffers();
    flow.showPendingOutcome();
    sync();
  }
  const watch = setInterval(() => void flow.watchDeadline(), DEADLINE_WATCH_MS);
  const stops = [
    () => clearInterval(watch),
    syncOfferNotification(),
    socket.on('offer.new', (offer) => flow.receive(offer)),
    socket.on('offer.expired', ({ id }) => ended(id, 'expired')),
    socket.on('offer.withdrawn', ({ id }) => ended(id, 'withdrawn')),
    socket.on('offer.answered', ({ id, state, lead_id }) => ended(id, state, lead_id)),
    socket.on('ready', sync),
    // A network that kills the socket may still carry a request.
    socket.on('lost', sync),
    useConnection.subscribe(({ online }, before) => online && !before.online && sync()),
    onForegroundChange(handleForeground),
    () => flow.stop(),
  ];
  handleForeground();
  return () => stops.forEach((stop) => stop());
}
