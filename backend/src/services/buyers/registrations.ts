import type {
  ClientRegistration,
  NewRegistration,
  OwnRegistrationQuery,
  RegistrationQuery,
  StaffRegistration,
} from '@rel/domain/api/buyers';
import { conflict, invalid, orNotFound, TooManyRequests, unauthorized } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { addDays, DAY, istDay, istInstant, later, millis, SECOND } from '@rel/domain/rules/ist';
import {
  DUPLICATE_DAYS,
  PENDING_DAYS,
  REGISTRATIONS_A_DAY,
  VALID_DAYS,
} from '@rel/domain/rules/registrations';
import { maskAllBut } from '@rel/domain/rules/text';
import type { Page } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { lockRow, transact, type Trx } from '../../database';
import { emit } from '../../events';
import {
  type Claim,
  countRegistrationsSince,
  findRegistrationRow,
  hasRivalLead,
  insertRegistration,
  pageRegistrations,
  pageRegistrationsOf,
  readRegistration,
  readRegistrationOfLead,
  type RegistrationRow,
  type SealedRegistration,
} from '../../models/buyers/registrations';
import type { AgentRow } from '../accounts';
import { hideUnverifiedDetails, lockVerifiedProject } from '../projects';
import { changeRegistration, lockClaim } from './claims';

const SHOWN_DIGITS = 4;

function forStaff({ vault }: Context, row: SealedRegistration): StaffRegistration {
  return { ...row, buyer_phone: vault.open(row.buyer_phone) };
}

function forAgent(
  { vault }: Context,
  { agent_name, rejected_before_at, ...row }: SealedRegistration,
): ClientRegistration {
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
  if (items.length)
    await transact(ctx, (trx) => emit(trx, 'registrations.phones_viewed', { registrations: items }));
  return { items: items.map((row) => forStaff(ctx, row)), next_cursor };
}

export function hasLeadInWindow(trx: Trx, claim: Claim, now: string): Promise<boolean> {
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
    await lockVerifiedProject(trx, project_id);
    const { holder, agent, now } = await lockClaim(trx, claim, agent_id);
    if (agent?.status !== 'active') throw unauthorized();
    if (agent.phone === buyer_phone)
      throw invalid('buyer_phone', "This is your own number. Enter your client's");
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
    const registration = await readRegistration(trx, id);
    await emit(trx, 'registration.submitted', { registration });
    return forAgent(ctx, registration);
  });
}

/** Runs `decide` on a registration that is still pending, with its project, claim and agent locked. */
export function decideRegistration(
  ctx: Context,
  id: string,
  decide: (trx: Trx, pending: RegistrationRow, facts: { now: string; agent?: AgentRow }) => Promise<void>,
): Promise<StaffRegistration> {
  return transact(ctx, async (trx) => {
    const row = orNotFound(await findRegistrationRow(trx, id), 'Registration');
    await lockRow(trx, 'projects', row.project_id, 'share');
    const { holder, ...facts } = await lockClaim(trx, row, row.agent_id);
    if (holder?.id !== id || holder.state !== 'pending')
      throw conflict('NOT_PENDING', 'This registration is no longer pending');
    await decide(trx, holder, facts);
    return forStaff(ctx, await readRegistration(trx, id));
  });
}

/** `staff_rejected_at` tells a decision by staff from a duplicate that the service found. */
export function markDuplicate(trx: Trx, id: string, staff_rejected_at?: string): Promise<void> {
  return changeRegistration(trx, id, 'rejected', {
    state: 'rejected_duplicate',
    lapses_at: null,
    staff_rejected_at,
  });
}

export function rejectRegistration(ctx: Context, id: string): Promise<StaffRegistration> {
  return decideRegistration(ctx, id, (trx, _pending, { now }) => markDuplicate(trx, id, now));
}

export function acceptedOn(now: string): Pick<RegistrationRow, 'state' | 'valid_until' | 'lapses_at'> {
  const valid_until = addDays(istDay(now), VALID_DAYS);
  return { state: 'accepted', valid_until, lapses_at: istInstant(addDays(valid_until, 1)) };
}

/** Registers an accepted client at the project of `lead` too. The caller has locked that claim, and found it free. */
export async function extendRegistration(
  trx: Trx,
  fromLeadId: string,
  lead: Claim & { id: string; visit_slot_start: string },
  now: string,
): Promise<void> {
  const { agent_id, buyer_name, phone_sealed, phone_digest } = await readRegistrationOfLead(trx, fromLeadId);
  await checkDailyLimit(trx, agent_id, now);
  const { id } = await insertRegistration(trx, {
    ...{ agent_id, buyer_name, phone_sealed, phone_digest },
    ...acceptedOn(now),
    project_id: lead.project_id,
    expected_visit: istDay(lead.visit_slot_start),
    lead_id: lead.id,
  });
  await emit(trx, 'registration.submitted', { registration: await readRegistration(trx, id) });
}
