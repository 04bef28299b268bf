import type { Reply } from '@rel/domain/api/contract';
import { type Draft, useDraft } from '@rel/domain/client/drafts';
import { type Api, request, type UntypedApi } from '@rel/domain/client/http';
import { createQueryHooks, type Pages } from '@rel/domain/client/queries';
import { ApiSocket } from '@rel/domain/client/socket';
import type { Failure } from '@rel/domain/failure';
import { SECOND } from '@rel/domain/rules/ist';
import { randomId } from '@rel/domain/rules/randomId';
import type { BuyerRequest } from '@rel/domain/rules/visits';
import type { Message } from '@rel/domain/schemas/leadWork';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

const POLL_INTERVAL = 3 * SECOND;

// A link in an SMS may vary only in its query. After the #, a reload sends the token to no server.
const linkToken = new URLSearchParams(location.search).get('t');
if (linkToken && location.pathname.startsWith('/chat')) history.replaceState(null, '', `/chat#${linkToken}`);
const bearer = location.hash.slice(1);
const call: UntypedApi = (key, input = {}, options = {}) =>
  request(location.origin, key, input, { ...options, bearer });
// The socket is never opened: a buyer has no session for it, so the page polls instead.
const { useApiQuery, useApiList, useApiMutation } = createQueryHooks(
  call as Api,
  new ApiSocket(location.origin, () => Promise.resolve(bearer)),
);

interface BuyerChatState {
  visit: UseQueryResult<Reply<'GET /buyer/visit'>, Failure>;
  thread: Pages<Message>;
  draft: Draft;
  expired: boolean;
  ask(request: BuyerRequest): Promise<unknown>;
  withdraw(): Promise<unknown>;
  withdrawn: boolean;
}

export function useBuyerChat(): BuyerChatState {
  const visit = useApiQuery('GET /buyer/visit');
  const thread = useApiList('GET /buyer/messages');
  const send = useApiMutation('POST /buyer/messages');
  const ask = useApiMutation('POST /buyer/requests');
  const withdrawal = useApiMutation('POST /buyer/withdraw-consent');
  const draft = useDraft(
    (body) => send.mutateAsync({ body }),
    () => randomId(crypto),
  );
  const expired = [visit, thread].some(({ error }) => error?.status === 401);

  const queryClient = useQueryClient();
  useEffect(() => {
    if (expired) return undefined;
    const poll = setInterval(
      () => document.hidden || queryClient.refetchQueries({}, { cancelRefetch: false }),
      POLL_INTERVAL,
    );
    return () => clearInterval(poll);
  }, [expired, queryClient]);

  // Two links from 0.1.0 differ only in their hash, which does not make the browser reload.
  useEffect(() => {
    const reload = (): void => location.reload();
    addEventListener('hashchange', reload);
    return () => removeEventListener('hashchange', reload);
  }, []);

  return {
    visit,
    thread,
    draft,
    expired,
    withdraw: () => withdrawal.mutateAsync({}),
    withdrawn: withdrawal.isSuccess,
    ask: (wanted) => ask.mutateAsync({ body: { request: wanted } }).then(() => visit.refetch()),
  };
}
