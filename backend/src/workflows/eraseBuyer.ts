import { conflict, type FieldProblem, notFound, orNotFound } from '@rel/domain/failure';
import { FINAL_STAGES } from '@rel/domain/rules/bookingStages';
import { NO_NAME } from '@rel/domain/rules/buyers';
import { HIDDEN_PHONE } from '@rel/domain/rules/hiddenPhones';
import { isOpen } from '@rel/domain/rules/stages';
import { firstNameOf } from '@rel/domain/rules/registrations';
import type { Context } from '../context';
import { lockRows, type Rewrite, transact, type Trx } from '../database';
import { emit } from '../events';
import {
  eraseBuyerFromNotices,
  eraseRepliesNaming,
  eraseTexts,
  findAgent,
  nationalNumber,
  redactor,
  REMOVED,
} from '../services/accounts';
import {
  type BookingRow,
  eraseBuyerFromBookings,
  listBookingIdsOfLeads,
  listInvoices,
} from '../services/billing';
import {
  eraseBuyerRows,
  findBuyerRow,
  isPhoneActive,
  listEnquiredNames,
  listIdlePhones,
} from '../services/buyers';
import {
  describeLead,
  eraseBuyerFromLeads,
  type LeadRow,
  listAgentsOfLeads,
  revokeBuyerLinks,
} from '../services/leads';
import { eraseBuyerFromLog, listFormerNames, showPrivacySettings } from '../services/staff';
import { type BuyerRecords, lockBuyerRecords } from './buyerRecords';

const SWEEP_BATCH = 20;

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

async function requireSettled(trx: Trx, leads: LeadRow[], bookings: BookingRow[]): Promise<void> {
  const blockers: FieldProblem[] = [];
  for (const { id, stage } of leads) {
    const unpaid = bookings.some(
      (booking) => booking.lead_id === id && !FINAL_STAGES.includes(booking.stage),
    );
    if (!unpaid && !isOpen(stage)) continue;
    const { name } = (await describeLead(trx, id)).project;
    blockers.push(
      unpaid
        ? { field: 'bookings', message: `The booking at ${name} is neither paid nor cancelled` }
        : { field: 'leads', message: `The lead at ${name} is open. Close it first` },
    );
  }
  if (blockers.length)
    throw conflict(
      'DELETION_BLOCKED',
      'A buyer cannot be erased while they have an open lead or an unpaid booking',
      blockers,
    );
}

/** Every name that they were known by, whole and word by word, and their phone. */
async function redactorsFor(
  trx: Trx,
  { buyers, registrations }: BuyerRecords,
  tags: string[],
): Promise<Record<'anywhere' | 'tagged', Rewrite>> {
  const names = [
    ...buyers.map(({ first_name }) => first_name),
    ...registrations.flatMap(({ buyer_name }) => [buyer_name, firstNameOf(buyer_name)]),
    ...(await listEnquiredNames(trx, idsOf(buyers))),
    ...(await listFormerNames(trx, idsOf(buyers))),
  ].filter((name) => name !== NO_NAME && name !== REMOVED);
  const words = names.flatMap((name) => name.replaceAll(HIDDEN_PHONE, '').match(/[\p{L}\p{M}]{3,}/gu) ?? []);
  const phones = [...buyers, ...registrations].map((row) =>
    nationalNumber(trx.ctx.vault.open(row.phone_sealed)),
  );
  const withTags = [...new Set(names)]
    .sort((a, b) => b.length - a.length)
    .flatMap((name) => tags.map((tag) => ({ name, tag })));
  return {
    anywhere: redactor({ phrases: [...names, ...words], codes: phones.filter(Boolean) }),
    tagged: (text) =>
      withTags.reduce(
        (rest, { name, tag }) => rest.replaceAll(`${name} (${tag})`, `${REMOVED} (${tag})`),
        text,
      ),
  };
}

/** Gives the keys of the files to remove once it has committed. */
async function erasePhone(trx: Trx, phoneDigest: string, records: BuyerRecords): Promise<string[]> {
  const { vault } = trx.ctx;
  const { buyers, registrations, leadIds } = records;
  const leads = await lockRows(trx, 'leads', leadIds);
  const bookings = await lockRows(trx, 'bookings', await listBookingIdsOfLeads(trx, leadIds));
  await requireSettled(trx, leads, bookings);

  const references = buyers.map(({ masked_ref }) => masked_ref);
  const tags = [...references, ...registrations.map(({ id }) => id.slice(0, 8))];
  const redact = await redactorsFor(trx, records, tags);
  const invoices = await listInvoices(trx, idsOf(bookings));
  const agentIds = [
    ...new Set([...(await listAgentsOfLeads(trx, leadIds)), ...registrations.map((row) => row.agent_id)]),
  ];
  const agentDigests: string[] = [];
  for (const id of agentIds) agentDigests.push(vault.digest((await findAgent(trx, id))?.phone ?? id));
  const projectIds = [...leads, ...registrations].map(({ project_id }) => project_id);

  await eraseBuyerFromLeads(trx, leadIds, redact.anywhere);
  await revokeBuyerLinks(trx, leadIds);
  await eraseTexts(trx, phoneDigest, leadIds);
  await eraseBuyerFromBookings(trx, idsOf(bookings), redact.anywhere);
  await eraseBuyerFromNotices(trx, { agentIds, leadIds, projectIds }, redact.anywhere, REMOVED);
  await eraseBuyerFromLog(
    trx,
    { ids: idsOf([...buyers, ...registrations, ...leads, ...bookings, ...invoices]), tags },
    redact,
  );
  await eraseRepliesNaming(trx, phoneDigest, agentDigests);
  await eraseBuyerRows(
    trx,
    { buyerIds: idsOf(buyers), registrationIds: idsOf(registrations) },
    { name: REMOVED, phone_sealed: vault.seal('') },
  );
  await emit(trx, 'buyer.erased', { references, agentIds });
  return bookings.flatMap(({ document_key }) => document_key ?? []);
}

async function removeFiles({ files }: Context, keys: string[]): Promise<void> {
  for (const key of keys) await files.remove(key);
}

/** Erases the person: also the registrations and own clients that have their phone. */
export async function eraseBuyer(ctx: Context, id: string): Promise<void> {
  const keys = await transact(ctx, async (trx) => {
    const { phone_digest } = orNotFound(await findBuyerRow(trx, id), 'Buyer');
    const records = await lockBuyerRecords(trx, phone_digest);
    if (!records.buyers.some((buyer) => buyer.id === id && !buyer.erased_at)) throw notFound('Buyer');
    return erasePhone(trx, phone_digest, records);
  });
  await removeFiles(ctx, keys);
}

/** Keeps the privacy notice's promise of how long. True if more may be waiting. */
export async function eraseIdleBuyers(ctx: Context): Promise<boolean> {
  const { retention_months: months } = await showPrivacySettings(ctx);
  const phones = await listIdlePhones(ctx.db, months, SWEEP_BATCH);
  for (const digest of phones) {
    const keys = await transact(ctx, async (trx) => {
      const records = await lockBuyerRecords(trx, digest);
      return (await isPhoneActive(trx, digest, months)) ? [] : erasePhone(trx, digest, records);
    });
    await removeFiles(ctx, keys);
  }
  return phones.length === SWEEP_BATCH;
}
