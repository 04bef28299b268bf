import { createQueryHooks } from '@rel/domain/client/queries';
import { client, link } from '../services/api';

export const { useReply, usePages, useAction, useLiveEvent, useNow } = createQueryHooks(client.api, link);
