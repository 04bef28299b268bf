import type { Payee } from '@rel/domain/api/billing';
import type { PayeeChecks } from '@rel/domain/api/payouts';
import { orNotFound } from '@rel/domain/failure';
import { DAY, later } from '@rel/domain/rules/ist';
import { panProblem } from '@rel/domain/rules/pan';
import type { Context, TrxContext } from '../../context';
import { type Db, inBatches, type Trx } from '../../database';
import type { InvoiceRow } from '../../models/billing/invoices';
import {
  findHolders,
  type Holders,
  listAgentsWithoutDigests,
  listInvoicesWithoutDigests,
  listPayeeChanges,
  type PayeeDigests,
  type SealedPayee,
  writeInvoiceDigests,
  writePayeeDigests,
} from '../../models/billing/payees';
import { findAgent } from '../accounts';

const CHANGE_IS_RECENT_FOR = 7 * DAY;
const BANK_CODE_LENGTH = 4;
const BATCH_SIZE = 2000;

/** Null once the agent has deleted their account. */
export function openPayee(ctx: TrxContext, invoice: Pick<InvoiceRow, 'payee_sealed'>): Payee | null {
  return invoice.payee_sealed ? (JSON.parse(ctx.vault.open(invoice.payee_sealed)) as Payee) : null;
}

/** The agent as their profile has them today. Only an invoice adds a GST number and an address. */
export function currentPayee(ctx: TrxContext, agent: SealedPayee): Payee {
  return {
    name: agent.name,
    pan: ctx.vault.open(agent.pan_sealed),
    bank_ifsc: agent.bank_ifsc,
    bank_account: ctx.vault.open(agent.bank_account_sealed),
    gst_number: null,
    address: null,
  };
}

/** An account is the same under any branch of its bank, and with or without its leading zeros. */
export function digestPayee({ vault }: TrxContext, { pan, bank_ifsc, bank_account }: Payee): PayeeDigests {
  return {
    pan_digest: vault.digest(`pan ${pan}`),
    account_digest: vault.digest(
      `account ${bank_ifsc.slice(0, BANK_CODE_LENGTH)} ${bank_account.replace(/^0+/, '')}`,
    ),
  };
}

/** After an agent joins or edits their profile. */
export async function notePayee(trx: Trx, agentId: string): Promise<void> {
  const agent = orNotFound(await findAgent(trx, agentId), 'Agent');
  await writePayeeDigests(trx, [{ id: agentId, ...digestPayee(trx.ctx, currentPayee(trx.ctx, agent)) }]);
}

/** At start, for rows from 0.1.0. A migration cannot do it, since it has no key. */
export async function fillPayeeDigests(ctx: Context): Promise<void> {
  for (const agents of inBatches(await listAgentsWithoutDigests(ctx.db)))
    await writePayeeDigests(
      ctx.db,
      agents.map((agent) => ({ id: agent.id, ...digestPayee(ctx, currentPayee(ctx, agent)) })),
    );
  for (let invoices; (invoices = await listInvoicesWithoutDigests(ctx.db, BATCH_SIZE)).length;)
    await writeInvoiceDigests(
      ctx.db,
      invoices.map((invoice) => ({ id: invoice.id, ...digestPayee(ctx, openPayee(ctx, invoice) as Payee) })),
    );
}

/** Reads what is known about these invoices' payees, and returns a function that gives each one's checks. */
export async function checkPayees(
  ctx: TrxContext,
  db: Db,
  invoices: InvoiceRow[],
  now: string,
): Promise<(invoice: InvoiceRow) => PayeeChecks> {
  const holdersOf = (column: keyof PayeeDigests): Promise<Map<string, Holders>> =>
    findHolders(db, column, [...new Set(invoices.flatMap((invoice) => invoice[column] ?? []))]);
  const holders = { pan: await holdersOf('pan_digest'), account: await holdersOf('account_digest') };
  const profiles = await listPayeeChanges(
    db,
    invoices.map(({ agent_id }) => agent_id),
  );
  const changes = new Map(profiles.map((profile) => [profile.agent_id, profile]));
  const recently = later(now, -CHANGE_IS_RECENT_FOR);

  function check(invoice: InvoiceRow, detail: keyof PayeeChecks): PayeeChecks['account'] {
    const { count = 1, first = [] } = holders[detail].get(invoice[`${detail}_digest`] ?? '') ?? {};
    const changedAt = changes.get(invoice.agent_id)?.[`${detail}_changed_at`];
    return {
      shared_with: count - 1,
      names: first.flatMap(({ id, name }) => (id === invoice.agent_id ? [] : [name])),
      changed_at: changedAt && changedAt > recently ? changedAt : null,
    };
  }

  return (invoice) => ({
    pan: { ...check(invoice, 'pan'), valid: !panProblem(openPayee(ctx, invoice)?.pan ?? '') },
    account: check(invoice, 'account'),
  });
}
