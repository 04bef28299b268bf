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
  ctx: Context,
  trx: Trx,
  sms: Sms,
  terms: { lead_id: string; expires_at: string },
): Promise<void> {
  await insertDeliveries(trx, [
    { channel: 'sms', payload_sealed: ctx.vault.seal(JSON.stringify(sms)), ...terms },
  ]);
  await publish(trx, [signal('sms.queued')]);
}

/** One push for each device of each agent, sent like `queueSms`. */
export async function queuePushes(ctx: Context, trx: Trx, requests: PushRequest[]): Promise<void> {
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
        payload_sealed: ctx.vault.seal(JSON.stringify({ ...content, token, platform })),
      })),
  );
  await insertDeliveries(trx, rows);
  await publish(trx, [signal('push.queued')]);
}

async function attempt(ctx: Context, delivery: Delivery): Promise<void> {
  const ttl_seconds = Math.ceil((millis(delivery.expires_at) - millis(delivery.now)) / SECOND);
  const payload = JSON.parse(ctx.vault.open(delivery.payload_sealed)) as Sms & Push;
  try {
    if (ttl_seconds <= 0) ctx.log.warn('delivery given up', { channel: delivery.channel });
    else if (delivery.channel === 'sms') await ctx.sms.send(payload.to, payload.text);
    else await ctx.push.send({ ...payload, ttl_seconds });
  } catch (error) {
    return void ctx.log.warn('delivery failed', { channel: delivery.channel, ...describeError(error) });
  }
  await deleteDelivery(ctx.db, delivery.id);
}

/** True when more may be due. */
export async function sendDueDeliveries(ctx: Context, channel: Delivery['channel']): Promise<boolean> {
  const due = await claimDeliveries(ctx.db, channel, BATCH);
  await Promise.all(due.map((delivery) => attempt(ctx, delivery)));
  return due.length === BATCH;
}
