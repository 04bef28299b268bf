import type { Identity } from '@rel/domain/api/accounts';
import type { Access, RouteSpec } from '@rel/domain/api/spec';
import { forbidden, unauthorized } from '@rel/domain/failure';
import { mayCall, whoMayCall } from '@rel/domain/rules/roles';
import type { Request } from 'express';
import { sameSecret } from '../config/vault';
import type { Context } from '../context';
import { checkLink, describeAgent, identify, readAccessToken } from '../services/accounts';
import { identifyBuyer } from '../services/leads';

type SignedIn = Awaited<ReturnType<typeof identify>>;
type AgentCaller = SignedIn & { agent_id: string };
export type StaffCaller = SignedIn & { staff: NonNullable<Identity['staff']> };

export function requireSecret(request: Request, secret: string | undefined): void {
  if (!secret || !sameSecret(bearer(request), secret)) throw unauthorized('Wrong secret');
}

function bearer(request: Request): string {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthorized();
  return token;
}

async function agent(ctx: Context, request: Request): Promise<AgentCaller> {
  const caller = await identify(ctx, bearer(request));
  if (!caller.agent_id) throw forbidden(caller.staff ? 'This is for agents' : 'Finish onboarding first');
  return caller as AgentCaller;
}

async function staff(ctx: Context, request: Request, spec: RouteSpec): Promise<StaffCaller> {
  const caller = await identify(ctx, bearer(request));
  if (!caller.staff) throw forbidden('This is for operations staff');
  if (!mayCall(caller.staff, spec)) throw forbidden(`This is for ${whoMayCall(spec)}`);
  return caller as StaffCaller;
}

/** Whose allowance a request spends, judged without the database. A buyer's link is a user of its own. */
export function userOf(
  ctx: Context,
  access: Access,
  request: Request,
): { user: string; token?: string } | undefined {
  if (['public', 'switch', 'signed_link'].includes(access)) return undefined;
  const token = bearer(request);
  return access === 'buyer'
    ? { user: ctx.vault.digest(token) }
    : { user: readAccessToken(ctx, token).user, token };
}

/** Each guard returns the caller, or throws. */
export const GUARDS = {
  public: (): null => null,
  signed_in: (ctx, request): Promise<SignedIn> => identify(ctx, bearer(request)),
  agent,
  async agency_admin(ctx, request): Promise<AgentCaller & { agency_id: string }> {
    const caller = await agent(ctx, request);
    const { agency_admin, agency_id } = await describeAgent(ctx, caller.agent_id);
    if (!agency_admin || !agency_id) throw forbidden("This is for an agency's admin");
    return { ...caller, agency_id };
  },
  staff,
  admin: staff,
  buyer: (ctx, request): Promise<{ lead_id: string }> => identifyBuyer(ctx, bearer(request)),
  switch: (ctx, request): void => requireSecret(request, ctx.settings.CALL_SECRET),
  signed_link: (ctx, request): Promise<void> => checkLink(ctx, request.path, request.query),
} satisfies Record<Access, (ctx: Context, request: Request, spec: RouteSpec) => unknown>;

export type Caller<Rule extends Access> = Awaited<ReturnType<(typeof GUARDS)[Rule]>>;
