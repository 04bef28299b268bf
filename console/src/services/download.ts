import type { CallInput, RouteKey } from '@rel/domain/api/contract';
import { type AnyInput, routeUrl } from '@rel/domain/client/http';
import { Failure } from '@rel/domain/failure';
import { MINUTE } from '@rel/domain/rules/ist';
import { client } from './api';

/** Saves the file that a staff route sends. A plain link would carry no token. */
export async function download<Key extends RouteKey>(key: Key, input: CallInput<Key>): Promise<void> {
  const get = (token: string): Promise<Response> =>
    fetch(routeUrl(location.origin, key, input as AnyInput), {
      headers: { Authorization: `Bearer ${token}` },
    }).catch(() => {
      throw new Failure(0, 'UNREACHABLE', "Can't reach the server. Check your connection");
    });
  const token = await client.accessToken();
  let response = await get(token);
  if (response.status === 401) response = await get(await client.accessToken(token));
  if (!response.ok) {
    const { error } = await response.json().catch(() => ({}));
    throw new Failure(
      response.status,
      error?.code ?? 'UNREACHABLE',
      error?.message ?? 'The download failed. Try again',
      error?.details,
    );
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = /filename="?([^";]+)/.exec(response.headers.get('Content-Disposition') ?? '')?.[1] ?? '';
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
