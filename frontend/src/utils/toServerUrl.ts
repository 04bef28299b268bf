import { API_PREFIX } from '@rel/domain/api/paths';
import { serverUrl } from '../services/origin';

/**
 * Puts a signed link on the app's own origin, since the server's `PUBLIC_URL` may not be reachable from
 * here.
 */
export function toServerUrl(signedLink: string): string {
  return serverUrl(signedLink.slice(signedLink.indexOf(API_PREFIX)));
}
