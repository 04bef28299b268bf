import type { Reply } from '@rel/domain/api/contract';
import { conflict, type Failure, invalid, unauthorized } from '@rel/domain/failure';
import { approxDriveMinutes, type Point } from '@rel/domain/rules/geo';
import { MAX_DRIVE_MINUTES } from '@rel/domain/rules/queue';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { publish, signal, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { insertRechecks } from '../../models/queue/dispatches';
import { findPendingOffers } from '../../models/queue/offers';
import {
  nearestVerifiedProject,
  readQueueRow,
  writeLocation,
  writeQueueEntry,
} from '../../models/queue/positions';
import { hasSession, lockAgent } from '../accounts';
import { DriveTimes } from './driveTimes';
import { refreshOfferHours } from './offerHours';
import { recordAnswer, stateNow } from './offers';
import { listOffers } from './offerViews';
import { leaveQueue } from './withdrawals';

/** An agent on one of their devices. */
interface AgentDevice {
  agent_id: string;
  session_id: string;
}

interface SwitchRequest {
  taking_leads: boolean;
  location?: Point;
  reason?: 'location_revoked';
}

const notReporting = (): Failure => conflict('NOT_REPORTING', 'This device does not report your location');

/** The router is asked only where the straight line says no, since roads can be faster than 25 km/h. */
async function hasProjectInReach(ctx: Context, city: string, from: Point): Promise<boolean> {
  const to = await nearestVerifiedProject(ctx.db, city, from);
  if (!to) return false;
  if (approxDriveMinutes(from, to) <= MAX_DRIVE_MINUTES) return true;
  const times = new DriveTimes(ctx.routing);
  if (!times.lookUp({ from, to })) await times.learn([{ from, to }]);
  return (times.lookUp({ from, to })?.drive_minutes ?? Infinity) <= MAX_DRIVE_MINUTES;
}

export async function describeQueueStatus(ctx: Context, device: AgentDevice): Promise<QueueStatus> {
  const {
    city,
    last_lat: lat,
    last_lng: lng,
    last_located_at: at,
    located_by,
    ...status
  } = await readQueueRow(ctx.db, device.agent_id);
  const last_location = lat !== null && lng !== null && at ? { lat, lng, at } : null;
  const project_in_reach = last_location && (await hasProjectInReach(ctx, city, last_location));
  return { ...status, last_location, located_here: located_by === device.session_id, project_in_reach };
}

async function switchOn(
  trx: Trx,
  { agent_id: agentId, session_id }: AgentDevice,
  { location }: SwitchRequest,
): Promise<void> {
  const agent = await lockAgent(trx, agentId);
  // A suspension or sign-out may have overtaken this request.
  if (agent?.status !== 'active' || !agent.phone || !(await hasSession(trx, agent.phone)))
    throw unauthorized();
  if (!location && !agent.taking_leads) throw invalid('location', 'Share your location to take leads');
  await writeQueueEntry(trx, agentId, location && { ...location, session_id });
  if (agent.offer_hours ?? agent.hours_check_at) await refreshOfferHours(trx, agentId);
  await insertRechecks(trx, [agentId]);
  await emit(trx, 'queue.joined', { agent_id: agentId });
}

async function switchOff(
  trx: Trx,
  { agent_id: agentId, session_id }: AgentDevice,
  { reason }: SwitchRequest,
): Promise<void> {
  const agent = await lockAgent(trx, agentId);
  // Another device may have taken over while this one was asleep.
  if (reason === 'location_revoked' && agent?.located_by !== session_id) throw notReporting();
  const [offer] = await findPendingOffers(trx, 'agent_id', [agentId]);
  if (offer && stateNow(offer) === 'pending') await recordAnswer(trx, offer, 'declined', 'switched_off');
  await leaveQueue(trx, agentId, reason ?? 'by_agent');
}

export async function setTakingLeads(
  ctx: Context,
  device: AgentDevice,
  request: SwitchRequest,
): Promise<QueueStatus> {
  await transact(ctx, (trx) => (request.taking_leads ? switchOn : switchOff)(trx, device, request));
  return describeQueueStatus(ctx, device);
}

export async function reportLocation(
  ctx: Context,
  { agent_id, session_id }: AgentDevice,
  { routine = false, ...point }: Point & { routine?: boolean },
): Promise<Reply<'PUT /me/location'>> {
  const written = await writeLocation(ctx.db, agent_id, { ...point, session_id }, routine);
  if (!written && routine) throw notReporting();
  if (!written) throw conflict('NOT_TAKING_LEADS', 'A location is kept only while you are taking leads');
  if (written.taken_over) await transact(ctx, (trx) => emit(trx, 'queue.device_changed', { agent_id }));
  if (written.any_lead_waiting) await publish(ctx.db, [signal('dispatch.wanted')]);
  const [offer = null] = written.has_offer
    ? (await listOffers(ctx, agent_id, { state: 'pending', limit: 1 })).items
    : [];
  return { ...point, at: written.at, offer };
}
