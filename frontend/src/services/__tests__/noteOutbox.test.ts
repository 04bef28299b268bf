import AsyncStorage from '@react-native-async-storage/async-storage';
import { Failure, notFound, unauthorized } from '@rel/domain/failure';
import { waitFor } from '@testing-library/react-native';
import { useConnection } from '../../stores/connection';
import { useOutbox } from '../../stores/outbox';
import { answerWith } from '../../testing/render';
import { startNoteSync, queueNote } from '../noteOutbox';
import { beginSession, clearSession } from '../session';

const ROUTE = 'POST /leads/lead/notes';
const noteOf = (id) => ({ id, lead_id: 'lead', kind: 'general', text: id, about: 'Sample' });
const setOnline = (online) => useConnection.setState({ online });
const sentIds = (requests) => requests.filter(({ route }) => route === ROUTE).map(({ body }) => body.id);
const allSent = () =>
  waitFor(() => expect(useConnection.getState().waitingNotes).toBe(0), { timeout: 20_000 });

let stop = () => undefined;

function signIn(agent_id) {
  stop();
  beginSession({ access_token: agent_id, refresh_token: agent_id, agent_id });
  stop = startNoteSync(agent_id);
}

async function writeOffline(agentId, ...ids) {
  setOnline(false);
  await Promise.all(ids.map((id) => queueNote(agentId, noteOf(id))));
}

afterEach(async () => {
  stop();
  await clearSession();
  await AsyncStorage.clear();
});

test('notes outlast a restart, and go one at a time and in order through repeated reconnects', async () => {
  let [underWay, mostAtOnce] = [0, 0];
  const requests = answerWith({
    [ROUTE]: async ({ body }) => {
      mostAtOnce = Math.max(mostAtOnce, ++underWay);
      for (const online of [false, true]) setOnline(online);
      await new Promise(setImmediate);
      underWay--;
      return body;
    },
  });
  signIn('asha');
  await writeOffline('asha', 'a', 'b', 'c');
  signIn('asha');
  await waitFor(() => expect(useConnection.getState().waitingNotes).toBe(3));
  setOnline(true);
  await allSent();
  expect([sentIds(requests), mostAtOnce]).toEqual([['a', 'b', 'c'], 1]);
});

test('a server fault holds back later notes, and a refusal does not', async () => {
  const faults = [new Failure(503, 'UNAVAILABLE', 'Away'), notFound('Lead')];
  const requests = answerWith({
    [ROUTE]: ({ body }) => (faults.length ? Promise.reject(faults.shift()) : body),
  });
  signIn('asha');
  await writeOffline('asha', 'a', 'b');
  setOnline(true);
  await waitFor(() => expect(requests).toHaveLength(1));
  signIn('asha');
  await waitFor(() =>
    expect(useOutbox.getState().notes).toMatchObject([{ id: 'a', refusal: expect.any(String) }]),
  );
  expect(sentIds(requests)).toEqual(['a', 'a', 'b']);
});

test("after a forced sign-out, one account's notes wait for it and never reach the next", async () => {
  const refuse = () => Promise.reject(unauthorized());
  answerWith({ [ROUTE]: refuse, 'POST /auth/refresh': refuse });
  signIn('asha');
  await writeOffline('asha', 'of asha');
  setOnline(true);
  await allSent();

  const requests = answerWith({ [ROUTE]: ({ body }) => body });
  signIn('bala');
  await queueNote('bala', noteOf('of bala'));
  await allSent();
  expect(useOutbox.getState().notes).toEqual([]);
  signIn('asha');
  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests.map(({ bearer, body }) => [bearer, body.id])).toEqual([
    ['bala', 'of bala'],
    ['asha', 'of asha'],
  ]);
});

test('a note that the phone cannot store is refused, not shown as pending', async () => {
  signIn('asha');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(writeOffline('asha', 'a')).rejects.toThrow("couldn't store the note");
  expect(useOutbox.getState().notes).toEqual([]);
});
