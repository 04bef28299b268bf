import { conflict, type FieldProblem, notFound } from '@rel/domain/failure';
import { UNPAID_STATES } from '@rel/domain/rules/bookingStages';
import { rupees } from '@rel/domain/rules/money';
import { firstNameOf } from '@rel/domain/rules/registrations';
import type { Context } from '../context';
import { advisoryLock, deleteFrames, type Rewrite, transact, type Trx } from '../database';
import { emit } from '../events';
import {
  type AgentRow,
  endSessions,
  eraseAgentRow,
  eraseNotices,
  eraseRequestsOf,
  eraseTexts,
  lockAgent,
  nationalNumber,
  redactor,
  REMOVED,
  tidyAgency,
} from '../services/accounts';
import {
  anonymiseBilling,
  cancelLockedBooking,
  currentPayee,
  type JoinedBooking,
  listInvoices,
  listInvoicesOfAgent,
  listUnsettledBookings,
  lockBooking,
  openPayee,
} from '../services/billing';
import { eraseRegistrations } from '../services/buyers';
import { listHeldLeads, listLeadsEverHeld, redactLeads, revokeBuyerLinks } from '../services/leads';
import { deleteSavedProjects } from '../services/projects';
import { eraseTurns, removeFromQueue } from '../services/queue';
import { listLoggedNames, redactLog } from '../services/staff';
import { deleteProgress } from '../services/training';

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
      message: `The lead ${buyer.first_name} at ${project.name} is open. It must be booked, lost or released first`,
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
      'An account cannot be deleted while it has an open lead or an unpaid invoice',
      blockers,
    );
  if (forfeit || !bookings.length) return bookings;
  const owed = bookings.reduce((sum, { commission }) => sum + commission, 0);
  throw conflict(
    'FORFEIT_NEEDED',
    `Deleting now gives up ${rupees(owed)} of commission that is not invoiced. Confirm to go on`,
    bookings.map(({ buyer, project, commission }) => ({
      field: 'bookings',
      message: `${rupees(commission)} on ${buyer.first_name}'s booking at ${project.name}`,
    })),
  );
}

/**
 * Their details as they are now, and as each of their invoices had them. One word of a name is not taken
 * out of other people's text, where it is as likely to be a buyer's.
 */
async function redactorsFor(
  trx: Trx,
  agent: AgentRow,
  phone: string,
): Promise<Record<'anywhere' | 'ownChat' | 'staffLog', Rewrite>> {
  const invoices = await listInvoicesOfAgent(trx, agent.id);
  const payees = [
    currentPayee(trx.ctx, agent),
    ...invoices.flatMap((invoice) => openPayee(trx.ctx, invoice) ?? []),
  ];
  const names = [...payees.map(({ name }) => name), ...(await listLoggedNames(trx, agent.id))];
  const addresses = payees.flatMap(({ address }) => address ?? []);
  const codes = payees.flatMap(({ pan, bank_ifsc, bank_account, gst_number }) => [
    pan,
    bank_ifsc,
    bank_account,
    gst_number ?? pan,
  ]);
  const removing = (words: string[]): Rewrite =>
    redactor({ phrases: [...words, ...addresses], codes: [nationalNumber(phone), ...codes] });
  return {
    anywhere: removing(names.filter((name) => /\S[\s.]+\S/.test(name))),
    ownChat: removing(names.map(firstNameOf)),
    staffLog: removing(names),
  };
}

/** Staff pass `onlyIf`, since an active agent deletes their own account. */
export function deleteAccount(
  ctx: Context,
  agent_id: string,
  forfeit: boolean,
  onlyIf?: 'suspended',
): Promise<void> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'agency list');
    // An accept needs this lock too, so no lead can become theirs after the check.
    const agent = await lockAgent(trx, agent_id);
    if (!agent?.phone) throw notFound('Agent');
    if (onlyIf && agent.status !== onlyIf)
      throw conflict('NOT_SUSPENDED', 'An active agent deletes their own account, in Profile');
    await removeFromQueue(trx, agent_id);
    await endSessions(trx, 'phone', agent.phone);
    for (const { id } of await checkDeletable(trx, agent_id, forfeit))
      await cancelLockedBooking(trx, await lockBooking(trx, id), FORFEITED);

    const redact = await redactorsFor(trx, agent, agent.phone);
    const phoneDigest = ctx.vault.digest(agent.phone);
    const leads = await listLeadsEverHeld(trx, agent_id);
    const leadIds = leads.map(({ id }) => id);
    await redactLeads(trx, { id: agent_id, phoneDigest }, leadIds, redact);
    // Nobody would read what their booked buyers wrote. A released lead's link is its new agent's.
    const stillTheirs = leads.flatMap(({ id, still_theirs }) => (still_theirs ? [id] : []));
    await revokeBuyerLinks(trx, stillTheirs);
    await eraseTexts(trx, phoneDigest, stillTheirs);
    await eraseRegistrations(
      trx,
      agent_id,
      { digest: phoneDigest, sealedBlank: ctx.vault.seal(''), name: REMOVED },
      redact.anywhere,
    );
    await anonymiseBilling(trx, agent_id, redact.anywhere);
    await eraseNotices(trx, agent_id, leadIds, redact.anywhere);
    await redactLog(trx, agent_id, redact.staffLog);
    await eraseTurns(trx, agent_id);
    await deleteSavedProjects(trx, agent_id);
    await deleteProgress(trx, agent_id);
    await deleteFrames(trx, agent_id, leadIds);
    await eraseRequestsOf(trx, phoneDigest);
    await eraseAgentRow(trx, agent_id, phoneDigest);
    const agency = agent.agency_id ? await tidyAgency(trx, agent.agency_id, agent) : undefined;
    await emit(trx, 'agent.deleted', { agent_id, agency });
  });
}
