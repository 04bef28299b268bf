import type { Tokens } from '@rel/domain/api/accounts';
import { unauthorized } from '@rel/domain/failure';
import { millis, MINUTE, SECOND } from '@rel/domain/rules/ist';
import jwt from 'jsonwebtoken';
import { sameSecret } from '../../config/vault';
import type { Context } from '../../context';
import { findSignedIn, type Session, type SignedIn } from '../../models/accounts/sessions';

const ACCESS_LIFE = 15 * MINUTE;

type RefreshClaims = Pick<Session, 'id' | 'generation'>;

/** Derived, not stored: the database alone holds nothing that signs anyone in. */
function refreshTokenOf(ctx: Context, { id, generation }: RefreshClaims): string {
  return `${id}.${generation}.${ctx.vault.sign('refresh', `${id}.${generation}`)}`;
}

export function issueTokens(ctx: Context, session: Session): Tokens {
  const issuedAt = millis(session.rotated_at) / SECOND;
  const claims = { sub: session.id, iat: issuedAt, exp: issuedAt + ACCESS_LIFE / SECOND };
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

function readAccessToken(ctx: Context, token: string): { sub: string; exp: number } {
  try {
    // Expiry is judged by the database's clock, in `identify`.
    return jwt.verify(token, ctx.vault.accessTokenKey, { algorithms: ['HS256'], ignoreExpiration: true }) as {
      sub: string;
      exp: number;
    };
  } catch {
    throw unauthorized();
  }
}

export function sessionIdOf(ctx: Context, accessToken: string): string {
  return readAccessToken(ctx, accessToken).sub;
}

export async function identify(ctx: Context, accessToken: string): Promise<SignedIn> {
  const { sub, exp } = readAccessToken(ctx, accessToken);
  const caller = await findSignedIn(ctx.db, sub);
  if (!caller) throw unauthorized();
  if (millis(caller.now) >= exp * SECOND) throw unauthorized('The access token has expired');
  return caller;
}
