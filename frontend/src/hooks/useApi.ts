import { createQueryHooks } from '@rel/domain/client/queries';
import { api, link } from '../services/api';

export const { useApiQuery, useApiList, useApiMutation, useSocketEvent, useNow } = createQueryHooks(
  api,
  link,
);
