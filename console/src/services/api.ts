import { createClient } from '@rel/domain/client/http';
import { LiveLink } from '@rel/domain/client/socket';
import { tokenStore } from './session';

export const client = createClient(location.origin, tokenStore);
export const link = new LiveLink(location.origin, client.accessToken);
