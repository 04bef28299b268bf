import type { Server } from 'node:http';
import { SOCKET_PATH, SOCKET_REFUSED, SOCKET_REPLACED } from '@rel/domain/api/paths';
import { Failure } from '@rel/domain/failure';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import type { Context } from '../context';
import { STAFF } from '../database';
import { identify, limitPerUser, readAccessToken } from '../services/accounts';

const MAX_FRAME_BYTES = 4096;
const AUTH_WITHIN_MS = 5000;
const MAX_UNAUTHENTICATED = 2000;
const MAX_PER_USER = 10;
const CLOSE_WITHIN_MS = 1000;
const PROBE_EVERY_MS = 30_000;
const MAX_FRAMES_PER_PROBE = 100;
const [GOING_AWAY, BAD_FRAME, TRY_LATER] = [1001, 1008, 1013];

const frameSchema = z.union([
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('auth'), token: z.string() }),
]);

function readFrame(raw: RawData): z.output<typeof frameSchema> | undefined {
  try {
    return frameSchema.parse(JSON.parse(String(raw)));
  } catch {
    return undefined;
  }
}

/** Drops a socket that is silent or floods. Each has its own timer: pinging thousands at once would hold up offers. */
function monitor(socket: WebSocket): void {
  let [silent, frames] = [false, 0];
  let timer = setTimeout(probe, Math.random() * PROBE_EVERY_MS).unref();
  function probe(): void {
    if (silent) return socket.terminate();
    [silent, frames] = [true, 0];
    socket.ping();
    timer = setTimeout(probe, PROBE_EVERY_MS).unref();
  }
  for (const frame of ['message', 'ping', 'pong'])
    socket.on(frame, () => ++frames > MAX_FRAMES_PER_PROBE && socket.terminate());
  socket.on('pong', () => (silent = false)).on('close', () => clearTimeout(timer));
}

/** Serves the socket on `server`, and returns the way to stop. */
export function serveSockets(ctx: Context, server: Server): () => void {
  const sockets = new WebSocketServer({ server, path: SOCKET_PATH, maxPayload: MAX_FRAME_BYTES });
  const unauthenticated = new Set<WebSocket>();
  const sessionOf = new WeakMap<WebSocket, string>();

  const socketsOf = new Map<string, Set<WebSocket>>();
  const admit = limitPerUser(ctx.settings.USER_REQUESTS_PER_MINUTE);

  /** Over the cap, closes the oldest socket of the sign-in with the most, so that no device crowds out another. */
  function addWithinCap(user: string, socket: WebSocket): void {
    const own = socketsOf.get(user) ?? new Set();
    socketsOf.set(user, own.add(socket));
    socket.once('close', () => own.delete(socket) && !own.size && socketsOf.delete(user));
    if (own.size <= MAX_PER_USER) return;
    const siblings = (one: WebSocket): number =>
      [...own].filter((other) => sessionOf.get(other) === sessionOf.get(one)).length;
    const surplus = [...own].reduce((oldest, next) => (siblings(next) > siblings(oldest) ? next : oldest));
    own.delete(surplus);
    surplus.close(SOCKET_REPLACED, 'Too many sockets');
    setTimeout(() => surplus.terminate(), CLOSE_WITHIN_MS).unref();
  }

  async function authenticate(socket: WebSocket, token: string): Promise<void> {
    try {
      const { sub, user } = readAccessToken(ctx, token);
      // Noted before the check, so that a sign-out during it still closes this socket.
      sessionOf.set(socket, sub);
      const throttle = await admit({ user, token });
      const caller = await throttle(() => identify(ctx, token));
      if (socket.readyState !== socket.OPEN) return;
      unauthenticated.delete(socket);
      const audience = caller.staff ? STAFF : caller.agent_id;
      if (!audience) return socket.close(BAD_FRAME, 'Finish onboarding first');
      addWithinCap(user, socket);
      ctx.hub.join(audience, socket);
      socket.send('{"type":"ready"}');
    } catch (error) {
      if (error instanceof Failure && error.status === 401) socket.close(SOCKET_REFUSED, error.message);
      else socket.close(TRY_LATER);
    }
  }

  sockets.on('connection', (socket) => {
    socket.on('error', () => socket.terminate());
    if (unauthenticated.size >= MAX_UNAUTHENTICATED) return socket.terminate();
    unauthenticated.add(socket);
    const deadline = setTimeout(() => unauthenticated.has(socket) && socket.terminate(), AUTH_WITHIN_MS);
    socket.on('close', () => {
      clearTimeout(deadline);
      unauthenticated.delete(socket);
    });
    monitor(socket);
    socket.on('message', (raw) => {
      const frame = readFrame(raw);
      if (frame?.type === 'auth' && !sessionOf.has(socket)) void authenticate(socket, frame.token);
      else if (frame?.type === 'ping' && sessionOf.has(socket)) socket.send('{"type":"pong"}');
      else socket.close(BAD_FRAME, 'Send one auth frame, then only pings');
    });
  });
  // The HTTP server's own listener reports a failure to listen.
  sockets.on('error', () => undefined);

  const stopWatching = ctx.hub.on('session.ended', (sessionId) => {
    for (const socket of sockets.clients)
      if (sessionOf.get(socket) === sessionId) socket.close(SOCKET_REFUSED, 'Signed out');
  });

  return () => {
    stopWatching();
    for (const socket of sockets.clients) {
      socket.close(GOING_AWAY);
      socket.terminate();
    }
    sockets.close();
  };
}
