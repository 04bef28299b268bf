import { createClient } from '@rel/domain/client/http';
import { refetchOnEvents } from '@rel/domain/client/queries';
import { ApiSocket } from '@rel/domain/client/socket';
import { ORIGIN } from './origin';
import { queryCache } from './queryCache';
import { tokenStore } from './session';

const client = createClient(ORIGIN, tokenStore);

export const { api } = client;
export const link = new ApiSocket(ORIGIN, client.accessToken);

refetchOnEvents(link, queryCache);
