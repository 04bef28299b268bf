import { addPaidInvoice, addSignedBooking, fillInSettings, gstinOf, raise } from '../testing/bookings';
import { addAgent, addLockedLead, ONBOARDING } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';

let service;
beforeAll(async () => {
  service = await startTestService();
  await fillInSettings(service);
});
afterAll(() => service.stop());

const statusOf = async (call) => (await refusal(call)).status;
const create = (name, admin) =>
  service.admin.api('POST /ops/agencies', { body: { name, admin_agent_id: admin.id } });
const edit = ({ id }, body) => service.admin.api('PATCH /ops/agencies/{id}', { params: { id }, body });
const membership = (method, { id }, agent) =>
  service.admin.api(`${method} /ops/agencies/{id}/members/{agent_id}`, {
    params: { id, agent_id: agent.id },
  });
const requesters = async () =>
  (await service.admin.api('GET /ops/agency-requests')).items.map(({ id }) => id);
const sharedLeads = async (admin) => (await admin.api('GET /agency/leads')).items.map(({ id }) => id);

async function agencyOfTwo(name) {
  const [admin, member] = [
    await addAgent(service, { agency_name: name }),
    await addAgent(service, { agency_name: name }),
  ];
  const agency = await create(name, admin);
  await membership('PUT', agency, member);
  return { admin, member, agency };
}

test('a typed agency name is a request, and shares nothing until operations approves it', async () => {
  const [admin, member] = [
    await addAgent(service, { agency_name: 'Sample Homes' }),
    await addAgent(service, { agency_name: 'sample homes' }),
  ];
  const lead = await addLockedLead(service, member);
  expect(await requesters()).toEqual([admin.id, member.id]);
  expect(await statusOf(admin.api('GET /agency/leads'))).toBe(403);

  const agency = await create('Sample Homes', admin);
  expect(await admin.api('GET /me')).toMatchObject({ agency_id: agency.id, agency_admin: true });
  expect(await sharedLeads(admin)).toEqual([]);
  expect((await refusal(create('SAMPLE HOMES', member))).code).toBe('AGENCY_EXISTS');

  await membership('PUT', agency, member);
  expect(await member.api('GET /me')).toMatchObject({
    agency_id: agency.id,
    agency_name: 'Sample Homes',
    agency_admin: false,
  });
  expect([await sharedLeads(admin), await requesters()]).toEqual([[lead.id], []]);
  expect(await statusOf(member.api('GET /agency/leads'))).toBe(403);

  await membership('DELETE', agency, member);
  expect([await sharedLeads(admin), await requesters()]).toEqual([[], []]);
});

test('nobody joins without asking, after a refusal, or while in another agency', async () => {
  const [{ agency }, other] = [await agencyOfTwo('First Sample'), await agencyOfTwo('Second Sample')];
  const [alone, declined] = [
    await addAgent(service),
    await addAgent(service, { agency_name: 'First Sample' }),
  ];
  await service.admin.api('DELETE /ops/agency-requests/{agent_id}', { params: { agent_id: declined.id } });
  for (const agent of [alone, declined, other.member])
    expect(await statusOf(membership('PUT', agency, agent))).toBe(409);
  expect(await statusOf(membership('DELETE', agency, other.member))).toBe(404);
  expect(await statusOf(other.member.api('PATCH /me', { body: { agency_name: 'First Sample' } }))).toBe(409);
});

test("an admin reads members' payouts, never their PAN or bank details, and changes nothing", async () => {
  const { admin, member } = await agencyOfTwo('Third Sample');
  const invoice = await addPaidInvoice(service, member, await addSignedBooking(service, member), {
    gst_number: gstinOf(),
  });
  const [open, lead] = [await addSignedBooking(service, member), await addLockedLead(service, member)];
  const outsider = (await agencyOfTwo('Fourth Sample')).member;
  await addSignedBooking(service, outsider);
  for (const [route, count] of [
    ['GET /agency/leads', 3],
    ['GET /agency/payouts', 2],
  ]) {
    const countOf = async ({ id }) => (await admin.api(route, { query: { agent_id: id } })).items.length;
    expect([await countOf(member), await countOf(admin), await countOf(outsider)]).toEqual([count, 0, 0]);
  }

  const payouts = await admin.api('GET /agency/payouts');
  expect(payouts).toMatchObject({
    totals: { due: 70_000, paid: 70_000 },
    items: [{ id: open.id }, { invoices: [{ net: 81_200 }] }],
  });
  const seen = JSON.stringify([
    payouts,
    await admin.api('GET /agency/leads'),
    await admin.api('GET /agency'),
  ]);
  for (const secret of [
    ONBOARDING.pan,
    ONBOARDING.bank_account,
    ONBOARDING.bank_ifsc,
    'signature',
    lead.buyer.phone.slice(3),
  ])
    expect(seen).not.toContain(secret);

  expect(await statusOf(admin.api('GET /invoices/{id}', { params: { id: invoice.id } }))).toBe(404);
  expect(await statusOf(raise(admin, open))).toBe(404);
  expect(
    await statusOf(
      admin.api('POST /leads/{id}/stage', { params: { id: lead.id }, body: { stage: 'visit_done' } }),
    ),
  ).toBe(404);
});

test('operations renames an agency and names another member as its admin', async () => {
  const { admin, member, agency } = await agencyOfTwo('Fifth Sample');
  expect(await statusOf(edit(agency, { admin_agent_id: (await addAgent(service)).id }))).toBe(409);
  await edit(agency, { name: 'Sixth Sample', admin_agent_id: member.id });
  expect(await member.api('GET /me')).toMatchObject({ agency_name: 'Sixth Sample', agency_admin: true });
  expect(await statusOf(admin.api('GET /agency'))).toBe(403);
  expect(await membership('DELETE', agency, member)).toMatchObject({
    admin_agent_id: null,
    members: [{ id: admin.id }],
  });
});
