import { MAX_DRIVE_MINUTES, type SkipReason, type WaitReason } from '@rel/domain/rules/queue';
import { clashes } from '@rel/domain/rules/visits';
import type { Candidate, DueLead, QueueView, Skip } from '../../models/queue/passes';
import type { Drive, DriveTimes, Trip } from './driveTimes';

/** How many agents one walk names in the trail for each reason. */
const MAX_NAMED: Record<SkipReason, number> = { too_far: 100, clash: 100, busy: 10, off_hours: 10 };

/** Once a lead's trail has this many skips, later walks add none. */
const FULL_TRAIL = 100;

/** One lead's way down the queue. */
export interface Walk {
  lead: DueLead;
  taker?: { agent: Candidate; drive: Drive };
  skips: Skip[];
  reasons: Set<WaitReason>;
  /** Some agent was too far only by the straight line. */
  estimated?: boolean;
}

export interface Plan {
  walks: Walk[];
  /** Trips that need a drive time before the plan can be trusted, in turn order. */
  untimed: Trip[];
  /** A lead ran off the end of the view, though the queue goes on. */
  tooShallow: boolean;
}

function hasClash({ visits }: Candidate, { project, starts_ms, ends_ms }: DueLead): boolean {
  return (visits ?? []).some((visit) => clashes(visit, { project_id: project.id, starts_ms, ends_ms }));
}

/** `whole` is true when the city has no other free agent. */
function frontOf(view: QueueView, city: string): { agents: Candidate[]; whole: boolean; hidesBusy: boolean } {
  const agents = view.agents.filter((agent) => agent.at_front && agent.city === city);
  const busy = agents.filter((agent) => agent.busy).length;
  const free = agents.filter((agent) => !agent.busy && !agent.off_hours).length;
  return { agents, whole: free < view.depth, hidesBusy: view.pending_offers > busy };
}

/**
 * Gives each lead, earliest slot first, to the first agent in turn who can take it. A walk that meets
 * agents with no drive time yet lists `lookAhead` of them, and holds the first as its likely taker.
 * Agents who are `unavailable` are passed over as busy.
 */
export function planOffers(
  view: QueueView,
  times: DriveTimes,
  lookAhead: number,
  unavailable: Set<string>,
): Plan {
  const plan: Plan = { walks: [], untimed: [], tooShallow: false };
  const taken = new Set<Candidate>();

  function walkDown(lead: DueLead, agents: Candidate[]): Walk & { settled: boolean } {
    const walk: Walk = { lead, skips: [], reasons: new Set() };
    const barred = new Set(lead.barred);
    const named = { too_far: 0, clash: 0, busy: 0, off_hours: 0 };
    const untimed: Candidate[] = [];
    const skip = (agent: Candidate, reason: SkipReason, drive?: Drive): void => {
      walk.reasons.add(reason);
      walk.estimated ||= drive?.drive_approx;
      if (lead.skip_count >= FULL_TRAIL || named[reason]++ >= MAX_NAMED[reason]) return;
      const { drive_minutes = null, drive_approx = false } = drive ?? {};
      walk.skips.push({ lead_id: lead.id, agent_id: agent.id, reason, drive_minutes, drive_approx });
    };

    for (const agent of agents) {
      if (barred.has(agent.id)) walk.reasons.add('already_offered');
      else if (agent.off_hours) skip(agent, 'off_hours');
      else if (agent.busy || taken.has(agent) || unavailable.has(agent.id)) skip(agent, 'busy');
      else if (hasClash(agent, lead)) skip(agent, 'clash');
      else {
        const drive = times.lookUp({ from: agent, to: lead.project });
        if (!drive) untimed.push(agent);
        else if (drive.drive_minutes > MAX_DRIVE_MINUTES) skip(agent, 'too_far', drive);
        else walk.taker = { agent, drive };
        if (walk.taker || untimed.length >= lookAhead) break;
      }
    }

    const likely = untimed[0] ?? walk.taker?.agent;
    if (likely) taken.add(likely);
    for (const from of untimed) plan.untimed.push({ from, to: lead.project });
    return { ...walk, settled: Boolean(likely) };
  }

  for (const city of new Set(view.leads.map((lead) => lead.city))) {
    const front = frontOf(view, city);
    const rechecks = view.agents.filter((agent) => agent.recheck && agent.city === city);
    for (const lead of view.leads.filter((one) => one.city === city)) {
      const walk = walkDown(lead, lead.whole_queue ? front.agents : rechecks);
      plan.walks.push(walk);
      if (walk.settled || !lead.whole_queue) continue;
      if (!front.whole) return { ...plan, tooShallow: true };
      if (front.hidesBusy) walk.reasons.add('busy');
      if (view.cities[city]?.any_off_hours) walk.reasons.add('off_hours');
    }
  }
  return plan;
}
