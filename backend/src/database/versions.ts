import { conflict } from '@rel/domain/failure';

/** Call it with the row locked. A write that sends no version is not checked, and an absent row has version 0. */
export function requireVersion(row: { version: number } | undefined, sent: number | undefined): void {
  if (sent !== undefined && sent !== (row?.version ?? 0))
    throw conflict('STALE', 'Someone else has changed this since you opened it');
}
