import { offerPush } from '@rel/domain/rules/offerText';
import { collapseKey, OFFER_PUSH } from '@rel/domain/rules/pushes';
import { earningsHidden } from '../../stores/buyerMode';
import { useConnection } from '../../stores/connection';
import { useOfferAlerts } from '../../stores/offerAlerts';
import { openOffer, type OpenOffer, useOfferSheet } from '../../stores/offerSheet';
import { socket } from '../api';
import { inForeground, onForegroundChange } from '../foreground';
import type { PushMessage } from '../push/contract';
import { applyAlertSettings, clearNotifications, raiseNotification, traySettled } from '../push/tray';
import { msLeft } from './deadline';
import type { OfferFlow } from './OfferFlow';

const DEADLINE_WATCH_MS = 250;

/** The app may have to fetch this offer before it can answer it, and must not ring for it meanwhile. */
let answeredFromTray: string | undefined;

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

function clearOffer(id: string): void {
  clearNotifications((key) => key === keyOf(id));
}

/** Tells the server only if the phone really shows it, since otherwise the agent needs the text. */
async function raiseOffer(flow: OfferFlow, { offer, deadline, silenced }: OpenOffer): Promise<void> {
  const content = offerPush(offer, earningsHidden());
  const data = { ...content.data, ms_left: String(Math.max(1, Math.ceil(msLeft(deadline)))) };
  if (await raiseNotification({ ...content, data }, { quiet: silenced }))
    await flow.reportShown(offer.id, 'notification');
}

/** The offer that should be in the tray: one that awaits its answer while the app is in the background. */
function ringingOffer(): OpenOffer | null {
  const { open } = useOfferSheet.getState();
  const unanswered = open && !open.practice && !open.answer && open.offer.id !== answeredFromTray;
  return unanswered && !inForeground() ? open : null;
}

function syncOfferNotification(flow: OfferFlow): () => void {
  let raised: string | undefined;
  function update(): void {
    const wanted = ringingOffer();
    if (wanted?.offer.id === raised) return;
    if (raised) clearOffer(raised);
    raised = wanted?.offer.id;
    if (wanted) void raiseOffer(flow, wanted);
  }
  const stops = [useOfferSheet.subscribe(update), onForegroundChange(update), clearOffers];
  return () => stops.forEach((stop) => stop());
}

function sheetClosed(id: string): Promise<void> {
  return new Promise((closed) => {
    if (!openOffer(id)) return closed();
    const stop = useOfferSheet.subscribe(() => {
      if (openOffer(id)) return;
      stop();
      closed();
    });
  });
}

/**
 * Acts on the relay's push, or on a press of the notification. It settles only once the offer is over, which
 * keeps an app that was started for this push alive to stop the ringing.
 */
export async function followOfferPush(flow: OfferFlow, id: string, message: PushMessage): Promise<void> {
  const { data, tapped, answer } = message;
  if (answer) {
    answeredFromTray = id;
    clearOffer(id);
  }
  // The relay's copy has replaced the app's, which knows the time left and what a buyer must not see.
  const replaced = !tapped && ringingOffer();
  if (replaced && replaced.offer.id === id) void raiseOffer(flow, replaced);
  // A test offer has no address of its own.
  if (!openOffer(id)) await (data.test ? flow.sync() : flow.handlePush(id, tapped));
  if (answer) await flow.answer(id, answer).finally(() => (answeredFromTray = undefined));
  // The relay's copy can come after the answer, or after the end.
  if (flow.isSettled(id)) clearOffer(id);
  await sheetClosed(id);
  await traySettled();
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
    syncOfferNotification(flow),
    useOfferAlerts.subscribe(applyAlertSettings),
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
  if (inForeground()) handleForeground();
  else sync();
  return () => stops.forEach((stop) => stop());
}
