import { DAY, HOUR, later } from '@rel/domain/rules/ist';
import { addAgent, addBuyer, addLockedLead, addProject, addVisit, slotIn } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { asStaff, codeFrom, addOwnClient, doneWithCode, on, textOf } from '../testing/leads';
import { settle, switchOn } from '../testing/queueFixtures';

let service, agent, row, lead;
beforeAll(async () => (service = await startTestService()));
beforeEach(async () => {
  agent = await addAgent(service, { name: 'Ravi Sample' });
  row = await addLockedLead(service, agent);
  lead = on(agent, row);
});
afterAll(() => service.stop());

const slotOf = ({ visit_slot_start, visit_slot_end }) => ({ visit_slot_start, visit_slot_end });
const another = async (from, days, project) =>
  from('POST /another-project', {
    project_id: (project ?? (await addProject(service))).id,
    ...(await slotIn(service, days * DAY)),
  });

describe('being busy', () => {
  test("neither the agent nor staff can move a visit onto the agent's visit at another project", async () => {
    const elsewhere = await addLockedLead(service, agent, await slotIn(service, 2 * DAY));
    expect(await refusal(lead('PUT /slot', slotOf(elsewhere)))).toMatchObject({
      status: 409,
      code: 'VISIT_CLASH',
    });
    expect(await codeFrom(asStaff(service, 'new-slot', row, slotOf(elsewhere)))).toBe('VISIT_CLASH');

    const { visit_slot_end: end } = elsewhere;
    await lead('PUT /slot', { visit_slot_start: end, visit_slot_end: later(end, HOUR) });
    const together = await addLockedLead(service, agent, { project: elsewhere.project });
    expect(await on(agent, together)('PUT /slot', slotOf(elsewhere))).toMatchObject(slotOf(elsewhere));
  });

  test('of two moves into one slot at once, one is refused', async () => {
    const [slot, second] = [await slotIn(service, 5 * DAY), await addLockedLead(service, agent)];
    const moves = await Promise.allSettled([
      lead('PUT /slot', slot),
      asStaff(service, 'new-slot', second, slot),
    ]);
    expect(moves.map(({ reason }) => reason?.code).sort()).toEqual(['VISIT_CLASH', undefined]);
  });

  test('a further visit after Visit done blocks offers, and a pending offer blocks a move', async () => {
    await lead('POST /stage', await doneWithCode(service, row));
    const slot = await slotIn(service, 3 * DAY);
    expect(await lead('PUT /slot', slot)).toMatchObject({
      stage: 'visit_done',
      visit_pending: true,
      next_due_at: slot.visit_slot_start,
    });
    await textOf(service, row, 'further_visit');
    await switchOn(agent);
    const visit = await addVisit(service, { slot });
    await settle(service);
    expect((await agent.api('GET /me/turns')).items).toMatchObject([{ skip_reason: 'clash' }]);

    await lead('PUT /slot', await slotIn(service, 4 * DAY));
    await settle(service);
    expect((await agent.api('GET /offers')).items).toMatchObject([{ lead_id: visit.id }]);
    expect(await codeFrom(lead('PUT /slot', slot))).toBe('VISIT_CLASH');
    await asStaff(service, 'close', visit, { reason: 'Sample' });
    await agent.api('PUT /me/taking-leads', { body: { taking_leads: false } });
  });

  test('a buyer is not booked at two projects at once, nor years ahead', async () => {
    const [buyer, slot] = [await addBuyer(service), await slotIn(service, 6 * DAY)];
    const tries = await Promise.allSettled([1, 2, 3].map(() => addVisit(service, { buyer, slot })));
    expect(tries.map(({ reason }) => reason?.code).sort()).toEqual(['VISIT_CLASH', 'VISIT_CLASH', undefined]);
    const far = { visit_slot_start: '2072-01-05T05:30:00Z', visit_slot_end: '2072-01-05T06:30:00Z' };
    for (const wrong of [far, { ...slot, visit_slot_end: far.visit_slot_end }])
      expect((await refusal(addVisit(service, { slot: wrong }))).status).toBe(400);
  });
});

describe('several projects', () => {
  test("the new lead is the same agent's, the two link to each other, and five are the most", async () => {
    const added = await another(lead, 2);
    expect(added).toMatchObject({
      stage: 'locked',
      agent_id: agent.id,
      buyer_id: row.buyer_id,
      est_earning: 119_000,
      other_leads: [{ id: row.id }],
    });
    expect((await lead('GET')).other_leads).toEqual([
      { id: added.id, project_name: 'Sample Heights', stage: 'locked' },
    ]);
    expect(await codeFrom(another(lead, 3, row.project))).toBe('LEAD_EXISTS');
    expect(await codeFrom(another(lead, 2))).toBe('VISIT_CLASH');
    for (const days of [3, 4, 5]) await another(lead, days);
    expect(await codeFrom(another(lead, 6))).toBe('TOO_MANY_LEADS');
    expect(
      await codeFrom(addVisit(service, { buyer: row.buyer, slot: await slotIn(service, 7 * DAY) })),
    ).toBe('TOO_MANY_LEADS');
    const { items } = await agent.api('GET /leads', { query: { limit: 2 } });
    expect(items.map(({ id }) => id)).toEqual([row.id, added.id]);
  });

  test("an own client's five are counted by phone, for each agent", async () => {
    const first = await addOwnClient(service, agent, row.project);
    const register = async (by) => addOwnClient(service, by, await addProject(service), first.buyer);
    const rival = await addAgent(service);
    await register(rival);
    for (let held = 1; held < 5; held++) await register(agent);
    expect(await codeFrom(register(agent))).toBe('TOO_MANY_LEADS');
    expect(await codeFrom(another(on(agent, first), 3))).toBe('TOO_MANY_LEADS');
    expect((await on(rival, await register(rival))('GET')).stage).toBe('locked');
  });

  test("another agent's registration holds, and an own client is registered at the new project", async () => {
    const [rival, theirs, free] = [
      await addAgent(service),
      await addProject(service),
      await addProject(service),
    ];
    await addOwnClient(service, rival, theirs, row.buyer);
    expect(await codeFrom(another(lead, 3, theirs))).toBe('CLIENT_REGISTERED');
    expect((await refusal(another(lead, 3, await addProject(service, { verified: false })))).status).toBe(
      409,
    );

    const client = await addOwnClient(service, agent, theirs);
    expect(await another(on(agent, client), 3, free)).toMatchObject({
      buyer: { source: 'agent_own' },
      registered_until: expect.any(String),
    });
    const body = {
      buyer_name: 'Sample',
      buyer_phone: client.buyer.phone,
      project_id: free.id,
      expected_visit: '2100-01-01',
    };
    expect((await rival.api('POST /registrations', { body })).state).toBe('rejected_duplicate');
  });

  test("staff are told who holds a buyer, and can add a visit to that agent's day", async () => {
    expect(await service.admin.api('GET /ops/buyers/{id}/agents', { params: { id: row.buyer_id } })).toEqual({
      agents: [{ id: agent.id, name: 'Ravi Sample', project_names: ['Sample Heights'] }],
    });
    const book = async (agent_id) =>
      addVisit(service, { buyer: row.buyer, slot: { ...(await slotIn(service, 2 * DAY)), agent_id } });
    expect(await codeFrom(book((await addAgent(service)).id))).toBe('NOT_THEIR_BUYER');
    const added = await book(agent.id);
    expect(added).toMatchObject({ stage: 'locked', agent_id: agent.id, code_required: false });
    expect((await agent.api('GET /me/notices')).items).toMatchObject([
      { title: 'Operations added a visit to your day', lead_id: added.id },
    ]);
  });
});
