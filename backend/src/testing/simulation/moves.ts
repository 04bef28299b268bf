import assert from 'node:assert/strict';
import { HOUR, istClock, later, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { changeProfile } from '../../services/accounts/profile';
import { declineOffer } from '../../services/queue/offers';
import { reportLocation, setTakingLeads } from '../../services/queue/takingLeads';
import { acceptOffer } from '../../workflows/acceptOffer';
import { advanceLead } from '../../workflows/advanceLead';
import * as ops from '../../workflows/staffLeadActions';
import { setSuspension } from '../../workflows/suspendAgent';
import { addLockedLead } from '../fixtures';
import { doneWithCode } from '../leads';

const MAX_OPEN_LEADS = 14;

const slotFields = ({ start, end }) => ({ visit_slot_start: later(start, 0), visit_slot_end: later(end, 0) });

/**
 * What can happen, as [weight, whom it can happen to, the happening]. Each one is done to the service
 * and to the rulebook.
 */
export function movesOf(world) {
  const { book, random } = world;
  const always = () => [true];
  const unassigned = () => book.leads.filter(({ owner }) => !owner);
  const offerable = () => unassigned().filter(({ start }) => start > book.now);
  const held = () => book.leads.filter(({ owner }) => owner);
  const pending = () => book.offers;
  const active = () => world.agents.filter(({ suspended }) => !suspended);
  const act = (action, lead, ...rest) => action(world.service.ctx, lead.id, ...rest);
  // Each agent has one device, so their id stands for its sign-in.
  const onPhone = (action, { id }, body) => action(world.service.ctx, { agent_id: id, session_id: id }, body);

  /** On a grid of half hours, so that slots overlap and touch. No two start together. */
  function freshSlot() {
    let start = (Math.floor(book.now / (30 * MINUTE)) + 1 + Math.floor(random() * 5)) * 30 * MINUTE;
    while (book.leads.some((lead) => lead.start === start)) start += MINUTE;
    return { start, end: start + HOUR };
  }

  /** They begin or end within minutes, or have just done so. */
  function hoursAroundNow() {
    const edge = book.now + (random() * 8 - 1) * MINUTE;
    const [from, to] = random.pick([
      [edge, edge + 3 * HOUR],
      [edge - HOUR, edge],
      [edge + 20 * MINUTE, edge],
      [edge, edge + 20 * MINUTE],
    ]);
    const days = [0, 1, 2, 3, 4, 5, 6].filter((day) => day === 0 || random() < 0.9);
    return { days, from: istClock(from), to: istClock(to) };
  }

  async function answer(offer, state) {
    const call = (state === 'accepted' ? acceptOffer : declineOffer)(world.service.ctx, {
      agent_id: offer.agent.id,
      id: offer.id,
    });
    const refusal = await call.then(
      () => undefined,
      ({ message }) => message,
    );
    assert.equal(refusal, book.answer(offer, state));
  }

  const around = (lateness) => async (offer) => {
    await world.pass(offer.deadline + lateness - book.now);
    await answer(offer, random.pick(['accepted', 'accepted', 'declined']));
  };

  return {
    visit: [
      14,
      () => (book.leads.length < MAX_OPEN_LEADS ? world.projects : []),
      async (project) => {
        const slot = freshSlot();
        const columns = { project, stage: 'offered', ...slotFields(slot) };
        const { id } = await addLockedLead(world.service, { id: null }, columns);
        book.leads.push({ id, project, ...slot, offeredTo: new Map() });
      },
    ],
    switchOn: [
      10,
      active,
      async (agent) => {
        const location = world.somewhere();
        await onPhone(setTakingLeads, agent, { taking_leads: true, location });
        book.switchOn(agent, location);
      },
    ],
    switchOff: [
      2,
      active,
      (agent) => (book.switchOff(agent), onPhone(setTakingLeads, agent, { taking_leads: false })),
    ],
    move: [
      12,
      () => book.queue,
      (agent) => onPhone(reportLocation, agent, book.locate(agent, world.somewhere())),
    ],
    setHours: [
      3,
      active,
      (agent) => {
        const offer_hours = random() < 0.25 ? null : hoursAroundNow();
        book.setHours(agent, offer_hours);
        return act(changeProfile, agent, { offer_hours });
      },
    ],
    accept: [7, pending, (offer) => answer(offer, 'accepted')],
    decline: [8, pending, (offer) => answer(offer, 'declined')],
    answerAtDeadline: [1, pending, around(0)],
    answerTooLate: [1, pending, around(1)],
    silence: [
      5,
      () => book.offers.slice(0, 1),
      ({ deadline }) => world.pass(deadline - book.now + random.pick([1, 5000, 5001])),
    ],
    wait: [6, always, () => world.pass(Math.ceil(random() * 20 * SECOND))],
    withdraw: [2, unassigned, (lead) => (book.withdraw(lead), act(ops.withdrawLead, lead))],
    offerAgain: [3, offerable, (lead) => ((lead.paused = false), act(ops.offerAgain, lead))],
    newRound: [4, offerable, (lead) => (book.newRound(lead), act(ops.offerAgain, lead, true))],
    newSlot: [
      2,
      unassigned,
      (lead) => (book.newSlot(lead, freshSlot()), act(ops.giveNewSlot, lead, slotFields(lead))),
    ],
    release: [
      2,
      held,
      (lead) => {
        book.newSlot(lead, freshSlot());
        Object.assign(lead, { owner: undefined, visited: false });
        return act(ops.releaseLead, lead, slotFields(lead));
      },
    ],
    visitDone: [
      2,
      () => held().filter(({ visited }) => !visited),
      async (lead) => {
        lead.visited = true;
        return advanceLead(
          world.service.ctx,
          { id: lead.id, agent_id: lead.owner.id },
          await doneWithCode(world.service, lead),
        );
      },
    ],
    close: [6, () => book.leads, (lead) => (book.close(lead), act(ops.closeLead, lead, 'Simulated'))],
    suspend: [
      1,
      active,
      (agent) => {
        agent.suspended = true;
        book.expel(agent);
        return act(setSuspension, agent, 'Simulated');
      },
    ],
    restore: [
      2,
      () => world.agents.filter(({ suspended }) => suspended),
      async (agent) => {
        agent.suspended = false;
        await act(setSuspension, agent, null);
        await world.service.signedIn(agent.phone);
      },
    ],
    // A waiting lead meets a changed router at its next walk, which is at most ten minutes away.
    routingFault: [1, always, () => ((world.routerUp = !world.routerUp), world.pass(10 * MINUTE))],
    restart: [
      0.5,
      always,
      () => world.restart().then(() => world.pass(random.pick([0, 2, 30, 90]) * SECOND)),
    ],
  };
}
