import fs from 'node:fs';
import { DAY, HOUR, later } from '@rel/domain/rules/ist';
import { STAFF_ROLES } from '@rel/domain/rules/roles';
import { PLATFORM } from './bookings';
import { addAgent, WHITEFIELD } from './fixtures';
import { doneWithCode, message } from './leads';
import { paidRow, replyCsv } from './payouts';
import { projectBody, registerCsv, reraNumber, SHEET_HEADER, sheetRow, toCsv, TWO_BHK } from './projects';
import { kmAway, settle } from './queueFixtures';
import { sampleCall } from './sampleCalls';
import { populate } from './world';

const demoFile = (name) => () => ({ file: new Blob([fs.readFileSync(`backend/src/demo/${name}`)]) });
const file = (content) => () => ({ file: new Blob([content]) });
const body = (fields) => () => ({ body: fields });
const slot = (days) => (world) => ({
  body: {
    visit_slot_start: later(world.now, days * DAY),
    visit_slot_end: later(world.now, days * DAY + HOUR),
  },
});
const about = (who, name) => (world) => ({ params: { [name]: world[who].id } });

const OWN_CLIENT = [
  ['owner', 'POST /registrations'],
  ['admin', 'POST /ops/registrations/{id}/accept'],
];
const START_RUN = [
  'admin',
  'POST /ops/payout-runs',
  ({ ids }) => ({ body: { invoice_ids: [ids.invoices] } }),
];
const BOOKED = [
  [
    'owner',
    'POST /leads/{id}/stage',
    async ({ service, ids }) => ({ body: await doneWithCode(service, { id: ids.leads }) }),
  ],
  ['owner', 'POST /leads/{id}/stage', body({ stage: 'booked', unit_value: 9_000_000 })],
];

/**
 * One story with each kind of write: who makes it, its route, and what differs from `sampleCall`.
 * `body` adds to the sample's, and `whole` replaces it. A path's id is that of the newest thing of its kind. Add a new write where the story allows it.
 */
export const WRITES = [
  ['owner', 'POST /offers/{id}/shown'],
  ['owner', 'POST /offers/{id}/decline'],
  ['owner', 'POST /me/notices/{id}/read'],
  ['owner', 'PATCH /me', () => ({ whole: { name: 'Sample Owner' } })],
  ['admin', 'PUT /ops/settings', body({ ...PLATFORM, legal_name: 'Sample Renamed Limited' })],

  ['admin', 'PUT /ops/cost-rates', body({ as_of: '2025-09-01' })],

  ['admin', 'POST /ops/buyers/import', file('Name,Mobile\nSample Imported,9000010001')],
  ['admin', 'POST /ops/buyers'],
  ['admin', 'POST /ops/buyers/next'],
  ['admin', 'POST /ops/buyers/{id}/calls', body({ outcome: 'do_not_call' })],
  ['admin', 'POST /ops/buyers/{id}/allow-calls'],
  ['admin', 'POST /ops/buyers/{id}/set-aside'],
  ['admin', 'POST /ops/buyers/{id}/qualify'],
  ['admin', 'POST /ops/leads'],
  ['admin', 'POST /ops/leads/{id}/withdraw'],
  ['admin', 'POST /ops/leads/{id}/new-slot', slot(4)],
  ['admin', 'POST /ops/leads/{id}/new-round'],
  ['admin', 'POST /ops/leads/{id}/withdraw'],
  ['admin', 'POST /ops/leads/{id}/offer-again'],
  ['admin', 'POST /ops/leads/{id}/new-round'],
  ['owner', 'POST /offers/{id}/accept'],
  ['admin', 'PUT /ops/buyers/{id}', body({ first_name: 'Renamed', budget_max: 9_900_000 })],
  ['admin', 'PATCH /ops/projects/{id}', () => ({ whole: { name: 'Sample Towers', commission_pct: 3 } })],
  ['owner', 'PUT /leads/{id}/slot', slot(5)],
  ['admin', 'POST /ops/leads/{id}/new-slot', slot(7)],
  ['owner', 'POST /leads/{id}/notes'],
  ['owner', 'POST /leads/{id}/messages', body(message('Hello'))],
  ['owner', 'POST /leads/{id}/project-cards'],
  ['owner', 'POST /leads/{id}/follow-ups'],
  ['owner', 'PATCH /leads/{id}/follow-ups/{follow_up_id}'],
  ['admin', 'POST /ops/leads/{id}/release', slot(6)],
  ['admin', 'POST /ops/leads/{id}/close'],
  ['admin', 'DELETE /ops/buyers/{id}'],
  ['other', 'PUT /me/location', body(kmAway(61))],
  ['other', 'PUT /me/taking-leads', body({ taking_leads: false })],
  ['other', 'PUT /me/taking-leads', body({ taking_leads: true, location: WHITEFIELD })],

  ['owner', 'POST /registrations'],
  ['admin', 'POST /ops/registrations/{id}/reject'],
  ...OWN_CLIENT,
  ['owner', 'PUT /leads/{id}/needs'],
  ['owner', 'POST /leads/{id}/stage', body({ stage: 'lost', reason: 'Bought elsewhere' })],
  ['owner', 'PUT /leads/{id}/name', body({ first_name: 'Corrected' })],
  ['owner', 'POST /leads/{id}/reopen'],
  ['owner', 'PUT /leads/{id}/slot', slot(0.01)],
  ['admin', 'POST /ops/leads/{id}/confirm-visit'],
  ...OWN_CLIENT,
  ...BOOKED,
  ['admin', 'PATCH /ops/bookings/{id}', body({ unit_value: 8_000_000 })],
  ['admin', 'POST /ops/bookings/{id}/agreement'],
  ['admin', 'PUT /ops/bookings/{id}/document', file('%PDF- Sample agreement')],
  ['admin', 'PUT /ops/bookings/{id}/expected'],
  ['owner', 'POST /bookings/{id}/invoices'],
  ['owner', 'POST /invoices/{id}/withdraw'],
  ['owner', 'POST /bookings/{id}/invoices'],
  ['admin', 'POST /ops/invoices/{id}/reject'],
  ['owner', 'POST /bookings/{id}/invoices'],
  ['admin', 'POST /ops/invoices/{id}/approve'],
  START_RUN,
  ['admin', 'POST /ops/payout-runs/{id}/abandon'],
  START_RUN,
  [
    'admin',
    'POST /ops/payout-runs/{id}/results',
    ({ last, now }) => file(replyCsv([paidRow(last.lines[0], now)]))(),
  ],
  ['admin', 'PATCH /ops/invoices/{id}/payout', body({ paid_ref: 'CORRECTED1' })],
  ...OWN_CLIENT,
  ...BOOKED,
  ['admin', 'POST /ops/bookings/{id}/agreement'],
  ['owner', 'POST /bookings/{id}/invoices'],
  ['admin', 'POST /ops/invoices/{id}/approve'],
  ['admin', 'POST /ops/invoices/{id}/pay'],
  ...OWN_CLIENT,
  ...BOOKED,
  ['admin', 'POST /ops/bookings/{id}/cancel'],

  ['owner', 'DELETE /projects/{id}/saved'],
  ['admin', 'POST /ops/projects/{id}/unverify'],
  ['admin', 'POST /ops/projects', () => ({ whole: projectBody(1) })],
  ['admin', 'POST /ops/register/import', file(registerCsv([[reraNumber(1), 'APPROVED']]))],
  ['admin', 'POST /ops/projects/{id}/verify'],
  ['admin', 'POST /ops/projects/{id}/unverify'],
  ['admin', 'POST /ops/projects/verify', ({ last }) => ({ whole: { project_ids: [last.id] } })],
  ['admin', 'POST /ops/projects/{id}/confirm-prices', () => ({ whole: {} })],
  ['owner', 'PUT /projects/{id}/saved'],
  [
    'admin',
    'PATCH /ops/projects/{id}',
    () => ({ whole: { configurations: [{ ...TWO_BHK, sold_out: true }] } }),
  ],
  ['admin', 'POST /ops/projects/import', file(toCsv([SHEET_HEADER, sheetRow(1).with(-1, 9_500_000)]))],
  ['admin', 'PUT /ops/projects/{id}/brochure', file('%PDF- Sample brochure')],
  ['admin', 'POST /ops/projects/{id}/pictures', demoFile('pictures/pool-1.webp')],
  ['admin', 'POST /ops/projects/{id}/pictures', demoFile('pictures/pool-2.webp')],
  [
    'admin',
    'PUT /ops/projects/{id}/photo-order',
    ({ last }) => ({ body: { photos: last.photos.toReversed() } }),
  ],
  [
    'admin',
    'DELETE /ops/projects/{id}/files/{name}',
    ({ last }) => ({ params: { name: last.photos[0].split('/').at(-1) } }),
  ],

  ['admin', 'POST /ops/videos', demoFile('videos/closing.mp4')],
  ['admin', 'POST /ops/training'],
  ['owner', 'PUT /training/{id}/watched'],
  ['owner', 'POST /training/{id}/progress', body({ percent: 100 })],
  ['admin', 'PUT /ops/training/{id}', body({ title: 'Sample Renamed' })],
  ['admin', 'DELETE /ops/training/{id}'],
  ['admin', 'POST /ops/milestones'],
  ['admin', 'PUT /ops/milestones/{id}', body({ reward: 'Sample Scooter' })],
  ['admin', 'DELETE /ops/milestones/{id}'],

  ['admin', 'PATCH /ops/agencies/{id}', body({ name: 'Sample Realty' })],
  ['admin', 'DELETE /ops/agencies/{id}/members/{agent_id}'],
  ['admin', 'DELETE /ops/agency-requests/{agent_id}', about('leaver', 'agent_id')],
  ['leaver', 'PATCH /me', () => ({ whole: { agency_name: 'Sample Realty' } })],
  ['admin', 'PUT /ops/agencies/{id}/members/{agent_id}', about('leaver', 'agent_id')],
  ['other', 'PATCH /me', () => ({ whole: { agency_name: 'Sample Homes' } })],
  ['admin', 'POST /ops/agencies', ({ other }) => ({ body: { admin_agent_id: other.id } })],
  ['admin', 'POST /ops/agents/{id}/suspend', about('leaver', 'id')],
  ['admin', 'POST /ops/agents/{id}/restore', about('leaver', 'id')],
  ['admin', 'POST /ops/agents/{id}/suspend', about('leaver', 'id')],
  ['admin', 'DELETE /ops/agents/{id}', about('leaver', 'id')],

  ['admin', 'POST /ops/staff'],
  ['admin', 'DELETE /ops/staff/{id}'],
  [
    'admin',
    'PUT /ops/staff/{id}',
    ({ colleague }) => ({ params: { id: colleague.id }, body: { name: 'Sample Colleague', admin: false } }),
  ],
];

/** The populated world on a stopped clock, with a second admin and an agent who is about to leave. */
export async function worldForWrites(service) {
  await service.clock.freeze();
  const world = await populate(service);
  const { id, phone } = await service.admin.api('POST /ops/staff', {
    body: { roles: STAFF_ROLES, name: 'Sample Colleague', phone: '+919000000002', admin: true },
  });
  return {
    ...world,
    admin: service.admin,
    colleague: { id, ...(await service.signedIn(phone)) },
    leaver: await addAgent(service, { name: 'Sample Leaver', agency_name: 'Sample Realty' }),
  };
}

/** Makes one of `WRITES`, lets the queue settle, and notes the ids of what is new. */
export async function write(service, world, [who, route, differences = () => ({})]) {
  const sample = sampleCall(route, world);
  const { params, body: fields, whole, ...rest } = await differences({ ...world, service });
  const reply = await world[who].api(route, {
    params: { ...sample.params, ...params },
    body: whole ?? (sample.body && { ...sample.body, ...fields }),
    ...rest,
  });
  await settle(service);
  const { ids, owner } = world;
  const kind = route.split('/').at(-1);
  if (route.startsWith('POST') && (kind in ids || ['staff', 'payout-runs'].includes(kind)))
    ids[kind] = reply.id ?? reply.video_id;
  if (route.includes('/registrations/') && reply.lead_id) ids.leads = reply.lead_id;
  if (fields?.stage === 'booked')
    ids.bookings = (await owner.api('GET /bookings')).items.find(({ lead_id }) => lead_id === ids.leads).id;
  ids.offers = (await owner.api('GET /offers')).items[0]?.id ?? ids.offers;
  world.last = reply;
}
