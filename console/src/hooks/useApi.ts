import { createQueryHooks } from '@rel/domain/client/queries';
import { client, socket } from '../services/api';

export const { useApiQuery, useApiList, useApiMutation, useSocketEvent, useNow } = createQueryHooks(
  client.api,
  socket,
);
