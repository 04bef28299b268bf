import { createQueryHooks } from '@rel/domain/client/queries';
import { api, socket } from '../services/api';

export const { useApiQuery, useApiList, useApiMutation, useSocketEvent, useNow } = createQueryHooks(
  api,
  socket,
);
