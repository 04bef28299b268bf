import { conflict, type FieldProblem, notFound, orNotFound } from '@rel/domain/failure';
import { UNPAID_STATES } from '@rel/domain/rules/bookingStages';
import { rupees } from '@rel/domain/rules/money';
import type { Context } from '../context';
import { publish, STAFF, stale, transact, type Trx } from '../database';
import {
  type AgentRow,
  deleteAgency,
  describeAgency,
  detachDocuments,
  endSessions,
  eraseAgent,
  eraseAsOwnClient,
  eraseRequestsOf,
  findAgent,
  holdAgencies,
  listHeldLeads,
  listLeadsEverHeld,
  lockAgent,
  nameParts,
  nationalNumber,
  redactor,
  rewriteFreeText,
  type Traces,
  updateAgency,
} from '../services/accounts';
import {
  cancelHeldBooking,
  currentPayee,
  holdBooking,
  type JoinedBooking,
  listInvoices,
  listInvoicesOfAgent,
  listUnsettledBookings,
  openPayee,
} from '../services/billing';
import { expireRegistrationsOf } from '../services/buyers';
import { removeFromQueue } from '../services/queue';

const FORFEITED = 'The agent deleted their account and gave up the commission';

/** Throws what stands in the way, or returns the bookings whose commission is given up. */
async function checkDeletable(trx: Trx, agentId: string, forfeit: boolean): Promise<JoinedBooking[]> {
  // Leads first: one that is booked in between then shows up as a booking.
  const leads = await listHeldLeads(trx, agentId);
  const bookings = await listUnsettledBookings(trx, agentId);
  const invoices = await listInvoices(
    trx,
    bookings.map(({ id }) => id),
  );
  const blockers: FieldProblem[] = [
    ...leads.map(({ buyer, project }) => ({
      field: 'leads',
      message: `Your lead ${buyer.first_name} at ${project.name} is open. Mark it booked or lost`,
    })),
    ...invoices
      .filter(({ state }) => UNPAID_STATES.includes(state))
      .map(({ number, total }) => ({
        field: 'invoices',
        message: `Invoice ${number} for ${rupees(total)} is not paid yet`,
      })),
  ];
  if (blockers.length)
    throw conflict(
      'DELETION_BLOCKED',
      'Your account cannot be deleted while you have an open lead or an unpaid invoice',
      blockers,
    );
  if (forfeit || !bookings.length) return bookings;
  const owed = bookings.reduce((sum, { commission }) => sum + commission, 0);
  throw conflict(
    'FORFEIT_NEEDED',
    `Deleting now gives up ${rupees(owed)} of commission that you have not invoiced. Confirm to go on`,
    bookings.map(({ buyer, project, commission }) => ({
      field: 'bookings',
      message: `${rupees(commission)} on ${buyer.first_name}'s booking at ${project.name}`,
    })),
  );
}

/** Their details as they are now, and as each of their invoices had them. */
async function collectTraces(ctx: Context, trx: Trx, agent: AgentRow, phone: string): Promise<Traces> {
  const invoices = await listInvoicesOfAgent(trx, agent.id);
  const payees = [currentPayee(ctx, agent), ...invoices.flatMap((invoice) => openPayee(ctx, invoice) ?? [])];
  return {
    phrases: payees.flatMap(({ name, address }) => [name, ...nameParts(name), ...(address ? [address] : [])]),
    codes: [
      nationalNumber(phone),
      ...payees.flatMap(({ pan, bank_ifsc, bank_account, gst_number }) => [
        pan,
        bank_ifsc,
        bank_account,
        gst_number ?? pan,
      ]),
    ],
  };
}

async function leaveAgency(trx: Trx, agent: AgentRow, agencyId: string): Promise<void> {
  const { members, ...agency } = await describeAgency(trx, agencyId);
  if (!members.length) return deleteAgency(trx, agencyId);
  const namedAfterThem = redactor({ phrases: [agent.name], codes: [] })(agency.name) !== agency.name;
  await updateAgency(trx, {
    id: agencyId,
    name: namedAfterThem ? `Agency ${agencyId.slice(0, 8)}` : agency.name,
    admin_agent_id: agency.admin_agent_id === agent.id ? null : agency.admin_agent_id,
  });
}

export async function deleteAccount(ctx: Context, agentId: string, forfeit: boolean): Promise<void> {
  const documents = await transact(ctx, async (trx) => {
    await holdAgencies(trx);
    // This takes the locks that an accept needs, so no lead can become theirs after the check.
    await removeFromQueue(trx, agentId);
    const agent = await lockAgent(trx, agentId);
    if (!agent?.phone) throw notFound('Agent');
    for (const { id } of await checkDeletable(trx, agentId, forfeit))
      await cancelHeldBooking(ctx, trx, await holdBooking(trx, id), FORFEITED);
    await expireRegistrationsOf(trx, agentId);

    const leadIds = await listLeadsEverHeld(trx, agentId);
    await rewriteFreeText(trx, agentId, leadIds, redactor(await collectTraces(ctx, trx, agent, agent.phone)));
    await endSessions(trx, 'phone', agent.phone);
    const phoneDigest = ctx.vault.digest(agent.phone);
    await eraseAsOwnClient(trx, agentId, phoneDigest, ctx.vault.seal(''));
    await eraseRequestsOf(trx, phoneDigest);
    await eraseAgent(trx, agentId, leadIds, phoneDigest);
    if (agent.agency_id) await leaveAgency(trx, agent, agent.agency_id);
    await publish(trx, [stale(STAFF, 'GET /ops/agencies', 'GET /ops/agency-requests', 'GET /ops/bookings')]);
    return detachDocuments(trx, agentId);
  });
  await Promise.all(documents.map((key) => ctx.files.remove(key)));
}

export async function deleteSuspendedAccount(ctx: Context, agentId: string, forfeit: boolean): Promise<void> {
  if (orNotFound(await findAgent(ctx.db, agentId), 'Agent').status === 'active')
    throw conflict('NOT_SUSPENDED', 'An active agent deletes their own account, in Profile');
  await deleteAccount(ctx, agentId, forfeit);
}
