import { randomUUID } from 'node:crypto';
import { addDays, istDay } from '@rel/domain/rules/ist';
import {
  addBooking,
  addPaidInvoice,
  addSignedBooking,
  deciding,
  fillInSettings,
  gstinOf,
  raise,
} from '../testing/bookings';
import { addAgent, addLockedLead, addProject, addVisit, slotIn } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { buyerOf, doneWithCode } from '../testing/leads';
import { readPdf } from '../testing/pdfText';
import { dumpEverything, whereFound } from '../testing/traces';

let service;
beforeAll(async () => {
  service = await startTestService();
  await fillInSettings(service);
});
afterAll(() => service.stop());

const at = ({ id }) => ({ params: { id } });
const remove = (agent, forfeit) => agent.api('DELETE /me', { query: { forfeit } });
const move = (agent, lead, body) => agent.api('POST /leads/{id}/stage', { ...at(lead), body });
const joinQueue = (agent, location) =>
  agent.api('PUT /me/taking-leads', { body: { taking_leads: true, location } });
const offerTo = (agent) => eventually(async () => (await agent.api('GET /offers')).items[0]);

test('open leads and unpaid invoices block it, all are listed, and a refusal changes nothing', async () => {
  const agent = await addAgent(service);
  const leads = await Promise.all(
    ['locked', 'visit_done', 'follow_up'].map((stage) => addLockedLead(service, agent, { stage })),
  );
  const [submitted, approved] = [
    await raise(agent, await addSignedBooking(service, agent)),
    await raise(agent, await addSignedBooking(service, agent)),
  ];
  await deciding(service, approved).approve();
  await joinQueue(agent, { lat: 13.5, lng: 77.1 });

  const { status, code, details } = await refusal(remove(agent, 'true'));
  expect([status, code]).toEqual([409, 'DELETION_BLOCKED']);
  expect(details.map(({ field }) => field)).toEqual(['leads', 'leads', 'leads', 'invoices', 'invoices']);
  expect(JSON.stringify(details)).toContain(submitted.number);
  expect(await agent.api('GET /me')).toMatchObject({ status: 'active', taking_leads: true });

  for (const lead of leads) await move(agent, lead, { stage: 'lost', reason: 'Bought elsewhere' });
  await deciding(service, submitted).approve();
  for (const invoice of [submitted, approved]) await deciding(service, invoice).pay();
  expect(await remove(agent)).toBeNull();
});

test('commission that is not invoiced is given up only on confirmation', async () => {
  const agent = await addAgent(service);
  const [booked, rejected] = [await addBooking(service, agent), await addSignedBooking(service, agent)];
  await deciding(service, await raise(agent, rejected)).reject();
  for (const forfeit of [undefined, 'false'])
    expect(await refusal(remove(agent, forfeit))).toMatchObject({
      code: 'FORFEIT_NEEDED',
      message: expect.stringContaining('₹1,40,000'),
    });
  await remove(agent, 'true');
  for (const booking of [booked, rejected])
    expect((await service.admin.api('GET /ops/bookings/{id}', at(booking))).stage).toBe('cancelled');
});

test("afterwards the agent's details are in no table, file or PDF; the invoices stay; the phone joins afresh", async () => {
  const form = {
    name: 'Zubeda Quillon',
    pan: 'QWZPQ7391K',
    bank_ifsc: 'QWZB0739104',
    bank_account: '007391046285',
    phone: '+919739104628',
  };
  const [gst_number, address, newAccount] = [
    gstinOf(form.pan),
    '73 Xanthic Crescent, Bengaluru',
    '008264019375',
  ];
  const home = { lat: 12.9713579, lng: 77.7424681 };
  const agent = await addAgent(service, { ...form, agency_name: 'Zubeda Quillon Realty' });
  const colleague = await addAgent(service, { agency_name: 'Sample' });
  const agency = await service.admin.api('POST /ops/agencies', {
    body: { name: 'Zubeda Quillon Realty', admin_agent_id: agent.id },
  });
  await service.admin.api('PUT /ops/agencies/{id}/members/{agent_id}', {
    params: { id: agency.id, agent_id: colleague.id },
  });
  await agent.api('PUT /me/push-token', { body: { token: 'zubeda-device', platform: 'android' } });

  const project = await addProject(service);
  await joinQueue(agent, home);
  const released = await addVisit(service, { project });
  await agent.api('POST /offers/{id}/accept', at(await offerTo(agent)));
  await agent.api('POST /leads/{id}/notes', {
    ...at(released),
    body: { id: randomUUID(), kind: 'general', text: 'Wants east facing. ZUBEDA  QUILLON' },
  });
  await agent.api('POST /leads/{id}/messages', {
    ...at(released),
    body: { id: randomUUID(), text: 'Hello, this is Zubeda' },
  });
  await service.admin.api('POST /ops/leads/{id}/release', { ...at(released), body: await slotIn(service) });
  await move(agent, await addLockedLead(service, agent), {
    stage: 'lost',
    reason: 'Did not want to meet Zubeda Quillon',
  });
  await addVisit(service, { project });
  const pending = await offerTo(agent);

  const booking = await addSignedBooking(service, agent);
  await service.admin.api('PUT /ops/bookings/{id}/document', {
    ...at(booking),
    file: new File(['%PDF- Sample agreement'], 'a.pdf'),
  });
  await deciding(service, await raise(agent, booking, { gst_number, address })).reject(
    `${form.bank_account} at ${form.bank_ifsc} is closed; rang ${form.phone}`,
  );
  await service.anyone.api('POST /auth/otp', { body: { phone: form.phone } });
  await agent.api('PATCH /me', { body: { bank_account: newAccount, code: service.lastCode(form.phone) } });
  const paid = await addPaidInvoice(service, agent, booking, { gst_number, address });

  const details = [
    ...[
      ...form.name.split(' '),
      form.phone.slice(3),
      service.ctx.vault.digest(form.phone),
      form.pan,
      form.bank_ifsc,
    ],
    ...[form.bank_account, newAccount, gst_number, 'Xanthic', String(home.lat), String(home.lng)],
  ];
  // The search must be able to find each of them.
  expect(new Set(whereFound(await dumpEverything(service), details).map(({ detail }) => detail))).toEqual(
    new Set(details),
  );

  const socket = await agent.listen();
  await remove(agent);
  await socket.closed;
  expect((await refusal(agent.api('GET /me'))).status).toBe(401);

  const { invoices, document_url } = await service.admin.api('GET /ops/bookings/{id}', at(booking));
  expect(await (await fetch(document_url)).text()).toBe('%PDF- Sample agreement');
  const pdfs = await Promise.all(
    invoices.map(async ({ number, pdf_url }) => [number, (await readPdf(pdf_url)).text]),
  );
  expect(
    whereFound(
      { ...(await dumpEverything(service)), ...Object.fromEntries(pdfs), log: service.logLines.join() },
      details,
    ),
  ).toEqual([]);
  expect(invoices).toMatchObject([
    { ...paid, gst_number: null, address: null, pdf_url: expect.any(String) },
    { state: 'rejected' },
  ]);
  expect(pdfs[0][1]).toMatch(new RegExp(`${paid.number}.*Total ₹82,600\\.00`));

  const offers = await service.db.selectFrom('offers').selectAll().where('agent_id', '=', agent.id).execute();
  expect(offers.map(({ drive_minutes }) => drive_minutes)).toEqual([0, 0]);
  expect(offers.find(({ id }) => id === pending.id).state).toBe('withdrawn');
  expect(await service.db.selectFrom('notes').select('text').execute()).toEqual([
    { text: 'Wants east facing. [removed]' },
  ]);
  expect(await colleague.api('GET /me')).toMatchObject({ agency_id: agency.id });

  const again = await addAgent(service, { phone: form.phone });
  expect(again.id).not.toBe(agent.id);
  expect((await again.api('GET /bookings')).items).toEqual([]);
});

test('their pending registration expires, and blocks nobody', async () => {
  const [agent, other] = [await addAgent(service), await addAgent(service)];
  const body = {
    buyer_name: 'Sample Client',
    buyer_phone: '81234 56789',
    project_id: (await addProject(service)).id,
    expected_visit: addDays(istDay(await service.clock.now()), 2),
  };
  expect((await agent.api('POST /registrations', { body })).state).toBe('pending');
  await remove(agent);
  expect((await other.api('POST /registrations', { body })).state).toBe('pending');
});

test('an agency goes with its last member', async () => {
  const agent = await addAgent(service, { agency_name: 'Lone Sample' });
  const { id } = await service.admin.api('POST /ops/agencies', {
    body: { name: 'Lone Sample', admin_agent_id: agent.id },
  });
  await remove(agent);
  expect((await service.admin.api('GET /ops/agencies')).items.map((agency) => agency.id)).not.toContain(id);
});

test("a booked buyer's link ends with their agent's account, and a released lead's new link does not", async () => {
  const [agent, successor] = [await addAgent(service), await addAgent(service)];
  const booked = await addLockedLead(service, agent);
  await move(agent, booked, await doneWithCode(service, booked));
  await move(agent, booked, { stage: 'booked', unit_value: 5_000_000 });
  const devanahalli = { lat: 13.2437, lng: 77.7172 };
  const released = await addLockedLead(service, agent, { project: await addProject(service, devanahalli) });
  await buyerOf(service, released);
  await service.admin.api('POST /ops/leads/{id}/release', { ...at(released), body: await slotIn(service) });
  await joinQueue(successor, devanahalli);
  await successor.api('POST /offers/{id}/accept', at(await offerTo(successor)));
  const [bookedBuyer, releasedBuyer] = [await buyerOf(service, booked), await buyerOf(service, released, 2)];
  await bookedBuyer.say('When do we sign?');

  await remove(agent, 'true');
  expect(await refusal(bookedBuyer.say('Hello?'))).toMatchObject({ status: 401 });
  expect(await releasedBuyer.say('See you tomorrow')).toMatchObject({ sender: 'buyer' });
});

test('an agent who registered themself as a client is gone from there too, and other clients are kept', async () => {
  const self = { name: 'Ysolde Varnik', phone: '+919648205731' };
  const agent = await addAgent(service, self);
  const project_id = (await addProject(service)).id;
  const expected_visit = addDays(istDay(await service.clock.now()), 2);
  const register = (buyer_name, buyer_phone) =>
    agent.api('POST /registrations', { body: { buyer_name, buyer_phone, project_id, expected_visit } });
  // 0.1.0 took an agent's own number, which is now refused.
  const own = await register(self.name, '+919648205733');
  const { vault } = service.ctx;
  await service.db
    .updateTable('registrations')
    .set({ phone_sealed: vault.seal(self.phone), phone_digest: vault.digest(self.phone) })
    .where('id', '=', own.id)
    .execute();
  const client = await register('Meera (via Ysolde Varnik)', '+919648205732');
  const { lead_id } = await service.admin.api('POST /ops/registrations/{id}/accept', at(own));
  await move(agent, { id: lead_id }, { stage: 'lost', reason: 'Only trying the form' });
  await eventually(async () => !(await service.db.selectFrom('deliveries').select('id').execute()).length);

  await remove(agent);
  const details = ['Ysolde', 'Varnik', '9648205731', service.ctx.vault.digest(self.phone)];
  expect(whereFound(await dumpEverything(service), details)).toEqual([]);
  const { items } = await service.admin.api('GET /ops/registrations');
  expect(items.find(({ id }) => id === client.id)).toMatchObject({
    buyer_name: 'Meera (via [removed])',
    buyer_phone: '+919648205732',
    state: 'expired',
  });
});
