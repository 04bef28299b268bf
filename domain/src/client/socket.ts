import type { EventData, EventType } from '../api/contract';
import { SOCKET_PATH, SOCKET_REFUSED, SOCKET_REPLACED } from '../api/paths';
import type { Client } from './http';

// Together under 15 s, the longest that a silently dead link may go unnoticed.
const QUIET_BEFORE_PING_MS = 8000;
const ANSWER_WITHIN_MS = 5000;
const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 8000;
/** A link that keeps breaking within this time of its last break backs off. */
const FLAPPING_MS = 5000;

/** `ready` comes after each connect, when what was missed must be fetched; `lost` after each break. */
type Frames = { [Type in EventType]: EventData<Type> } & { ready: undefined; lost: undefined };
export type FrameType = keyof Frames;
export type FrameListener<Type extends FrameType> = (data: Frames[Type]) => void;

/** The socket to the backend: it signs in, notices a dead link, and reconnects with jittered backoff. */
export class ApiSocket {
  private readonly listeners = new Map<string, Set<(data: never) => void>>();
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private wanted = false;
  private failures = 0;
  private refusedToken: string | undefined;
  private awaitedSince: number | null = null;
  private brokeAt = -Infinity;
  ready = false;

  constructor(
    private readonly origin: string,
    private readonly accessToken: Client['accessToken'],
  ) {}

  on<Type extends FrameType>(type: Type, listener: FrameListener<Type>): () => void {
    const listeners = this.listeners.get(type) ?? new Set();
    this.listeners.set(type, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  open(): void {
    this.wanted = true;
    this.check();
  }

  close(): void {
    this.wanted = false;
    this.refusedToken = undefined;
    this.drop();
  }

  /** For listeners that came after the connect: tells them to fetch what they show. */
  repeatReady(): void {
    if (this.ready) this.emit('ready');
  }

  /** Call when the network or the foreground comes back: reconnects at once, or tests the link that it has. */
  check(): void {
    if (!this.wanted) return;
    this.failures = 0;
    if (!this.ready) this.connect();
    else if (this.awaitedSince === null) this.ping();
    // Android stops timers in the background, so the one that waits for the answer may never have fired.
    else if (Date.now() - this.awaitedSince >= ANSWER_WITHIN_MS) this.connect();
  }

  private emit(type: string, data?: unknown): void {
    this.listeners.get(type)?.forEach((listener) => listener(data as never));
  }

  private after(ms: number, step: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, ms);
  }

  private connect(): void {
    this.drop();
    if (!this.wanted) return;
    const socket = new WebSocket(this.origin.replace(/^http/, 'ws') + SOCKET_PATH);
    this.socket = socket;
    this.after(QUIET_BEFORE_PING_MS, () => this.retry());
    let token: string | undefined;
    socket.onopen = async (): Promise<void> => {
      token = await this.accessToken(this.refusedToken).catch(() => undefined);
      if (this.socket !== socket) return;
      if (token) socket.send(JSON.stringify({ type: 'auth', token }));
      else this.retry();
    };
    socket.onmessage = ({ data }): void =>
      this.receive(JSON.parse(String(data)) as { type: string; data?: unknown });
    socket.onclose = ({ code }): void => {
      // Reconnecting would close another of this user's sockets, so it waits for `check`.
      if (code === SOCKET_REPLACED) return this.drop();
      if (code !== SOCKET_REFUSED) return this.reconnect();
      // An expired token is renewed at once. A second refusal backs off.
      const again = this.refusedToken !== undefined;
      this.refusedToken = token;
      if (again) this.retry();
      else this.connect();
    };
  }

  private receive({ type, data }: { type: string; data?: unknown }): void {
    if (type === 'ready') {
      this.ready = true;
      this.failures = 0;
      this.refusedToken = undefined;
    }
    this.awaitedSince = null;
    this.after(QUIET_BEFORE_PING_MS, () => this.ping());
    this.emit(type, data);
  }

  private ping(): void {
    this.awaitedSince = Date.now();
    this.socket?.send('{"type":"ping"}');
    this.after(ANSWER_WITHIN_MS, () => this.retry());
  }

  /** The first try needs no timer, since Android stops timers in the background. */
  private reconnect(): void {
    if (!this.ready) return this.retry();
    const flapping = Math.abs(Date.now() - this.brokeAt) < FLAPPING_MS;
    this.brokeAt = Date.now();
    if (flapping) this.retry();
    else this.connect();
  }

  private retry(): void {
    this.drop();
    const ceiling = Math.min(SLOWEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
    this.after(ceiling * (0.5 + Math.random() / 2), () => this.connect());
  }

  private drop(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    if (!this.ready) return;
    this.ready = false;
    this.emit('lost');
  }
}
