import { SECOND } from '@rel/domain/rules/ist';
import { WHITEFIELD } from '../backend/src/testing/fixtures';
import { eventually } from '../backend/src/testing/harness';
import { addQueuedAgent } from '../backend/src/testing/queueFixtures';
import { button, expect } from './fixtures';
import { pendingOffer } from './offerSheet';

/** 74 minutes from Whitefield in a straight line. */
export const FAR_AWAY = { lat: WHITEFIELD.lat + 0.275, lng: WHITEFIELD.lng };

export const takingLeads = (page) => page.getByRole('switch', { name: 'Taking leads' });

export const placeInLine = (page, words) => page.getByRole('status').filter({ hasText: words });

export async function submitDialog(page, action, fields = {}) {
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries<string>(fields))
    await dialog.getByLabel(label, { exact: true }).fill(value);
  await button(dialog, action).click();
  await expect(dialog).toBeHidden();
}

export const queuedAgent = (service, name, location?) => addQueuedAgent(service, location, { name });

/** Moves the clock just past the deadline: much further, and the offer would not count as a miss. */
export async function letRunOut(service, agent) {
  const { id, expires_at } = await pendingOffer(agent);
  await service.clock.freeze(new Date(Date.parse(expires_at) + SECOND).toISOString());
  const { state, ended_at } = await eventually(async () => {
    const offer = await agent.api('GET /offers/{id}', { params: { id } });
    return offer.state !== 'pending' && offer;
  });
  await service.clock.set(ended_at);
  return state;
}
