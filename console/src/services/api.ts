import { createClient } from '@rel/domain/client/http';
import { ApiSocket } from '@rel/domain/client/socket';
import { tokenStore } from './session';

export const client = createClient(location.origin, tokenStore);
export const socket = new ApiSocket(location.origin, client.accessToken);
