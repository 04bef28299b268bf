import { createClient } from '@rel/domain/client/http';
import { refetchOnEvents } from '@rel/domain/client/queries';
import { ApiSocket } from '@rel/domain/client/socket';
import { ORIGIN } from './origin';
import { queryClient } from './queryClient';
import { random } from './random';
import { tokenStore } from './session';

const client = createClient(ORIGIN, tokenStore, random);

export const { api } = client;
export const socket = new ApiSocket(ORIGIN, client.accessToken);

refetchOnEvents(socket, queryClient);
