import { refreshRoutes } from '@rel/domain/client/queries';
import type { Failure } from '@rel/domain/failure';
import type { Offer } from '@rel/domain/schemas/offer';
import { type Answer, changeOpenOffer, closeSheet, openOffer, useOfferSheet } from '../../stores/offerSheet';
import { say } from '../../stores/snacks';
import { api } from '../api';
import { inForeground } from '../foreground';
import { openOnTop } from '../openOnTop';
import { queryCache } from '../queryCache';
import { deadlineFrom, msLeft } from './deadline';
import { END_OF_REFUSAL, endingInWords, type EndState, UNCONFIRMED } from './endings';
import { resend } from './resend';

const LAST_LOOK_MS = 1500;
/** The next connect tries again. */
const CATCH_UP_TRIES = 5;
const SNACKBAR_READ_IN_MS = 4000;
const CHANGED_BY_A_LOCK = ['GET /leads', 'GET /me/queue', 'GET /me/turns'];

/**
 * One signed-in agent's offers, from arrival to ending. The socket, pushes, fetches and replies all
 * report here, in any order and any number of times; the first word of an ending is the one that counts.
 */
export class OfferFlow {
  private readonly finished = new Set<string>();
  private readonly answers = new Map<string, Answer>();
  private readonly reported = new Set<string>();
  private fetches = 0;
  private lookingAtDeadline = false;
  private unheard: string | null = null;
  private told = { text: '', at: -Infinity };
  private stopped = false;

  stop(): void {
    this.stopped = true;
    useOfferSheet.setState({ open: null, declinedId: null });
  }

  receive(offer: Offer, roundTripMs?: number): void {
    const { id, state } = offer;
    if (state !== 'pending') return this.end(id, state, offer.lead_id);
    if (this.stopped || this.finished.has(id)) return;
    const held = openOffer(id)?.deadline;
    const deadline = deadlineFrom(offer, { held, roundTripMs });
    if (held) return changeOpenOffer(id, { deadline });
    if (this.answers.has(id) || deadline.leftMs <= 0) return;
    // An agent has one pending offer at a time, so the older of two is over.
    const { open } = useOfferSheet.getState();
    if (open && !open.practice && open.offer.sent_at > offer.sent_at) return;
    const previous = Date.now() - this.told.at < SNACKBAR_READ_IN_MS ? this.told.text : undefined;
    useOfferSheet.setState({
      open: { offer, deadline, practice: false, answer: null, resending: false, previous },
      declinedId: null,
    });
  }

  end(id: string, state: EndState, leadId?: string): void {
    const answer = this.answers.get(id);
    const onScreen = openOffer(id) !== null;
    if (!this.finish(id)) return;
    if (onScreen || answer) this.tell(endingInWords(state, answer));
    if (state === 'accepted') void refreshRoutes(queryCache, CHANGED_BY_A_LOCK);
    if (!onScreen) return;
    if (state === 'accepted' && answer === 'accept' && leadId) openOnTop('LeadDetail', { id: leadId });
    if (state === 'declined' && answer === 'decline') useOfferSheet.setState({ declinedId: id });
  }

  /** Finds what the socket missed: a new offer, or the ending of the one on screen. False if the server was not heard. */
  async catchUp(): Promise<boolean> {
    const serial = ++this.fetches;
    const stillWanted = (tries: number): boolean =>
      !this.stopped && serial === this.fetches && tries < CATCH_UP_TRIES;
    return resend(
      async (options) => {
        const askedAt = Date.now();
        const { items } = await api('GET /offers', {}, options);
        for (const offer of items) this.receive(offer, Date.now() - askedAt);
        const { open } = useOfferSheet.getState();
        if (open && !open.practice && !items.some(({ id }) => id === open.offer.id))
          await this.look(open.offer.id, options);
        return true;
      },
      { stillWanted },
    ).then(Boolean, () => false);
  }

  /** A push names an offer and no more. Whoever taps one too late is told what became of it. */
  async follow(id: string, tapped: boolean): Promise<void> {
    if (this.finished.has(id)) return;
    const offer = await resend((options) => this.look(id, options), {
      stillWanted: () => !this.stopped && !this.finished.has(id),
    }).catch(() => undefined);
    if (!offer || !tapped || openOffer(id) || this.stopped) return;
    this.tell(endingInWords(offer.state === 'pending' ? 'expired' : offer.state, this.answers.get(id)));
  }

  /** Also sets the countdown right, since the offer may have spent seconds on its way here. */
  async reportShown(id: string): Promise<void> {
    if (this.reported.has(id)) return;
    this.reported.add(id);
    await Promise.allSettled([
      resend((options) => api('POST /offers/{id}/shown', { params: { id } }, options), {
        stillWanted: () => !this.stopped,
      }),
      resend((options) => this.look(id, options), { stillWanted: () => openOffer(id) !== null }),
    ]);
  }

  /** The answer is sent until the server has settled the offer, also after the sheet has closed. */
  async answer(id: string, answer: Answer): Promise<void> {
    if (!openOffer(id) || this.answers.has(id)) return;
    this.answers.set(id, answer);
    changeOpenOffer(id, { answer });
    const params = { id };
    const send = async (options: { timeoutMs: number }): Promise<void> => {
      if (answer === 'decline')
        return this.receive(await api('POST /offers/{id}/decline', { params, body: {} }, options));
      this.end(id, 'accepted', (await api('POST /offers/{id}/accept', { params }, options)).id);
    };
    try {
      await resend(send, {
        stillWanted: () => !this.stopped && !this.finished.has(id),
        onTrouble: () => (answer === 'accept' ? changeOpenOffer(id, { resending: true }) : this.setAside(id)),
      });
    } catch (error) {
      const { code, message } = error as Failure;
      const state = END_OF_REFUSAL[code];
      if (state) this.end(id, state);
      else if (this.finish(id)) this.tell(message);
    }
  }

  /** At zero the server has the last word, if it can be reached. */
  async watchDeadline(): Promise<void> {
    const { open } = useOfferSheet.getState();
    if (!open || open.practice || msLeft(open.deadline) > 0 || this.lookingAtDeadline) return;
    const { id } = open.offer;
    this.lookingAtDeadline = true;
    await this.look(id, { timeoutMs: LAST_LOOK_MS }).catch(() => undefined);
    this.lookingAtDeadline = false;
    const still = openOffer(id);
    if (!still || msLeft(still.deadline) > 0) return;
    if (!still.answer) this.end(id, 'expired');
    else if (still.resending) this.setAside(id);
  }

  /** Says how an offer ended while the agent was away. */
  welcomeBack(): void {
    if (this.unheard) this.tell(this.unheard);
  }

  private async look(id: string, options: { timeoutMs: number }): Promise<Offer> {
    const askedAt = Date.now();
    const offer = await api('GET /offers/{id}', { params: { id } }, options);
    this.receive(offer, Date.now() - askedAt);
    return offer;
  }

  /** True for the first caller only. */
  private finish(id: string): boolean {
    if (this.stopped || this.finished.has(id)) return false;
    this.finished.add(id);
    closeSheet(id);
    return true;
  }

  /** Gives the screen back without claiming a result that the server has not given. */
  private setAside(id: string): void {
    const answer = openOffer(id)?.answer;
    if (!answer) return;
    closeSheet(id);
    this.tell(UNCONFIRMED[answer]);
  }

  private tell(text: string): void {
    this.unheard = inForeground() ? null : text;
    if (this.unheard) return;
    say(text);
    this.told = { text, at: Date.now() };
    const { open } = useOfferSheet.getState();
    if (open) changeOpenOffer(open.offer.id, { previous: text });
  }
}
