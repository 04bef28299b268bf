import { API_PREFIX } from '@rel/domain/api/paths';
import { serverUrl } from '../services/origin';

/** The server may know itself by another name than the one by which this phone reaches it. */
export function reachable(signedLink: string): string {
  return serverUrl(signedLink.slice(signedLink.indexOf(API_PREFIX)));
}
