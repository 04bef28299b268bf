import { refreshRoutes } from '@rel/domain/client/queries';
import type { Failure } from '@rel/domain/failure';
import type { Offer } from '@rel/domain/schemas/offer';
import { type Answer, changeOpenOffer, closeSheet, openOffer, useOfferSheet } from '../../stores/offerSheet';
import { showSnackbar } from '../../stores/snackbar';
import { api } from '../api';
import { inForeground } from '../foreground';
import { pushScreen } from '../pushScreen';
import { queryClient } from '../queryClient';
import { deadlineFrom, msLeft } from './deadline';
import { STATE_BY_ERROR_CODE, describeOutcome, type EndState, UNCONFIRMED } from './outcomes';
import { retryRequest } from './retryRequest';
import { endTestOffer, noteTestArrival } from './testOffer';

const FINAL_CHECK_MS = 1500;
/** The next connect tries again. */
const SYNC_TRIES = 5;
const SNACKBAR_READ_IN_MS = 4000;
const STALE_AFTER_ACCEPT = ['GET /leads', 'GET /me/queue', 'GET /me/turns'];

/** An agent has one pending offer at a time, so the older of two is over. A test gives way to a real one. */
function outranks(shown: Offer, arriving: Offer): boolean {
  return shown.test === arriving.test ? shown.sent_at > arriving.sent_at : arriving.test;
}

/**
 * One signed-in agent's offers, from arrival to ending. The socket, pushes, fetches and replies all
 * report here, in any order and any number of times; the first outcome reported wins.
 */
export class OfferFlow {
  private readonly finished = new Set<string>();
  private readonly answers = new Map<string, Answer>();
  private readonly reported = new Set<string>();
  private fetches = 0;
  private checkingDeadline = false;
  private pendingOutcome: string | null = null;
  private lastOutcome = { text: '', at: -Infinity };
  private stopped = false;

  stop(): void {
    this.stopped = true;
    useOfferSheet.setState({ open: null, declinedId: null });
  }

  receive(offer: Offer, roundTripMs?: number): void {
    const { id, state } = offer;
    if (state !== 'pending') return this.end(id, state, offer.lead_id);
    if (this.stopped || this.finished.has(id)) return;
    const cached = openOffer(id)?.deadline;
    const deadline = deadlineFrom(offer, { cached, roundTripMs });
    if (cached) return changeOpenOffer(id, { deadline });
    if (this.answers.has(id) || deadline.leftMs <= 0) return;
    if (offer.test) noteTestArrival(offer);
    const { open } = useOfferSheet.getState();
    if (open && !open.practice && outranks(open.offer, offer)) return;
    if (open?.offer.test) this.finished.add(open.offer.id);
    const previous =
      Date.now() - this.lastOutcome.at < SNACKBAR_READ_IN_MS ? this.lastOutcome.text : undefined;
    useOfferSheet.setState({
      open: { offer, deadline, practice: false, answer: null, resending: false, previous },
      declinedId: null,
    });
  }

  end(id: string, state: EndState, leadId?: string): void {
    if (openOffer(id)?.offer.test) return this.endTest(id);
    const answer = this.answers.get(id);
    const onScreen = openOffer(id) !== null;
    if (!this.finish(id)) return;
    if (onScreen || answer) this.showOutcome(describeOutcome(state, answer));
    if (state === 'accepted') void refreshRoutes(queryClient, STALE_AFTER_ACCEPT);
    if (!onScreen) return;
    if (state === 'accepted' && answer === 'accept' && leadId) pushScreen('LeadDetail', { id: leadId });
    if (state === 'declined' && answer === 'decline') useOfferSheet.setState({ declinedId: id });
  }

  /** Answered on this device, or over. */
  isSettled(id: string): boolean {
    return this.answers.has(id) || this.finished.has(id);
  }

  /**
   * Finds what the socket missed: a new offer, or the ending of the one on screen. False if the server was
   * not reached.
   */
  async sync(): Promise<boolean> {
    const serial = ++this.fetches;
    const shouldRetry = (tries: number): boolean =>
      !this.stopped && serial === this.fetches && tries < SYNC_TRIES;
    return retryRequest(
      async (options) => {
        const askedAt = Date.now();
        const { items } = await api('GET /offers', {}, options);
        for (const offer of items) this.receive(offer, Date.now() - askedAt);
        const { open } = useOfferSheet.getState();
        if (open && !open.practice && !open.offer.test && !items.some(({ id }) => id === open.offer.id))
          await this.fetchOffer(open.offer.id, options);
        return true;
      },
      { shouldRetry },
    ).then(Boolean, () => false);
  }

  /** A push carries only the offer's id. An agent who taps it too late is shown the outcome. */
  async handlePush(id: string, tapped: boolean): Promise<void> {
    if (this.finished.has(id)) return;
    const offer = await retryRequest((options) => this.fetchOffer(id, options), {
      shouldRetry: () => !this.stopped && !this.finished.has(id),
    }).catch(() => undefined);
    if (!offer || !tapped || openOffer(id) || this.stopped) return;
    this.showOutcome(
      describeOutcome(offer.state === 'pending' ? 'expired' : offer.state, this.answers.get(id)),
    );
  }

  /**
   * Stops the server from texting the agent. Also corrects the countdown, since the offer may have spent
   * seconds on its way here.
   */
  async reportShown(id: string, how: 'sheet' | 'notification'): Promise<void> {
    const report = `${how}:${id}`;
    const open = openOffer(id);
    if (!open || open.offer.test || this.reported.has(report)) return;
    this.reported.add(report);
    await Promise.allSettled([
      retryRequest((options) => api('POST /offers/{id}/shown', { params: { id }, body: { how } }, options), {
        shouldRetry: () => !this.stopped,
      }),
      retryRequest((options) => this.fetchOffer(id, options), { shouldRetry: () => openOffer(id) !== null }),
    ]);
  }

  /** The answer is sent until the server has settled the offer, also after the sheet has closed. */
  async answer(id: string, answer: Answer): Promise<void> {
    if (!openOffer(id) || this.answers.has(id)) return;
    if (openOffer(id)?.offer.test) return this.endTest(id);
    this.answers.set(id, answer);
    changeOpenOffer(id, { answer });
    const params = { id };
    const send = async (options: { timeoutMs: number }): Promise<void> => {
      if (answer === 'decline')
        return this.receive(await api('POST /offers/{id}/decline', { params, body: {} }, options));
      this.end(id, 'accepted', (await api('POST /offers/{id}/accept', { params }, options)).id);
    };
    try {
      await retryRequest(send, {
        shouldRetry: () => !this.stopped && !this.finished.has(id),
        onRetry: () =>
          answer === 'accept' ? changeOpenOffer(id, { resending: true }) : this.closeUnconfirmed(id),
      });
    } catch (error) {
      const { code, message } = error as Failure;
      const state = STATE_BY_ERROR_CODE[code];
      if (state) this.end(id, state);
      else if (this.finish(id)) this.showOutcome(message);
    }
  }

  /** At zero, asks the server for the outcome before treating the offer as expired. */
  async watchDeadline(): Promise<void> {
    const { open } = useOfferSheet.getState();
    if (!open || open.practice || msLeft(open.deadline) > 0 || this.checkingDeadline) return;
    const { id } = open.offer;
    if (open.offer.test) return this.endTest(id);
    this.checkingDeadline = true;
    await this.fetchOffer(id, { timeoutMs: FINAL_CHECK_MS }).catch(() => undefined);
    this.checkingDeadline = false;
    const still = openOffer(id);
    if (!still || msLeft(still.deadline) > 0) return;
    if (!still.answer) this.end(id, 'expired');
    else if (still.resending) this.closeUnconfirmed(id);
  }

  /** Says how an offer ended while the agent was away. */
  showPendingOutcome(): void {
    if (this.pendingOutcome) this.showOutcome(this.pendingOutcome);
  }

  private async fetchOffer(id: string, options: { timeoutMs: number }): Promise<Offer> {
    const askedAt = Date.now();
    const offer = await api('GET /offers/{id}', { params: { id } }, options);
    this.receive(offer, Date.now() - askedAt);
    return offer;
  }

  private endTest(id: string): void {
    if (!this.finish(id)) return;
    endTestOffer();
    this.showOutcome('Test over. Your place in the queue is the same');
  }

  /** True for the first caller only. */
  private finish(id: string): boolean {
    if (this.stopped || this.finished.has(id)) return false;
    this.finished.add(id);
    closeSheet(id);
    return true;
  }

  /** Closes the sheet and says that the server has not confirmed the answer yet. */
  private closeUnconfirmed(id: string): void {
    const answer = openOffer(id)?.answer;
    if (!answer) return;
    closeSheet(id);
    this.showOutcome(UNCONFIRMED[answer]);
  }

  private showOutcome(text: string): void {
    this.pendingOutcome = inForeground() ? null : text;
    if (this.pendingOutcome) return;
    showSnackbar(text);
    this.lastOutcome = { text, at: Date.now() };
    const { open } = useOfferSheet.getState();
    if (open) changeOpenOffer(open.offer.id, { previous: text });
  }
}
