import fs from 'node:fs';
import { DAY, istDay, later } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { dataTables, DUMPED_ROW } from '../database/dump';
import { startDueDeliveries } from '../services/accounts/deliveries';
import { dispatchLeads } from '../services/queue/dispatcher';
import { addPaidInvoice, addSignedBooking, fillInSettings } from './bookings';
import { addAgent, addLockedLead, addProject, addVisit, freshPhone } from './fixtures';
import { doneWithCode, message, note, textsTo, tokenIn } from './leads';
import { addQueuedAgent, kmAway } from './queueFixtures';

/** A little of everything, owned by one agent. `ids` are keyed by the word before them in a path. */
export async function populate(service) {
  const { api: ops } = service.admin;
  await fillInSettings(service);
  const project = await addProject(service);
  const other = await addQueuedAgent(service, kmAway(60), { name: 'ಮಾದರಿ 🏠' });
  const owner = await addQueuedAgent(service, kmAway(1), { agency_name: 'Sample Agency', areas: ['Hebbal'] });
  const agencyAdmin = await addAgent(service, { agency_name: 'Sample Agency' });
  const agency = await ops('POST /ops/agencies', {
    body: { name: 'Sample Agency', admin_agent_id: agencyAdmin.id },
  });
  await ops('PUT /ops/agencies/{id}/members/{agent_id}', { params: { id: agency.id, agent_id: owner.id } });

  const booking = await addSignedBooking(service, owner, { project });
  const invoice = await addPaidInvoice(service, owner, booking);
  const lead = await addLockedLead(service, owner, { project });
  const onLead = (part, body) => owner.api(`POST /leads/{id}/${part}`, { params: { id: lead.id }, body });
  await onLead('stage', await doneWithCode(service, lead));
  await onLead('notes', note('Line one\nline "two" \\ \u2028 ₹'));
  const chat = await onLead('messages', message('नमस्ते'));
  const followUp = await onLead('follow-ups', { due_at: later(await service.clock.now(), DAY) });
  await owner.api('PUT /projects/{id}/saved', { params: { id: project.id } });

  await addVisit(service, { project });
  await dispatchLeads(service.ctx);
  const [offer] = (await owner.api('GET /offers')).items;

  const { video_id } = await ops('POST /ops/videos', {
    file: new Blob([fs.readFileSync('backend/src/demo/videos/pitch.mp4')]),
  });
  const quiz = [{ q: 'Sample?', options: ['Yes', 'No'], answer: 0 }];
  const module = await ops('POST /ops/training', {
    body: { title: 'Sample', topic: 'pitch', video_id, quiz },
  });
  await owner.api('POST /training/{id}/progress', { params: { id: module.id }, body: { percent: 100 } });
  const milestone = await ops('POST /ops/milestones', { body: { closings_needed: 1, reward: 'Sample' } });

  const expected_visit = istDay(later(await service.clock.now(), DAY));
  const client = {
    buyer_name: 'Sample Client',
    buyer_phone: freshPhone(),
    project_id: project.id,
    expected_visit,
  };
  const registration = await owner.api('POST /registrations', { body: client });

  const sending = new Map();
  await startDueDeliveries(service.ctx, 'sms', sending);
  await Promise.all(sending.values());
  return {
    owner,
    other,
    agencyAdmin,
    buyerToken: tokenIn(textsTo(service, lead)[0].text),
    now: await service.clock.now(),
    ids: {
      agencies: agency.id,
      agents: other.id,
      agreements: booking.id,
      bookings: booking.id,
      buyers: lead.buyer_id,
      'follow-ups': followUp.id,
      invoices: invoice.id,
      leads: lead.id,
      members: owner.id,
      messages: chat.id,
      milestones: milestone.id,
      notices: (await owner.api('GET /me/notices')).items[0].id,
      offers: offer.id,
      projects: project.id,
      registrations: registration.id,
      training: module.id,
      videos: video_id,
    },
  };
}

/** Every row of every table, in a fixed order, less the transaction ids. */
export async function everyRow(db, except = []) {
  const tables = (await dataTables(db)).filter((table) => !except.includes(table));
  const columns = tables.map(
    (table) =>
      sql`(select jsonb_agg(${DUMPED_ROW} order by ${DUMPED_ROW}::text collate "C") from ${sql.table(table)} dumped) as ${sql.id(table)}`,
  );
  return (await sql`select ${sql.join(columns)}`.execute(db)).rows[0];
}
