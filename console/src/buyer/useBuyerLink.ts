import type { Reply } from '@rel/domain/api/contract';
import { type Draft, useDraft } from '@rel/domain/client/drafts';
import { type Api, request, type UntypedApi } from '@rel/domain/client/http';
import { createQueryHooks, type Pages } from '@rel/domain/client/queries';
import { ApiSocket } from '@rel/domain/client/socket';
import type { Failure } from '@rel/domain/failure';
import { SECOND } from '@rel/domain/rules/ist';
import { randomId } from '@rel/domain/rules/leadWork';
import type { Message } from '@rel/domain/schemas/leadWork';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

const POLL_EVERY = 3 * SECOND;

const bearer = location.hash.slice(1);
const call: UntypedApi = (key, input = {}, options = {}) =>
  request(location.origin, key, input, { ...options, bearer });
// The link is never opened: a buyer has no sign-in for the socket, so the page asks again instead.
const { useApiQuery, useApiList, useApiMutation } = createQueryHooks(
  call as Api,
  new ApiSocket(location.origin, () => Promise.resolve(bearer)),
);

interface BuyerLink {
  visit: UseQueryResult<Reply<'GET /buyer/visit'>, Failure>;
  thread: Pages<Message>;
  draft: Draft;
  ended: boolean;
}

export function useBuyerLink(): BuyerLink {
  const visit = useApiQuery('GET /buyer/visit');
  const thread = useApiList('GET /buyer/messages');
  const send = useApiMutation('POST /buyer/messages', ['GET /buyer/messages']);
  const draft = useDraft(
    (body) => send.mutateAsync({ body }),
    () => randomId(crypto),
  );
  const ended = [visit, thread].some(({ error }) => error?.status === 401);

  const cache = useQueryClient();
  useEffect(() => {
    if (ended) return undefined;
    const poll = setInterval(
      () => document.hidden || cache.refetchQueries({}, { cancelRefetch: false }),
      POLL_EVERY,
    );
    return () => clearInterval(poll);
  }, [ended, cache]);

  // A newer link differs only after the #, for which a browser loads nothing.
  useEffect(() => {
    const reload = (): void => location.reload();
    addEventListener('hashchange', reload);
    return () => removeEventListener('hashchange', reload);
  }, []);

  return { visit, thread, draft, ended };
}
