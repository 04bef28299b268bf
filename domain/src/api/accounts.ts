import { z } from 'zod';
import { agentSchema, onboardingSchema, oneTimeCode, phoneEntry } from '../schemas/agent';
import { id, instant, nothing, point, text } from '../schemas/fields';
import type { RouteTable } from './spec';

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

const identitySchema = z.object({
  agent_id: id.nullable(),
  staff: z.object({ id, name: z.string(), admin: z.boolean() }).nullable(),
});
export type Identity = z.output<typeof identitySchema>;

export const accountRoutes = {
  'GET /config': {
    summary: 'What a client needs to know about this installation',
    access: 'public',
    reply: z.object({
      demo: z.boolean(),
      mapbox_token: z.string().nullable(),
      mapbox_logo: z.string().nullable().describe('A data: URL'),
      push_relay: z.boolean(),
      offer_seconds: z.int(),
      cities: z.array(
        point.extend({ name: z.string(), localities: z.array(point.extend({ name: z.string() })) }),
      ),
    }),
  },
  'POST /auth/otp': {
    summary: 'Send a one-time code by SMS',
    access: 'public',
    body: phoneEntry,
    reply: z.object({ expires_in: z.int() }),
  },
  'POST /auth/verify': {
    summary: 'Sign in with a one-time code',
    access: 'public',
    body: phoneEntry.extend({ code: oneTimeCode }),
    reply: tokensSchema.extend({ agent_exists: z.boolean(), ...identitySchema.shape }),
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for a new pair',
    access: 'public',
    body: z.object({ refresh_token: text(200) }),
    reply: tokensSchema,
  },
  'GET /auth/session': {
    summary: 'Who is signed in',
    access: 'signed_in',
    reply: identitySchema.extend({ server_time: instant }),
  },
  'POST /auth/sign-out': { summary: 'End this sign-in', access: 'signed_in', reply: nothing },
  'POST /me': {
    summary: 'Create the agent record',
    access: 'signed_in',
    body: onboardingSchema,
    reply: agentSchema,
    status: 201,
  },
  'GET /me': { summary: 'The agent record', access: 'agent', reply: agentSchema },
  'PUT /me/push-token': {
    summary: "Give this sign-in the device's push token, taking it from any other",
    access: 'agent',
    body: z.object({ token: text(1000), platform: z.enum(['android', 'ios', 'web']) }),
    reply: nothing,
  },
} satisfies RouteTable;
