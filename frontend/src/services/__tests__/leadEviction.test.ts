import { Failure } from '@rel/domain/failure';
import { dehydrate } from '@tanstack/react-query';
import '../../testing/render';
import { startLeadEviction } from '../leadEviction';
import { queryClient } from '../queryClient';

const keyOf = (id, part = '') => [`GET /leads/{id}${part}`, { params: { id } }];
const kept = () => JSON.stringify(dehydrate(queryClient).queries.map(({ state }) => state.data));
const failWith = (status, queryKey) =>
  queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Failure(status, 'CODE', 'Refused')),
  });
const listOpen = (ids, next_cursor = null) =>
  queryClient.prefetchInfiniteQuery({
    queryKey: ['GET /leads/open'],
    initialPageParam: null,
    queryFn: () => ({ items: ids.map((id) => ({ lead: { id } })), next_cursor }),
  });
let stop;

beforeEach(async () => {
  stop = startLeadEviction();
  await listOpen(['held', 'released']);
  for (const [id, stage] of Object.entries({ held: 'locked', released: 'locked', booked: 'booked' })) {
    queryClient.setQueryData(keyOf(id), { id, stage });
    queryClient.setQueryData(keyOf(id, '/messages'), `${id} chat`);
  }
});

afterEach(() => stop());

test('a lead that a whole list of open leads lacks is erased with its chat, unless it was closed', async () => {
  await listOpen(['held'], 'more');
  expect(kept()).toContain('released chat');
  await listOpen(['held']);
  expect(kept()).not.toContain('released');
  expect(kept()).toMatch(/held chat.*booked chat/);
});

test('a 404 on any part erases the whole lead, also from the open leads; an outage erases nothing', async () => {
  await failWith(503, keyOf('released', '/timeline'));
  expect(kept()).toContain('released chat');
  await failWith(404, keyOf('released', '/timeline'));
  expect(kept()).not.toContain('released');
  expect(kept()).toMatch(/"lead":{"id":"held"}.*held chat/);
});
