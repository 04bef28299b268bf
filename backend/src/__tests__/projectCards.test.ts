import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { addAgent, addLockedLead, addProject } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { buyerOf, on } from '../testing/leads';

const COSTS = {
  label: '2 BHK',
  price: 8_500_000,
  other_charges: 300_000,
  down_payment_pct: 20,
  loan_rate_pct: 8.5,
  loan_years: 20,
};

let service, agent, row, lead, buyer, project;
beforeAll(async () => (service = await startTestService()));
beforeEach(async () => {
  agent = await addAgent(service);
  project = await addProject(service, {
    name: 'Sample Meadows',
    photos: ['/one.webp'],
    brochure: '/one.pdf',
    commission_bp: 237,
  });
  row = await addLockedLead(service, agent);
  [lead, buyer] = [on(agent, row), await buyerOf(service, row)];
});
afterAll(() => service.stop());

const draft = (cost_sheet = undefined) => ({ id: randomUUID(), project_id: project.id, cost_sheet });
const send = (body) => lead('POST /project-cards', body);
const buyersCard = async () => (await buyer.api('GET /buyer/messages')).items[0].project;
const unverify = () =>
  service.admin.api('POST /ops/projects/{id}/unverify', {
    params: { id: project.id },
    body: { reason: 'Lapsed' },
  });
const ratesOf = async (name) =>
  (await service.admin.api('GET /ops/cost-rates')).cities.find(({ city }) => city === name);
const saveRates = ({ city, rates, version }, changes) =>
  service.admin.api('PUT /ops/cost-rates', { body: { city, ...rates, version, ...changes } });

test("agent, buyer and staff see one card, with Bengaluru's costs and no earning", async () => {
  const socket = await agent.listen();
  const sent = await send(draft(COSTS));
  expect(sent).toMatchObject({
    sender: 'agent',
    text: 'Project: Sample Meadows, Whitefield',
    project: {
      regulator_id: project.regulator_id,
      photos: ['/one.webp'],
      brochure: '/one.pdf',
      map_link: 'https://www.google.com/maps/search/?api=1&query=12.9698,77.75',
      cost_sheet: {
        stamp_duty: 425_000,
        cess_and_surcharge: 51_000,
        registration: 170_000,
        gst: 425_000,
        total: 9_871_000,
        emi: 59_012,
      },
    },
  });
  expect(sent.project.configurations[0]).toEqual({
    label: '2 BHK',
    carpet_sqft: 900,
    price_min: 8_000_000,
    price_max: 9_000_000,
    sold_out: false,
  });
  expect(await socket.next('message.new')).toEqual(sent);
  socket.close();
  const threads = [
    await buyer.api('GET /buyer/messages'),
    await lead('GET /messages'),
    await service.admin.api('GET /ops/leads/{id}/messages', { params: { id: row.id } }),
  ];
  for (const { items } of threads) expect(items).toEqual([sent]);
  expect(JSON.stringify([threads[0], await buyer.api('GET /buyer/visit')])).not.toMatch(
    /earning|commission|payout|:2\.37|:141000/,
  );
});

test('a card keeps the prices that were sent, but follows the files and the verification', async () => {
  const { project: sent } = await send(draft(COSTS));
  const configurations = [{ type: '2 BHK', carpet_sqft: 900, price_min: 9_500_000, price_max: 9_900_000 }];
  await service.admin.api('PATCH /ops/projects/{id}', {
    params: { id: project.id },
    body: { configurations },
  });
  await service.db
    .updateTable('projects')
    .set({ photos: [], brochure: null })
    .where('id', '=', project.id)
    .execute();
  await unverify();
  expect(await buyersCard()).toEqual({ ...sent, verified: false, photos: [], brochure: null });
});

test('a card sent twice is stored once, even if its project was revoked in between', async () => {
  const body = draft();
  await Promise.all([send(body), send(body)]);
  await unverify();
  expect((await send(body)).project.cost_sheet).toBeNull();
  expect((await lead('GET /messages')).items).toHaveLength(1);
  expect((await refusal(send(draft()))).code).toBe('PROJECT_NOT_VERIFIED');
});

test('what is sold out, far from the list price or for a closed lead is refused, and nothing is posted', async () => {
  await sql`update projects set configurations = jsonb_set(configurations, '{1,sold_out}', 'true') where id = ${project.id}`.execute(
    service.db,
  );
  expect((await refusal(send(draft({ ...COSTS, label: '3 BHK' })))).code).toBe('NOT_ON_SALE');
  expect((await refusal(send(draft({ ...COSTS, price: 9_876_543_210 })))).details).toEqual([
    { field: 'cost_sheet.price', message: 'This is far from the listed ₹80 L – ₹90 L' },
  ]);
  await lead('POST /stage', { stage: 'lost', reason: 'Bought elsewhere' });
  expect((await refusal(send(draft()))).status).toBe(409);
  expect((await lead('GET /messages')).items).toEqual([]);
});

test("each city has its own rates, which reach its agents' phones and its cards", async () => {
  await sql`insert into cities values ('Mysuru', 12.2958, 76.6394, '29', true)`.execute(service.db);
  project = await addProject(service, { city: 'Mysuru' });
  await service.db.updateTable('agents').set({ city: 'Mysuru' }).where('id', '=', agent.id).execute();
  expect((await agent.api('GET /catalogue')).cost_rates).toBeNull();
  expect((await refusal(send(draft(COSTS)))).code).toBe('NO_COST_RATES');

  const bengaluru = await ratesOf('Bengaluru');
  const mysuru = { ...(await ratesOf('Mysuru')), rates: bengaluru.rates };
  await saveRates(mysuru, { registration_pct: 1 });
  expect((await refusal(saveRates(mysuru, { registration_pct: 3 }))).code).toBe('STALE');
  expect((await agent.api('GET /catalogue')).cost_rates).toEqual({ ...bengaluru.rates, registration_pct: 1 });
  expect((await send(draft(COSTS))).project.cost_sheet.registration).toBe(85_000);
  expect(await ratesOf('Bengaluru')).toEqual(bengaluru);
});

test.each([
  [{ as_of: '2190-01-01' }, 'as_of'],
  [{ stamp_duty_pct: 50 }, 'stamp_duty_pct'],
  [{ cess_pct: 0.125 }, 'cess_pct'],
  [{ flat_slabs: [45, 20].map((lakhs) => ({ up_to: lakhs * 100_000, pct: 3 })) }, 'flat_slabs.1.up_to'],
])('rates with %j are refused', async (changes, field) => {
  expect((await refusal(saveRates(await ratesOf('Bengaluru'), changes))).details).toMatchObject([{ field }]);
});
