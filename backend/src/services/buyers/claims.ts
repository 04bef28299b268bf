import { conflict, notFound } from '@rel/domain/failure';
import { estimateEarning } from '@rel/domain/rules/money';
import { PENDING_DAYS, VALID_DAYS } from '@rel/domain/rules/registrations';
import { OPEN_STAGES } from '@rel/domain/rules/stages';
import type { Context } from '../../context';
import { advisoryLock, publish, readClock, STAFF, stale, transact, type Trx } from '../../database';
import {
  type Claim,
  hasStandingBooking,
  holdProject,
  listLapsedClaims,
  lockHolder,
  type ProjectTerms,
  readRegistration,
  type RegistrationRow,
  updateRegistration,
} from '../../models/buyers/registrations';
import { notify } from '../accounts';
import { lockLead, moveLead, type NewLead } from '../leads';
import type { StoredConfiguration } from '../projects';

const SWEEP_BATCH = 100;

export async function holdVerifiedProject(trx: Trx, id: string): Promise<ProjectTerms> {
  const project = await holdProject(trx, id);
  if (!project) throw notFound('Project');
  if (!project.verified) throw conflict('PROJECT_NOT_VERIFIED', 'This project is not verified');
  return project;
}

export function fixEstimate(
  { commission_bp }: ProjectTerms,
  { type, price_min, price_max }: StoredConfiguration,
): Pick<NewLead, 'est_earning' | 'earning_basis'> {
  return {
    est_earning: estimateEarning({ price_min, price_max }, commission_bp),
    earning_basis: JSON.stringify({ type, price_min, price_max, commission_bp }),
  };
}

/** Tells the agent, and the console, what became of a registration. */
export async function announceOutcome(
  ctx: Context,
  trx: Trx,
  id: string,
  title: string,
  detail: string,
): Promise<void> {
  const { agent_id, lead_id, buyer_name, project } = await readRegistration(trx, id);
  const body = `${buyer_name} at ${project.name}: ${detail}`;
  await notify(ctx, trx, { agent_id, lead_id, kind: 'registration', title, body });
  await publish(trx, [
    stale(agent_id, 'GET /registrations'),
    stale(STAFF, 'GET /ops/registrations', 'GET /ops/waiting'),
  ]);
}

async function lapse(ctx: Context, trx: Trx, { id, lead_id }: RegistrationRow): Promise<void> {
  const lead = lead_id ? await lockLead(trx, lead_id) : undefined;
  if (lead && (await hasStandingBooking(trx, lead.id)))
    return updateRegistration(trx, id, { lapses_at: null });
  await updateRegistration(trx, id, { state: 'expired', lapses_at: null });
  if (lead && OPEN_STAGES.some((stage) => stage === lead.stage))
    await moveLead(ctx, trx, lead, { stage: 'lost', lost_reason: 'The registration expired' });
  const cause = lead ? `no booking in ${VALID_DAYS} days` : `not decided in ${PENDING_DAYS} days`;
  await announceOutcome(ctx, trx, id, 'Registration expired', `${cause}. You can register them again.`);
}

/**
 * Makes visits and registrations for one phone and project take turns, and gives the registration that
 * holds them. One whose time is up is expired here, so that no answer depends on the sweep.
 */
export async function settleClaim(
  ctx: Context,
  trx: Trx,
  claim: Claim,
): Promise<{ holder: RegistrationRow | undefined; now: string }> {
  await advisoryLock(trx, 'claim', `${claim.phone_digest} ${claim.project_id}`);
  const holder = await lockHolder(trx, claim);
  const now = await readClock(trx);
  if (!holder?.lapses_at || now < holder.lapses_at) return { holder, now };
  await lapse(ctx, trx, holder);
  return { holder: undefined, now };
}

/** True if more may be waiting. */
export async function sweepLapsedRegistrations(ctx: Context): Promise<boolean> {
  const claims = await listLapsedClaims(ctx.db, SWEEP_BATCH);
  for (const claim of claims) await transact(ctx, (trx) => settleClaim(ctx, trx, claim));
  return claims.length === SWEEP_BATCH;
}
