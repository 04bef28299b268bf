import { createClient } from '@rel/domain/client/http';
import { keepFresh } from '@rel/domain/client/queries';
import { LiveLink } from '@rel/domain/client/socket';
import { ORIGIN } from './origin';
import { queryCache } from './queryCache';
import { tokenStore } from './session';

const client = createClient(ORIGIN, tokenStore);

export const { api } = client;
export const link = new LiveLink(ORIGIN, client.accessToken);

keepFresh(link, queryCache);
