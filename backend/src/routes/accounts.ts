import type { accountRoutes } from '@rel/domain/api/accounts';
import { ipKeyGenerator } from 'express-rate-limit';
import { describeAgent, onboardAgent } from '../services/agents';
import { sendCode } from '../services/codes';
import { describeInstallation } from '../services/installation';
import { refreshSession, registerDevice, signIn, signOut } from '../services/sessions';
import type { Handlers } from './handlers';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'GET /config': ({ ctx }) => describeInstallation(ctx),
  'POST /auth/otp': ({ ctx, body, request }) => sendCode(ctx, body.phone, ipKeyGenerator(request.ip ?? '')),
  'POST /auth/verify': ({ ctx, body }) => signIn(ctx, body.phone, body.code),
  'POST /auth/refresh': ({ ctx, body }) => refreshSession(ctx, body.refresh_token),
  'GET /auth/session': ({ caller }) => ({
    agent_id: caller.agent_id,
    staff: caller.staff,
    server_time: caller.now,
  }),
  'POST /auth/sign-out': ({ ctx, caller }) => signOut(ctx, caller.session_id),
  'POST /me': ({ ctx, caller, body }) => onboardAgent(ctx, caller.phone, body),
  'GET /me': ({ ctx, caller }) => describeAgent(ctx, caller.agent_id),
  'PUT /me/push-token': ({ ctx, caller, body }) => registerDevice(ctx, caller.session_id, body),
};
