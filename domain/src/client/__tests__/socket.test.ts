import { jest } from '@jest/globals';
import { SOCKET_REFUSED, SOCKET_REPLACED } from '../../api/paths';
import { ApiSocket } from '../socket';

let sockets, link, events;

class FakeSocket {
  sent = [];
  closed = false;
  openedAt = Date.now();
  constructor() {
    sockets.push(this);
  }
  send(frame) {
    this.sent.push(JSON.parse(frame));
  }
  close() {
    this.closed = true;
  }
  say(type) {
    this.onmessage({ data: JSON.stringify({ type }) });
  }
}

const latest = () => sockets.at(-1);

async function admit() {
  await latest().onopen();
  latest().say('ready');
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeSocket;
  [sockets, events] = [[], []];
  let token = 1;
  link = new ApiSocket(
    'http://127.0.0.1:1',
    async (refused) => `t${refused === `t${token}` ? ++token : token}`,
  );
  for (const type of ['ready', 'lost']) link.on(type, () => events.push(type));
  link.open();
  await admit();
});

afterEach(() => jest.useRealTimers());

test('a silently dead link is noticed and replaced within 15 s', () => {
  jest.advanceTimersByTime(15_000);
  expect(events).toEqual(['ready', 'lost']);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
});

test('a socket that made room for another reconnects only when asked to', () => {
  latest().onclose({ code: SOCKET_REPLACED });
  jest.advanceTimersByTime(600_000);
  expect([events, sockets.length]).toEqual([['ready', 'lost'], 1]);
  link.check();
  expect(sockets).toHaveLength(2);
});

test('a link that answers its pings is kept', () => {
  for (let beat = 0; beat < 20; beat++) {
    jest.advanceTimersToNextTimer();
    expect(latest().sent.at(-1)).toEqual({ type: 'ping' });
    latest().say('pong');
  }
  expect(sockets).toHaveLength(1);
});

test('checking again and again does not put off noticing', () => {
  for (let second = 0; second < 6; second++) {
    link.check();
    jest.advanceTimersByTime(1000);
  }
  expect(events).toEqual(['ready', 'lost']);
});

test('a check replaces a dead link even while timers stand still', () => {
  link.check();
  jest.setSystemTime(Date.now() + 60_000);
  link.check();
  expect(sockets).toHaveLength(2);
});

test.each([
  [0, [250, 500, 1000, 2000, 4000, 4000]],
  [1, [500, 1000, 2000, 4000, 8000, 8000]],
])('waits grow to a ceiling, spread by chance (%d)', (chance, expected) => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(chance);
  latest().onclose({ code: 1006 });
  const waits = expected.map(() => {
    const closedAt = Date.now();
    latest().onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return latest().openedAt - closedAt;
  });
  random.mockRestore();
  expect(waits).toEqual(expected);
});

test('a broken link is reopened with no timer, unless it has only just broken', async () => {
  latest().onclose({ code: 1006 });
  expect(sockets).toHaveLength(2);
  await admit();
  latest().onclose({ code: 1006 });
  expect(sockets).toHaveLength(2);
});

test('regaining the network or the foreground cuts the wait short', () => {
  latest().onclose({ code: 1006 });
  latest().onclose({ code: 1006 });
  link.check();
  expect(sockets).toHaveLength(3);
});

test('a refused token is renewed at once, but refusals in a row back off', async () => {
  latest().onclose({ code: SOCKET_REFUSED });
  await latest().onopen();
  expect(sockets.map(({ sent }) => sent[0].token)).toEqual(['t1', 't2']);
  latest().onclose({ code: SOCKET_REFUSED });
  expect(sockets).toHaveLength(2);

  jest.advanceTimersToNextTimer();
  await admit();
  latest().onclose({ code: SOCKET_REFUSED });
  expect(sockets).toHaveLength(4);
});

test('a link closed while it reports a break stays closed', () => {
  link.on('lost', () => link.close());
  latest().onclose({ code: 1006 });
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});
