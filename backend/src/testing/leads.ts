import { randomUUID } from 'node:crypto';
import { request } from '@rel/domain/client/http';
import { eventually } from './harness';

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
