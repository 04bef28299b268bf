import { EventEmitter } from 'node:events';
import type { EventData } from '@rel/domain/api/contract';
import type { WebSocket } from 'ws';
import { EVERY_AGENT, type OutboxEntry, SERVICE, type Signal, STAFF } from '../database';

/** The queue changes many times a second, and each refresh makes every console fetch again. */
const STAFF_REFRESH_EVERY_MS = 250;
/** Spreads a frame for every agent over time, since each phone answers it with requests. */
const BROADCAST_MS_PER_AGENT = 2;

/** Hands outbox entries to this process's own sockets and jobs. */
export class Hub {
  private readonly sockets = new Map<string, Set<WebSocket>>();
  private readonly signals = new EventEmitter().setMaxListeners(0);
  private staleForStaff: Set<string> | undefined;

  join(audience: string, socket: WebSocket): void {
    const members = this.sockets.get(audience) ?? new Set();
    this.sockets.set(audience, members.add(socket));
    socket.once('close', () => {
      members.delete(socket);
      if (!members.size) this.sockets.delete(audience);
    });
  }

  connectedAgents(): string[] {
    return [...this.sockets.keys()].filter((audience) => audience !== STAFF);
  }

  deliver({ audience, type, data }: OutboxEntry): void {
    if (audience === SERVICE) this.signals.emit(type, data);
    else if (audience === STAFF && type === 'data.stale')
      this.refreshStaff((data as EventData<'data.stale'>).routes);
    else if (audience !== EVERY_AGENT) for (const one of audience.split(' ')) this.send(one, type, data);
    else
      this.connectedAgents().forEach((id, index) =>
        setTimeout(() => this.send(id, type, data), index * BROADCAST_MS_PER_AGENT).unref(),
      );
  }

  on(type: Signal, listener: (subject: string) => void): () => void {
    this.signals.on(type, listener);
    return () => void this.signals.off(type, listener);
  }

  private send(audience: string, type: string, data: unknown): void {
    this.sockets.get(audience)?.forEach((socket) => socket.send(JSON.stringify({ type, data })));
  }

  /** The first goes at once, and those that follow closely go together. */
  private refreshStaff(routes: string[]): void {
    if (this.staleForStaff) return routes.forEach((route) => this.staleForStaff?.add(route));
    const gathered = (this.staleForStaff = new Set<string>());
    this.send(STAFF, 'data.stale', { routes });
    setTimeout(() => {
      this.staleForStaff = undefined;
      if (gathered.size) this.refreshStaff([...gathered]);
    }, STAFF_REFRESH_EVERY_MS).unref();
  }
}
