import { create } from 'zustand';

export const OFFLINE_MESSAGE = "You're offline";

interface Connection {
  /** The phone has a network. */
  online: boolean;
  /** The socket is up, so offers can arrive. */
  live: boolean;
  /** Notes saved on the phone that the server does not have yet. */
  waitingNotes: number;
}

export const useConnection = create<Connection>(() => ({ online: true, live: false, waitingNotes: 0 }));
