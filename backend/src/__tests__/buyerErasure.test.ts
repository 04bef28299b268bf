import { DAY } from '@rel/domain/rules/ist';
import { addBooking, addPaidInvoice, fillInSettings } from '../testing/bookings';
import {
  addAgent,
  addBuyer,
  addLockedLead,
  addProject,
  addVisit,
  freshPhone,
  slotIn,
} from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { buyerOf, CALL_SETTINGS, message, note, on, textsTo } from '../testing/leads';
import { addQueuedAgent } from '../testing/queueFixtures';
import { dumpEverything, whereFound } from '../testing/traces';
import { eraseIdleBuyers } from '../workflows/eraseBuyer';

let service, agent;
beforeAll(async () => {
  service = await startTestService({ env: CALL_SETTINGS });
  await fillInSettings(service);
  agent = await addAgent(service);
});
afterAll(() => service.stop());

const staff = (route, { id }, body = undefined) => service.admin.api(route, { params: { id }, body });
const erase = (buyer) => staff('DELETE /ops/buyers/{id}', buyer);
const rowOf = (table, { id }) =>
  service.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();

async function register(buyer_name, buyer_phone, project = null) {
  const project_id = (project ?? (await addProject(service))).id;
  return agent.api('POST /registrations', {
    body: { buyer_name, buyer_phone, project_id, expected_visit: '2100-01-01' },
  });
}

test("an open lead or an unpaid booking blocks it, also as an agent's own client", async () => {
  const buyer = await addBuyer(service);
  await addBooking(service, agent, { buyer });
  await staff('POST /ops/registrations/{id}/accept', await register('Sample', buyer.phone));
  const { code, details } = await refusal(erase(buyer));
  expect([code, details.map(({ field }) => field).sort()]).toEqual([
    'DELETION_BLOCKED',
    ['bookings', 'leads'],
  ]);
  expect((await staff('GET /ops/buyers/{id}', buyer)).phone).toBe(buyer.phone);
});

test('an erased buyer is in no table or file, and the figures and the invoice stay', async () => {
  const phone = '+919731246802';
  const file = new Blob([
    `Name,Phone,Locality,Remarks,Campaign\nZenobia Quill,${phone},Kodathi,Has twins,Spring`,
  ]);
  const importFile = () => service.admin.api('POST /ops/buyers/import', { file });
  await importFile();
  await service.anyone.api('POST /enquiries', { body: { phone, first_name: 'Zenny', consent: true } });
  const [listed] = (await service.admin.api('GET /ops/buyers', { query: { q: phone } })).items;
  const needs = { budget_max: 9_000_000, config_wanted: '2 BHK', areas: ['Kodathi'] };
  for (const first_name of ['Xanthe', 'Zenobia'])
    await staff('PUT /ops/buyers/{id}', listed, { ...needs, first_name });
  await service.admin.api('POST /ops/buyers/next');
  await staff('POST /ops/buyers/{id}/set-aside', listed, { reason: 'Away in Tbilisi' });
  await staff('POST /ops/buyers/{id}/calls', listed, { outcome: 'qualified', note: 'Uses a wheelchair' });
  const buyer = { ...(await rowOf('buyers', listed)), phone };

  const lead = await addLockedLead(service, agent, { buyer });
  await (await buyerOf(service, lead)).say('I work at Initech');
  await on(agent, lead)('POST /messages', message('Hello Zenobia'));
  await on(agent, lead)('POST /notes', note('Drives a Lancia'));
  await service.clock.advance(10_000);
  await eventually(async () => JSON.stringify(await agent.api('GET /me/notices')).includes('Zenobia'));
  await staff('POST /ops/leads/{id}/close', lead, { reason: 'ZENOBIA went elsewhere' });
  const cancelled = await addBooking(service, agent, { buyer });
  await staff('POST /ops/bookings/{id}/cancel', cancelled, { reason: 'Xanthe had no loan' });
  await staff('POST /ops/leads/{id}/close', { id: cancelled.lead_id }, { reason: 'No loan' });
  const booking = await addBooking(service, agent, { buyer });
  await staff('POST /ops/bookings/{id}/agreement', booking);
  await staff('PUT /ops/bookings/{id}/expected', booking, {
    expected_on: '2099-01-01',
    reason: "Zenobia's loan is late",
  });
  await service.admin.api('PUT /ops/bookings/{id}/document', {
    params: { id: booking.id },
    file: new Blob(['%PDF- Sold to Zenobia Quill']),
  });
  const invoice = await addPaidInvoice(service, agent, booking);

  const own = await staff(
    'POST /ops/registrations/{id}/accept',
    await register('Mrs Zenobia Farthing', phone),
  );
  await on(agent, { id: own.lead_id })('POST /stage', { stage: 'lost', reason: 'Farthing is not buying' });
  await register('Zenobia Farthing', phone, lead.project);
  const pending = await register('Z Quill', phone);
  await register('Meera Stays', freshPhone());
  await service.admin.api('GET /ops/registrations');

  const details = [
    'Zenobia',
    'Zenny',
    'Xanthe',
    'Quill',
    'Farthing',
    '9731246802',
    buyer.phone_digest,
    'Kodathi',
    'twins',
    'Tbilisi',
    'wheelchair',
    'Initech',
    'Lancia',
  ];
  const before = await dumpEverything(service);
  expect(new Set(whereFound(before, details).map(({ detail }) => detail))).toEqual(new Set(details));
  await erase(buyer);
  const after = await dumpEverything(service);
  expect(whereFound(after, details)).toEqual([]);

  expect(after.staff_log).toContain('Meera Stays');
  expect(after.enquiries).toContain('"campaign":"Spring"');
  expect(after.invoices).toBe(before.invoices);
  expect((await agent.api('GET /invoices/{id}', { params: { id: invoice.id } })).state).toBe('paid');
  expect((await rowOf('registrations', pending)).state).toBe('expired');
  expect((await service.admin.api('GET /ops/registrations')).items.length).toBeGreaterThan(3);
  expect(
    (await service.admin.api('GET /ops/log')).items.map(({ description }) => description),
  ).toContainEqual(expect.stringMatching(`^Erased the buyer .*${buyer.masked_ref}`));
  for (const route of ['GET /ops/buyers/{id}', 'DELETE /ops/buyers/{id}', 'POST /ops/buyers/{id}/qualify'])
    expect((await refusal(staff(route, buyer))).status).toBe(404);

  expect((await importFile()).created).toBe(0);
  await service.anyone.api('POST /enquiries', { body: { phone, consent: true } });
  expect((await service.admin.api('GET /ops/buyers', { query: { q: phone } })).items).toMatchObject([
    { state: 'new' },
  ]);
});

test('withdrawing consent closes their leads and offers, and ends calls, texts and links', async () => {
  const [buyer, queued] = [await addBuyer(service), await addQueuedAgent(service)];
  const held = await addLockedLead(service, agent, { buyer });
  const page = await buyerOf(service, held);
  const booked = { id: (await addBooking(service, agent, { buyer })).lead_id };
  const offered = await addVisit(service, { buyer, slot: await slotIn(service, 3 * DAY) });
  await eventually(async () => (await queued.api('GET /offers')).items[0]);
  const pending = await register('Sample', buyer.phone);
  await eventually(() => textsTo(service, held)[1]);

  await page.api('POST /buyer/withdraw-consent');
  const stages = await Promise.all(
    [held, offered, booked].map(async (lead) => (await rowOf('leads', lead)).stage),
  );
  expect(stages).toEqual(['lost', 'lost', 'booked']);
  expect((await agent.api('GET /me/notices')).items[0].title).toBe('A buyer withdrew their consent');
  expect((await queued.api('GET /offers')).items).toEqual([]);
  expect((await rowOf('registrations', pending)).state).toBe('expired');
  expect((await refusal(page.say('Hello'))).status).toBe(401);
  expect((await refusal(on(agent, booked)('POST /call'))).code).toBe('CONSENT_WITHDRAWN');
  expect((await refusal(on(agent, booked)('POST /messages', message('Hello')))).code).toBe(
    'CONSENT_WITHDRAWN',
  );
  expect(await staff('GET /ops/buyers/{id}', buyer)).toMatchObject({
    state: 'set_aside',
    do_not_call: true,
    consent_withdrawn_at: expect.any(String),
  });

  const { id } = await addLockedLead(service, agent, { buyer });
  expect(await service.db.selectFrom('texts').select('id').where('lead_id', '=', id).execute()).toEqual([]);
  expect(textsTo(service, held)).toHaveLength(2);
});

test('buyers are erased when the time in the notice has passed with nothing happening', async () => {
  await service.db.updateTable('platform_settings').set({ retention_months: 2 }).execute();
  expect(await service.anyone.api('GET /privacy')).toMatchObject({
    retention_months: 2,
    legal_name: expect.any(String),
  });
  const [idle, returning, visiting] = [
    await addBuyer(service),
    await addBuyer(service),
    await addBuyer(service),
  ];
  await addLockedLead(service, agent, { buyer: visiting });
  const rejected = await staff('POST /ops/registrations/{id}/reject', await register('Sample', freshPhone()));
  async function erasedAfter(days) {
    await service.clock.advance(days * DAY);
    while (await eraseIdleBuyers(service.ctx));
    const buyers = await Promise.all([idle, returning, visiting].map((buyer) => rowOf('buyers', buyer)));
    const names = [
      ...buyers.map(({ first_name }) => first_name),
      (await rowOf('registrations', rejected)).buyer_name,
    ];
    return names.map((name) => name !== 'Sample');
  }
  expect(await erasedAfter(55)).toEqual([false, false, false, false]);
  await service.anyone.api('POST /enquiries', { body: { phone: returning.phone, consent: true } });
  expect(await erasedAfter(10)).toEqual([true, false, false, true]);
});
