import { createQueryHooks } from '@rel/domain/client/queries';
import { api, link } from '../services/api';

export const { useReply, usePages, useAction, useLiveEvent, useNow } = createQueryHooks(api, link);
