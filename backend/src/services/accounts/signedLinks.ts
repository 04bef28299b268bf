import { API_PREFIX } from '@rel/domain/api/paths';
import { unauthorized } from '@rel/domain/failure';
import { type Instant, millis } from '@rel/domain/rules/ist';
import { sameSecret } from '../../config/vault';
import type { Context } from '../../context';
import { readClock } from '../../database';

function signature(ctx: Context, path: string, expires: string): string {
  return ctx.vault.sign('link', `${expires} ${path}`);
}

/** A URL for a `signed_link` route, for webviews, which send no bearer header. `path` is under the API's prefix. */
export function signLink(ctx: Context, path: string, expiresAt: Instant): string {
  const expires = String(millis(expiresAt));
  return `${ctx.publicUrl}${API_PREFIX}${path}?expires=${expires}&signature=${signature(ctx, path, expires)}`;
}

export async function checkLink(ctx: Context, path: string, query: Record<string, unknown>): Promise<void> {
  const expires = String(query.expires);
  if (!sameSecret(String(query.signature), signature(ctx, path, expires)))
    throw unauthorized('This link is not valid');
  if (millis(await readClock(ctx.db)) > Number(expires))
    throw unauthorized('This link has expired. Open it again from the app');
}
