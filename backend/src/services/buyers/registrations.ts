import type {
  ClientRegistration,
  NewRegistration,
  OwnRegistrationQuery,
  RegistrationQuery,
  StaffRegistration,
} from '@rel/domain/api/buyers';
import { conflict, invalid, notFound, TooManyRequests, unauthorized } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import {
  addDays,
  DAY,
  formatIstDate,
  istDay,
  istInstant,
  later,
  millis,
  SECOND,
} from '@rel/domain/rules/ist';
import {
  DUPLICATE_DAYS,
  firstNameOf,
  PENDING_DAYS,
  REGISTRATIONS_A_DAY,
  VALID_DAYS,
} from '@rel/domain/rules/registrations';
import { maskAllBut } from '@rel/domain/rules/text';
import type { Page } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { publish, STAFF, stale, transact, type Trx } from '../../database';
import { insertOwnClient } from '../../models/buyers/buyers';
import {
  type Claim,
  countRegistrationsSince,
  expirePendingOf,
  findRegistrationRow,
  hasRivalLead,
  insertRegistration,
  pageRegistrations,
  pageRegistrationsOf,
  type ProjectTerms,
  readRegistration,
  type RegistrationRow,
  type SealedRegistration,
  updateRegistration,
} from '../../models/buyers/registrations';
import { lockAgent } from '../accounts';
import { openLead } from '../leads';
import { hideUnverifiedDetails } from '../projects';
import { announceOutcome, fixEstimate, holdVerifiedProject, settleClaim } from './claims';

const SHOWN_DIGITS = 4;

function forStaff({ vault }: Context, row: SealedRegistration): StaffRegistration {
  return { ...row, buyer_phone: vault.open(row.buyer_phone) };
}

function forAgent({ vault }: Context, { agent_name, ...row }: SealedRegistration): ClientRegistration {
  return { ...row, buyer_phone: maskAllBut(vault.open(row.buyer_phone), SHOWN_DIGITS) };
}

export async function listOwnRegistrations(
  ctx: Context,
  agentId: string,
  query: OwnRegistrationQuery,
): Promise<Page<ClientRegistration>> {
  const { items, next_cursor } = await pageRegistrationsOf(ctx.db, agentId, query);
  const shown = items.map((row) => hideUnverifiedDetails(ctx.db, agentId, forAgent(ctx, row)));
  return { items: await Promise.all(shown), next_cursor };
}

export async function listRegistrations(
  ctx: Context,
  query: RegistrationQuery,
): Promise<Page<StaffRegistration>> {
  const { items, next_cursor } = await pageRegistrations(ctx.db, query);
  return { items: items.map((row) => forStaff(ctx, row)), next_cursor };
}

function hasLeadInWindow(trx: Trx, claim: Claim, now: string): Promise<boolean> {
  return hasRivalLead(trx, claim, istInstant(addDays(istDay(now), -DUPLICATE_DAYS)));
}

async function checkDailyLimit(trx: Trx, agentId: string, now: string): Promise<void> {
  const dayStart = istInstant(istDay(now));
  if ((await countRegistrationsSince(trx, agentId, dayStart)) < REGISTRATIONS_A_DAY) return;
  throw new TooManyRequests(
    `You can register ${REGISTRATIONS_A_DAY} clients a day. Try again tomorrow`,
    Math.ceil((millis(dayStart) + DAY - millis(now)) / SECOND),
  );
}

export function registerClient(
  ctx: Context,
  agent_id: string,
  form: NewRegistration,
): Promise<ClientRegistration> {
  const { buyer_name, buyer_phone, project_id, expected_visit } = form;
  const claim = { phone_digest: ctx.vault.digest(buyer_phone), project_id };
  return transact(ctx, async (trx) => {
    if ((await lockAgent(trx, agent_id))?.status !== 'active') throw unauthorized();
    await holdVerifiedProject(trx, project_id);
    const { holder, now } = await settleClaim(ctx, trx, claim);
    if (expected_visit < istDay(now)) throw invalid('expected_visit', 'Choose today or a later day');
    await checkDailyLimit(trx, agent_id, now);

    const duplicate = holder || (await hasLeadInWindow(trx, claim, now));
    const { id } = await insertRegistration(trx, {
      ...claim,
      agent_id,
      buyer_name: hidePhones(buyer_name, buyer_phone),
      expected_visit,
      phone_sealed: ctx.vault.seal(buyer_phone),
      state: duplicate ? 'rejected_duplicate' : 'pending',
      lapses_at: duplicate ? null : later(now, PENDING_DAYS * DAY),
    });
    await publish(trx, [
      stale(agent_id, 'GET /registrations'),
      stale(STAFF, 'GET /ops/registrations', 'GET /ops/waiting'),
    ]);
    return forAgent(ctx, await readRegistration(trx, id));
  });
}

/** Runs `decide` on a registration that is still pending, with its agent and claim held. */
function decidePending(
  ctx: Context,
  id: string,
  decide: (trx: Trx, pending: RegistrationRow, facts: { now: string; agentActive: boolean }) => Promise<void>,
): Promise<StaffRegistration> {
  return transact(ctx, async (trx) => {
    const row = await findRegistrationRow(trx, id);
    if (!row) throw notFound('Registration');
    const agent = await lockAgent(trx, row.agent_id);
    const { holder, now } = await settleClaim(ctx, trx, row);
    if (holder?.id !== id || holder.state !== 'pending')
      throw conflict('NOT_PENDING', 'This registration is no longer pending');
    await decide(trx, holder, { now, agentActive: agent?.status === 'active' });
    return forStaff(ctx, await readRegistration(trx, id));
  });
}

async function markDuplicate(ctx: Context, trx: Trx, id: string): Promise<void> {
  await updateRegistration(trx, id, { state: 'rejected_duplicate', lapses_at: null });
  await announceOutcome(ctx, trx, id, 'Registration rejected', 'this client is already registered there.');
}

/** A sold-out configuration counts only where all are. */
function cheapestUnit({ name, configurations }: ProjectTerms): ProjectTerms['configurations'][number] {
  const [unit] = [...configurations].sort((a, b) => +a.sold_out - +b.sold_out || a.price_min - b.price_min);
  if (!unit) throw conflict('CONFIGURATION_MISSING', `${name} has no configuration`);
  return unit;
}

export function acceptRegistration(ctx: Context, id: string): Promise<StaffRegistration> {
  return decidePending(ctx, id, async (trx, pending, { now, agentActive }) => {
    if (!agentActive) throw conflict('AGENT_SUSPENDED', 'This agent is suspended');
    const { agent_id, project_id, phone_sealed, phone_digest, expected_visit } = pending;
    const project = await holdVerifiedProject(trx, project_id);
    if (await hasLeadInWindow(trx, pending, now)) return markDuplicate(ctx, trx, id);

    const first_name = firstNameOf(pending.buyer_name);
    const buyer = await insertOwnClient(trx, { first_name, phone_sealed, phone_digest });
    const lead = await openLead(ctx, trx, {
      ...fixEstimate(project, cheapestUnit(project)),
      agent_id,
      project_id,
      phone_digest,
      buyer_id: buyer.id,
      source: 'agent_own',
      stage: 'locked',
      all_day: true,
      visit_slot_start: istInstant(expected_visit),
      visit_slot_end: istInstant(addDays(expected_visit, 1)),
    });
    const valid_until = addDays(istDay(now), VALID_DAYS);
    const lapses_at = istInstant(addDays(valid_until, 1));
    await updateRegistration(trx, id, { state: 'accepted', valid_until, lapses_at, lead_id: lead.id });
    await announceOutcome(
      ctx,
      trx,
      id,
      'Registration accepted',
      `yours until ${formatIstDate(valid_until)}.`,
    );
  });
}

export function rejectRegistration(ctx: Context, id: string): Promise<StaffRegistration> {
  return decidePending(ctx, id, (trx) => markDuplicate(ctx, trx, id));
}

/** For an agent who is being deleted, and whom the caller has locked. */
export async function expireRegistrationsOf(trx: Trx, agentId: string): Promise<void> {
  await expirePendingOf(trx, agentId);
  await publish(trx, [stale(STAFF, 'GET /ops/registrations', 'GET /ops/waiting')]);
}
