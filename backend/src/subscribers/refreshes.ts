import type { Agency, EventData } from '@rel/domain';
import { EVERY_AGENT, frame, publish, type Trx } from '../database';
import { type Listener, onEach, type Subscriber } from '../events';
import { routesShowing, staleForStaff, type Topic } from '../realtime/topics';
import { listAgencyAdmins } from '../services/accounts';
import { LEAD_CHANGES, type LeadChange, listAgentsOfBuyer } from '../services/leads';
import { listAgentsAtProjects } from '../services/projects';

type Agents = typeof EVERY_AGENT | (string | null | undefined)[];

/** Tells staff, these agents and their agencies' admins which reads to fetch again. */
async function refresh(trx: Trx, topics: Topic[], agents: Agents): Promise<void> {
  const ids = agents === EVERY_AGENT ? [] : [...new Set(agents)].filter((id) => typeof id === 'string');
  const ofAgency = routesShowing(topics, 'agency_admin');
  const admins = ofAgency.length && ids.length ? await listAgencyAdmins(trx, ids) : [];
  const entries = [
    staleForStaff(topics),
    frame(agents === EVERY_AGENT ? agents : ids.join(' '), 'data.stale', {
      routes: routesShowing(topics, 'agent'),
    }),
    frame([...new Set(admins)].join(' '), 'data.stale', { routes: ofAgency }),
  ];
  await publish(
    trx,
    entries.filter(({ audience, data }) => audience && (data as EventData<'data.stale'>).routes.length),
  );
}

function touches<Event>(topics: Topic[], whose: (event: Event) => Agents = () => []): Listener<Event> {
  return (trx, event) => refresh(trx, topics, whose(event));
}

const everyAgent = (): Agents => EVERY_AGENT;
const agent = ({ agent_id }: { agent_id: string }): Agents => [agent_id];
const members = ({ agency }: { agency?: Agency }): Agents => agency?.members.map(({ id }) => id) ?? [];
const owners = ({ lead, before }: LeadChange): Agents => [lead.agent_id, before?.agent_id];

/** A project shows in everyone's browser, and in the work of those who have clients there. */
async function projectsChanged(trx: Trx, ids: string[], sitesToo: boolean): Promise<void> {
  await refresh(trx, sitesToo ? ['projects', 'sites'] : ['projects'], EVERY_AGENT);
  await refresh(trx, ['leads', 'bookings'], await listAgentsAtProjects(trx, ids));
}

/** What each event touches. The compiler refuses a missing one. */
export const refreshSubscriber: Required<Subscriber> = {
  ...onEach(
    ['agent.onboarded', 'agent.edited', 'agent.suspended', 'agent.restored', 'agency.request_declined'],
    touches(['agents'], agent),
  ),
  'agent.deleted': async (trx, event) => {
    await refresh(trx, ['agents', 'agencies', 'staff log'], members(event));
    // Their name is taken out of the leads that others hold now.
    await refresh(trx, ['leads', 'notices'], EVERY_AGENT);
  },
  'agent.signed_out': touches([]),
  ...onEach(['agency.created', 'agency.edited', 'agency.left'], touches(['agencies'], members)),
  'agency.joined': touches(['agencies'], agent),
  'notices.read': touches(['notices'], agent),

  ...onEach(['staff.added', 'staff.edited', 'staff.removed'], touches(['staff'])),
  'settings.saved': touches(['settings'], everyAgent),

  'project.created': touches(['projects']),
  'project.edited': (trx, { project, before }) =>
    projectsChanged(trx, [project.id], project.lat !== before.lat || project.lng !== before.lng),
  'project.verified': (trx, { project }) => projectsChanged(trx, [project.id], true),
  'projects.unverified': (trx, { projects }) =>
    projectsChanged(
      trx,
      projects.map(({ id }) => id),
      true,
    ),
  'projects.imported': (trx, { project_ids }) => projectsChanged(trx, project_ids, true),
  'register.imported': touches(['projects'], everyAgent),
  'project.saved': touches(['projects'], agent),

  ...onEach(['buyer.added', 'buyer.qualified', 'buyer.set_aside'], touches(['buyers'])),
  'buyer.edited': async (trx, { buyer }) =>
    refresh(trx, ['buyers', 'leads', 'bookings'], await listAgentsOfBuyer(trx, buyer.id)),
  ...onEach(
    ['registration.submitted', 'registration.accepted', 'registration.rejected', 'registration.expired'],
    touches(['registrations'], ({ registration }) => agent(registration)),
  ),

  ...onEach([...LEAD_CHANGES, 'lead.needs_changed'], touches(['leads'], owners)),
  'follow_up.updated': touches(['leads'], agent),
  ...onEach(['note.added', 'call.updated'], touches(['timeline'], agent)),
  'message.sent': touches(['chat'], ({ lead, message }) => (message.sender === 'buyer' ? agent(lead) : [])),
  'messages.read': touches(['chat'], agent),

  ...onEach(
    ['queue.joined', 'queue.left', 'queue.device_changed', 'offer.miss_cancelled'],
    touches(['queue'], agent),
  ),
  ...onEach(['offer.answered', 'offer.withdrawn'], touches(['offers', 'queue'], agent)),
  'offers.expired': touches(['offers', 'queue'], ({ offers }) => offers.map(({ agent_id }) => agent_id)),
  ...onEach(['offer.annotated', 'dispatch.paused', 'dispatch.resumed'], touches(['offers'])),
  'leads.dispatched': async (trx, { offers, skipped_agent_ids }) => {
    await refresh(trx, ['offers'], []);
    await refresh(trx, ['turns'], [...skipped_agent_ids, ...offers.map(({ agent_id }) => agent_id)]);
  },

  ...onEach(
    [
      'booking.opened',
      'booking.revalued',
      'booking.signed',
      'booking.document_attached',
      'booking.cancelled',
      'invoice.raised',
      'invoice.approved',
      'invoice.rejected',
      'invoice.paid',
    ],
    touches(['bookings'], ({ booking }) => agent(booking)),
  ),

  ...onEach(['module.saved', 'module.removed'], touches(['training'], everyAgent)),
  'quiz.scored': touches(['training'], agent),
  // Only for the earner: every phone shows a rank, and would fetch it after every visit in the city.
  'points.changed': touches(['points'], agent),
  ...onEach(['milestone.saved', 'milestone.removed'], touches(['milestones'], everyAgent)),

  ...onEach(
    [
      'buyer.phone_viewed',
      'registration.phone_viewed',
      'invoice.payee_viewed',
      'video.uploaded',
      'follow_up.due',
      'messages.unseen',
    ],
    touches([]),
  ),
};
