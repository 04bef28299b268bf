import { ROUTES } from '@rel/domain';
import { frame, type OutboxEntry, STAFF } from '../database';

/** What a change can touch, and a read can show. */
export type Topic =
  | 'agents'
  | 'agencies'
  | 'notices'
  | 'staff'
  | 'staff log'
  | 'settings'
  | 'projects'
  | 'sites'
  | 'buyers'
  | 'registrations'
  | 'leads'
  | 'timeline'
  | 'chat'
  | 'queue'
  | 'offers'
  | 'turns'
  | 'bookings'
  | 'training'
  | 'points'
  | 'milestones';

type Watcher = 'signed_in' | 'agent' | 'agency_admin' | 'staff' | 'admin';
type WatchedRead = {
  [Key in keyof typeof ROUTES]: Key extends `GET ${string}`
    ? (typeof ROUTES)[Key]['access'] extends Watcher
      ? Key
      : never
    : never;
}[keyof typeof ROUTES];

const LEAD: Topic[] = ['leads', 'registrations', 'chat'];

/** What each read shows. The compiler refuses a missing one. */
const SHOWS: Record<WatchedRead, Topic[]> = {
  'GET /auth/session': ['staff'],
  'GET /me': ['agents', 'agencies', 'queue'],
  'GET /me/notices': ['notices'],
  'GET /platform': ['settings'],
  'GET /agency': ['agents', 'agencies'],
  'GET /agency/leads': ['agents', 'agencies', 'leads'],
  'GET /agency/payouts': ['agents', 'agencies', 'bookings'],
  'GET /projects': ['projects'],
  'GET /projects/map': ['projects'],
  'GET /projects/facets': ['projects'],
  'GET /projects/{id}': ['projects', 'leads'],
  'GET /registrations': ['registrations', 'leads', 'settings'],
  'GET /me/queue': ['queue', 'offers', 'sites'],
  'GET /me/turns': ['offers', 'turns', 'leads', 'projects'],
  'GET /offers': ['offers', 'leads'],
  'GET /offers/{id}': ['offers', 'leads'],
  'GET /leads': LEAD,
  'GET /leads/{id}': LEAD,
  'GET /leads/open': [...LEAD, 'timeline'],
  'GET /leads/{id}/timeline': ['leads', 'timeline'],
  'GET /leads/{id}/notes': ['leads', 'timeline'],
  'GET /leads/{id}/calls': ['leads', 'timeline'],
  'GET /leads/{id}/follow-ups': ['leads'],
  // New messages come as their own frames.
  'GET /leads/{id}/messages': ['leads'],
  'GET /bookings': ['agents', 'bookings'],
  'GET /bookings/{id}': ['agents', 'bookings'],
  'GET /invoices/{id}': ['bookings'],
  'GET /me/earnings': ['bookings'],
  'GET /training': ['training'],
  'GET /training/{id}': ['training'],
  'GET /leaderboard': ['agents', 'points'],
  'GET /milestones': ['milestones', 'points'],

  'GET /ops/waiting': [
    'agents',
    'agencies',
    'projects',
    'buyers',
    'registrations',
    'leads',
    'offers',
    'bookings',
  ],
  'GET /ops/settings': ['settings'],
  'GET /ops/staff': ['staff'],
  'GET /ops/log': ['staff log'],
  'GET /ops/agents': ['agents', 'queue', 'offers', 'leads'],
  'GET /ops/agencies': ['agents', 'agencies'],
  'GET /ops/agency-requests': ['agents', 'agencies'],
  'GET /ops/projects': ['projects'],
  'GET /ops/projects/{id}': ['projects'],
  'GET /ops/register': ['projects'],
  'GET /ops/buyers': ['buyers', 'projects'],
  'GET /ops/buyers/{id}': ['buyers', 'projects', 'leads'],
  'GET /ops/buyers/{id}/suggestions': ['buyers', 'projects', 'queue'],
  'GET /ops/registrations': ['agents', 'registrations', 'leads', 'settings'],
  'GET /ops/board': ['agents', 'queue', 'offers', 'leads'],
  'GET /ops/leads': ['agents', 'leads'],
  'GET /ops/leads/{id}': ['agents', 'queue', 'offers', 'leads'],
  'GET /ops/leads/{id}/timeline': ['leads', 'timeline'],
  'GET /ops/leads/{id}/messages': ['leads'],
  'GET /ops/bookings': ['agents', 'bookings'],
  'GET /ops/bookings/{id}': ['agents', 'bookings'],
  // Each read of it is logged, so it is read only when asked for.
  'GET /ops/invoices/{id}/payee': [],
  'GET /ops/training': ['training'],
  'GET /ops/milestones': ['milestones'],
  'GET /ops/milestones/{id}': ['agents', 'milestones', 'points'],
};

export function routesShowing(topics: Topic[], ...watchers: Watcher[]): string[] {
  return (Object.keys(SHOWS) as WatchedRead[]).filter(
    (key) => watchers.includes(ROUTES[key].access) && SHOWS[key].some((topic) => topics.includes(topic)),
  );
}

export function staleForStaff(topics: Topic[]): OutboxEntry {
  return frame(STAFF, 'data.stale', { routes: routesShowing(topics, 'staff', 'admin', 'signed_in') });
}
