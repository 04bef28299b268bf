import { EventEmitter } from 'node:events';
import type { WebSocket } from 'ws';
import { type OutboxEntry, SERVICE, type Signal } from '../database';

/** Hands outbox entries to this process's own sockets and jobs. */
export class Hub {
  private readonly sockets = new Map<string, Set<WebSocket>>();
  private readonly signals = new EventEmitter().setMaxListeners(0);

  join(audience: string, socket: WebSocket): void {
    const members = this.sockets.get(audience) ?? new Set();
    this.sockets.set(audience, members.add(socket));
    socket.once('close', () => {
      members.delete(socket);
      if (!members.size) this.sockets.delete(audience);
    });
  }

  /** The audiences that have an open socket here. */
  audiences(): string[] {
    return [...this.sockets.keys()];
  }

  deliver({ audience, type, data }: OutboxEntry): void {
    if (audience === SERVICE) this.signals.emit(type, data);
    else this.sockets.get(audience)?.forEach((socket) => socket.send(JSON.stringify({ type, data })));
  }

  on(type: Signal, listener: (subject: string) => void): () => void {
    this.signals.on(type, listener);
    return () => void this.signals.off(type, listener);
  }
}
