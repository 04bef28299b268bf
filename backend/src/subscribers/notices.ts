import { DAY, later } from '@rel/domain/rules/ist';
import {
  type NoticeDetails,
  type NoticeName,
  noticePush,
  NOTICES,
  wordNotice,
} from '@rel/domain/rules/notices';
import { frame, inBatches, publish, type Trx } from '../database';
import type { Listener } from '../events';
import { insertNotices, type NewNotice, queuePushes, readMutedKinds } from '../services/accounts';

/** Puts each notice in its agent's inbox and, unless they muted its kind, rings their phone. */
export async function sendNotice(trx: Trx, ...drafts: NewNotice[]): Promise<void> {
  for (const batch of inBatches(drafts)) {
    const mutedKinds = await readMutedKinds(
      trx,
      batch.map(({ agent_id }) => agent_id),
    );
    const stored = await insertNotices(
      trx,
      batch.filter(({ agent_id }) => mutedKinds.has(agent_id)),
    );
    const sent = stored.map(({ agent_id, ...notice }) => ({
      agent_id,
      notice: wordNotice(notice),
      muted: Boolean(mutedKinds.get(agent_id)?.includes(notice.kind)),
    }));
    await publish(
      trx,
      sent.map(({ agent_id, notice, muted }) => frame(agent_id, 'notice.new', { ...notice, muted })),
    );
    await queuePushes(
      trx,
      sent.flatMap(({ agent_id, notice, muted }) =>
        muted ? [] : [{ agent_id, content: noticePush(notice), expires_at: later(notice.created_at, DAY) }],
      ),
    );
  }
}

/** Whom a notice is for, the lead that it opens, and its details. Without an agent, none is sent. */
export type Addressed<Name extends NoticeName> = {
  agent_id?: string | null;
  lead_id?: string | null;
  details?: NoticeDetails<Name>;
};

export function notify<Event, Name extends NoticeName>(
  template: Name,
  address: (event: Event, trx: Trx) => Addressed<Name> | Promise<Addressed<Name>>,
): Listener<Event> {
  return async (trx, event) => {
    const { agent_id, lead_id, details = {} } = await address(event, trx);
    const notice = { lead_id, template, kind: NOTICES[template].kind, details: JSON.stringify(details) };
    if (agent_id) await sendNotice(trx, { agent_id, ...notice });
  };
}
