/**
 * The queue's rules in their plainest form, for the simulation to hold the service against. It shares
 * no code with the service, and looks at every lead and agent after every step.
 */
export class Rulebook {
  queue = [];
  leads = [];
  /** Pending ones, oldest first. */
  offers = [];

  /** `roadSeconds` gives what the router would answer now, or null. */
  constructor(now, roadSeconds) {
    Object.assign(this, { now, roadSeconds });
  }

  drive(from, to) {
    const seconds = this.roadSeconds(from, to);
    if (seconds !== null) return { minutes: Math.ceil(seconds / 60), approx: false };
    // The simulated city lies along one meridian.
    const km = (Math.abs(from.lat - to.lat) * Math.PI * 6371) / 180;
    return { minutes: Math.ceil((km * 60) / 25), approx: true };
  }

  /** How long the agent's offer hours have run at `at`, or null outside them.   */
  hoursRun({ hours }, at) {
    if (!hours) return Infinity;
    const [from, to] = [hours.from, hours.to].map((clock) => Date.parse(`1970-01-01T${clock}Z`));
    const sinceFirst = at + 19_800_000 - from;
    const run = sinceFirst % 86_400_000;
    const chosenDay = hours.days.includes(new Date(sinceFirst).getUTCDay());
    return chosenDay && run < (to - from + 86_400_000) % 86_400_000 ? run : null;
  }

  /** Hours that begin with a location five minutes old wait two minutes for a fresh one. */
  isOn(agent) {
    const run = this.hoursRun(agent, this.now);
    const awaits = (began) => began - agent.locatedAt >= 300_000 && this.now < began + 120_000;
    return run !== null && !awaits(this.now - run) && !awaits(agent.editedOnAt);
  }

  setHours(agent, hours) {
    const wasOn = this.isOn(agent);
    agent.hours = hours;
    agent.editedOnAt = !wasOn && this.hoursRun(agent, this.now) !== null ? this.now : undefined;
  }

  locate(agent, at) {
    Object.assign(agent, { at, locatedAt: this.now });
    return at;
  }

  canTake(agent, lead) {
    const hasVisitThen = this.leads.some(
      (held) =>
        held.owner === agent &&
        !held.visited &&
        held.project !== lead.project &&
        held.start < lead.end &&
        lead.start < held.end,
    );
    return (
      this.isOn(agent) &&
      !lead.offeredTo.has(agent) &&
      !this.offers.some((offer) => offer.agent === agent) &&
      !hasVisitThen &&
      this.drive(agent.at, lead.project).minutes <= 60
    );
  }

  /** Lets deadlines pass, and then offers whatever can be offered. */
  settle() {
    for (const offer of this.offers.filter(({ deadline }) => deadline < this.now)) {
      this.end(offer, 'expired');
      this.toBack(offer.agent);
      const missed = this.now - offer.deadline <= 5000 && this.hoursRun(offer.agent, offer.deadline) !== null;
      if (missed && ++offer.agent.misses === 3) this.leave(offer.agent);
    }
    for (const lead of this.leads.toSorted((a, b) => a.start - b.start)) {
      if (lead.owner || lead.paused || lead.start <= this.now || this.offerOf(lead)) continue;
      const agent = this.queue.find((candidate) => this.canTake(candidate, lead));
      if (!agent) continue;
      lead.offeredTo.set(agent, 'pending');
      this.offers.push({ lead, agent, deadline: this.now + 60_000, ...this.drive(agent.at, lead.project) });
    }
  }

  offerOf(subject) {
    return this.offers.find(({ lead, agent }) => lead === subject || agent === subject);
  }

  end(offer, state) {
    if (!offer) return;
    offer.lead.offeredTo.set(offer.agent, state);
    this.offers = this.offers.filter((other) => other !== offer);
  }

  leave(agent) {
    this.queue = this.queue.filter((other) => other !== agent);
  }

  toBack(agent) {
    this.leave(agent);
    this.queue.push(agent);
  }

  switchOn(agent, at) {
    this.locate(agent, at);
    agent.misses = 0;
    if (!this.queue.includes(agent)) this.queue.push(agent);
  }

  switchOff(agent) {
    if (this.offerOf(agent)) this.answer(this.offerOf(agent), 'declined');
    this.leave(agent);
  }

  expel(agent) {
    this.end(this.offerOf(agent), 'withdrawn');
    this.leave(agent);
  }

  /** Returns the refusal, if there is one. */
  answer(offer, state) {
    if (this.now > offer.deadline) return 'Offer expired';
    this.end(offer, state);
    this.toBack(offer.agent);
    offer.agent.misses = 0;
    if (state === 'accepted') offer.lead.owner = offer.agent;
    return undefined;
  }

  withdraw(lead) {
    this.end(this.offerOf(lead), 'withdrawn');
    lead.paused = true;
  }

  newRound(lead) {
    lead.paused = false;
    for (const [agent, state] of lead.offeredTo)
      if (state === 'expired' || state === 'withdrawn') lead.offeredTo.delete(agent);
  }

  newSlot(lead, slot) {
    this.end(this.offerOf(lead), 'withdrawn');
    for (const [agent, state] of lead.offeredTo) if (state !== 'accepted') lead.offeredTo.delete(agent);
    Object.assign(lead, slot);
  }

  close(lead) {
    this.end(this.offerOf(lead), 'withdrawn');
    this.leads = this.leads.filter((other) => other !== lead);
  }
}
