import type { Tokens } from '@rel/domain/api/accounts';
import { unauthorized } from '@rel/domain/failure';
import { millis, MINUTE, SECOND } from '@rel/domain/rules/ist';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { sameSecret } from '../../config/vault';
import type { Context } from '../../context';
import { findSignedIn, type Session, type SignedIn } from '../../models/accounts/sessions';

const ACCESS_LIFE = 15 * MINUTE;

type RefreshClaims = Pick<Session, 'id' | 'generation'>;
const accessClaims = z.object({ sub: z.string(), user: z.string(), exp: z.number() });

/** Derived, not stored: the database alone holds nothing that signs anyone in. */
function refreshTokenOf(ctx: Context, { id, generation }: RefreshClaims): string {
  return `${id}.${generation}.${ctx.vault.sign('refresh', `${id}.${generation}`)}`;
}

export function issueTokens(ctx: Context, session: Session): Tokens {
  const issuedAt = millis(session.rotated_at) / SECOND;
  // `user` lets a request be counted without asking the database whose it is.
  const user = ctx.vault.sign('user', session.phone).slice(0, 16);
  const claims = { sub: session.id, user, iat: issuedAt, exp: issuedAt + ACCESS_LIFE / SECOND };
  return {
    access_token: jwt.sign(claims, ctx.vault.accessTokenKey),
    refresh_token: refreshTokenOf(ctx, session),
  };
}

export function readRefreshToken(ctx: Context, token: string): RefreshClaims {
  const [id = '', generation] = token.split('.');
  const claims = { id, generation: Number(generation) };
  if (!sameSecret(token, refreshTokenOf(ctx, claims))) throw unauthorized();
  return claims;
}

/** Checks only the signature. Expiry is judged by the database's clock, in `identify`. */
export function readAccessToken(ctx: Context, token: string): z.output<typeof accessClaims> {
  try {
    const claims = jwt.verify(token, ctx.vault.accessTokenKey, {
      algorithms: ['HS256'],
      ignoreExpiration: true,
    });
    return accessClaims.parse(claims);
  } catch {
    throw unauthorized();
  }
}

export async function identify(ctx: Context, accessToken: string): Promise<SignedIn> {
  const { sub, exp } = readAccessToken(ctx, accessToken);
  const caller = await findSignedIn(ctx.db, sub);
  if (!caller) throw unauthorized();
  if (millis(caller.now) >= exp * SECOND) throw unauthorized('The access token has expired');
  return caller;
}
