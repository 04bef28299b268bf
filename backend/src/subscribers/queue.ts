import { publish, signal, type Trx } from '../database';
import { onEach, type Subscriber } from '../events';
import { LEAD_CHANGES } from '../services/leads';
import {
  deleteDispatch,
  insertRechecks,
  openDispatch,
  pauseLeadsAt,
  removeFromQueue,
  wakeLeadsAt,
} from '../services/queue';

const wakeDispatcher = (trx: Trx): Promise<void> => publish(trx, [signal('dispatch.wanted')]);

/** Keeps the queue in step with leads, projects and accounts, so that no change can strand a lead. */
export const queueSubscriber: Subscriber = {
  ...onEach(LEAD_CHANGES, async (trx, { lead, before }) => {
    if (lead.stage === 'offered') await openDispatch(trx, lead.id);
    else if (before?.stage === 'offered') await deleteDispatch(trx, lead.id);
    // The visit's slot is free again, so a waiting lead may now fit its agent.
    if (before?.stage === 'locked' && before.agent_id) await insertRechecks(trx, [before.agent_id]);
    await wakeDispatcher(trx);
  }),
  ...onEach(
    [
      'queue.joined',
      'queue.left',
      'offer.answered',
      'offer.withdrawn',
      'offers.expired',
      'offer.miss_cancelled',
    ],
    (trx) => publish(trx, [signal('dispatch.wanted'), signal('queue.moved')]),
  ),
  'dispatch.resumed': (trx) => wakeDispatcher(trx),
  'agent.signed_out': (trx, { agent_id }) => removeFromQueue(trx, agent_id),
  'projects.unverified': (trx, { projects }) =>
    pauseLeadsAt(
      trx,
      projects.map(({ id }) => id),
    ),
  'project.edited': async (trx, { project, before }) => {
    if (project.lat !== before.lat || project.lng !== before.lng) await wakeLeadsAt(trx, [project.id]);
  },
  'projects.imported': (trx, { project_ids }) => wakeLeadsAt(trx, project_ids),
};
