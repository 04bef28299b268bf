import { millis, SECOND } from '@rel/domain/rules/ist';
import type { PushContent } from '@rel/domain/rules/pushes';
import { describeError } from '../../config/log';
import type { Context } from '../../context';
import { publish, signal, type Trx } from '../../database';
import type { Push } from '../../gateways/push';
import {
  claimDeliveries,
  deleteDelivery,
  type Delivery,
  insertDeliveries,
} from '../../models/accounts/deliveries';
import { findDevices } from '../../models/accounts/sessions';

const BATCH = 50;
/** Bounds the open connections to a server that hangs. */
const MAX_SENDS = 1000;

interface Sms {
  to: string;
  text: string;
}

export interface PushRequest {
  agent_id: string;
  content: PushContent;
  expires_at: string;
}

/** Sent after the transaction commits, and tried again until it expires. */
export async function queueSms(
  trx: Trx,
  sms: Sms,
  terms: { lead_id: string; expires_at: string },
): Promise<void> {
  await insertDeliveries(trx, [
    { channel: 'sms', payload_sealed: trx.ctx.vault.seal(JSON.stringify(sms)), ...terms },
  ]);
  await publish(trx, [signal('sms.queued')]);
}

/** One push for each device of each agent, sent like `queueSms`. */
export async function queuePushes(trx: Trx, requests: PushRequest[]): Promise<void> {
  if (!requests.length) return;
  const devices = await findDevices(
    trx,
    requests.map(({ agent_id }) => agent_id),
  );
  if (!devices.length) return;
  const rows = requests.flatMap(({ agent_id, content, expires_at }) =>
    devices
      .filter((device) => device.agent_id === agent_id)
      .map(({ session_id, token, platform }) => ({
        channel: 'push' as const,
        session_id,
        expires_at,
        payload_sealed: trx.ctx.vault.seal(JSON.stringify({ ...content, token, platform })),
      })),
  );
  await insertDeliveries(trx, rows);
  await publish(trx, [signal('push.queued')]);
}

async function attempt(
  ctx: Context,
  { id, channel, expires_at, now, payload_sealed }: Delivery,
): Promise<void> {
  const ttl_seconds = Math.ceil((millis(expires_at) - millis(now)) / SECOND);
  try {
    const payload = JSON.parse(ctx.vault.open(payload_sealed)) as Sms & Push;
    if (ttl_seconds <= 0) ctx.log.warn('delivery given up', { channel });
    else if (channel === 'sms') await ctx.sms.send(payload.to, payload.text);
    else await ctx.push.send({ ...payload, ttl_seconds });
    await deleteDelivery(ctx.db, id);
  } catch (error) {
    ctx.log.warn('delivery failed', { channel, ...describeError(error) });
  }
}

/** Starts the sends that are due and keeps them in `sending`, so that none waits for another. True when more may be due. */
export async function startDueDeliveries(
  ctx: Context,
  channel: Delivery['channel'],
  sending: Map<number, Promise<unknown>>,
): Promise<boolean> {
  if (sending.size >= MAX_SENDS) await Promise.race(sending.values());
  const due = await claimDeliveries(ctx.db, channel, BATCH, [...sending.keys()]);
  for (const delivery of due)
    sending.set(
      delivery.id,
      attempt(ctx, delivery).then(() => sending.delete(delivery.id)),
    );
  return due.length === BATCH;
}
