import { randomUUID } from 'node:crypto';
import { request } from '@rel/domain/client/http';
import { DAY, istDay, later } from '@rel/domain/rules/ist';
import { findLeadRow } from '../models/leads/leads';
import { freshPhone } from './fixtures';
import { eventually, refusal } from './harness';

export const VIRTUAL_NUMBER = '+918045670001';
export const CALL_SETTINGS = {
  CALL_NUMBERS: VIRTUAL_NUMBER,
  CALL_SECRET: 'a-switch-secret-that-only-tests-ever-use',
};

/** Calls one of a lead's routes as `user`, such as `on(agent, lead)('POST /stage', { stage })`. */
export const on =
  (user, { id }) =>
  (route, body = undefined, params = {}) =>
    user.api(route.replace(/ \/|$/, ' /leads/{id}/').replace(/\/$/, ''), { params: { id, ...params }, body });

export const message = (text) => ({ id: randomUUID(), text });
export const note = (text, kind = 'general') => ({ ...message(text), kind });

export const textsTo = (service, { buyer }) => service.sms.filter(({ to }) => to === buyer.phone);

export const tokenIn = (text) => text.split('/chat?t=')[1];

/** The buyer, holding the link of their `nth` SMS. */
export async function buyerOf(service, lead, nth = 1) {
  const { text } = await eventually(() => textsTo(service, lead)[nth - 1]);
  const bearer = tokenIn(text);
  const api = (key, input = {}) => request(service.url, key, input, { bearer, timeoutMs: 60_000 });
  return {
    api,
    path: `/chat?t=${bearer}`,
    say: (words) => api('POST /buyer/messages', { body: message(words) }),
  };
}

/** What the telephone switch asks of the backend. */
export function switchAt(service, bearer = CALL_SETTINGS.CALL_SECRET) {
  const api = (key, input) => request(service.url, key, input, { bearer, timeoutMs: 60_000 });
  return {
    dial: (from, to = VIRTUAL_NUMBER) => api('POST /switch/calls', { body: { from, to } }),
    end: ({ id }, outcome, duration_s) =>
      api('POST /switch/calls/{id}/end', { params: { id }, body: { outcome, duration_s } }),
  };
}

/** What the buyer would tell their agent at the site. */
export async function codeOf(service, { id }) {
  return (await findLeadRow(service.db, id)).visit_code;
}

/** The body that marks a visit done at any time. */
export const doneWithCode = async (service, lead) => ({
  stage: 'visit_done',
  visit_code: await codeOf(service, lead),
});

/** The buyer's `nth` SMS of one kind, once it has gone. */
export const textOf = (service, lead, kind, nth = 1) =>
  eventually(() => textsTo(service, lead).filter((text) => text.kind === kind)[nth - 1]);

/** An own client whose registration is accepted, as their lead. */
export async function addOwnClient(
  service,
  agent,
  project,
  { phone = freshPhone(), name = 'Sample Client' } = {},
) {
  const expected_visit = istDay(later(await service.clock.now(), 2 * DAY));
  const body = { buyer_name: name, buyer_phone: phone, project_id: project.id, expected_visit };
  const { id } = await agent.api('POST /registrations', { body });
  const { lead_id } = await service.admin.api('POST /ops/registrations/{id}/accept', { params: { id } });
  return { id: lead_id, buyer: { phone } };
}

export const asStaff = (service, action, { id }, body = undefined) =>
  service.admin.api(`POST /ops/leads/{id}/${action}`, { params: { id }, body });

/** The code that a call is refused with. */
export const codeFrom = async (call) => (await refusal(call)).code;
