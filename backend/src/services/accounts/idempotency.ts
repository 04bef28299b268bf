import { setTimeout as sleep } from 'node:timers/promises';
import { conflict, Failure } from '@rel/domain/failure';
import { SECOND } from '@rel/domain/rules/ist';
import { describeError } from '../../config/log';
import type { Context } from '../../context';
import { type Db, isLockConflict } from '../../database';
import {
  claimKey,
  type KeyedRequest,
  readKey,
  releaseKey,
  updateKey,
} from '../../models/accounts/idempotencyKeys';

const LEASE_SECONDS = 15;
/** Shorter than a client waits. */
const WAIT_FOR_FIRST = 8 * SECOND;
const POLL_MS = 100;

/** Claims the key, or returns the sealed reply of the request that had it first. */
async function claimOrReplay(db: Db, key: KeyedRequest, anonymous: boolean): Promise<string | undefined> {
  const giveUpAt = performance.now() + WAIT_FOR_FIRST;
  while (!(await claimKey(db, key, LEASE_SECONDS))) {
    // A stranger who guesses a key must not get endless tries at the sign-in code that went with it.
    const first = await readKey(db, key, anonymous);
    if (!first) continue;
    if (first.request_digest !== key.request_digest)
      throw new Failure(422, 'KEY_REUSED', 'This Idempotency-Key was used for a different request');
    if (first.reply_sealed) return first.reply_sealed;
    if (!first.running)
      throw conflict(
        'OUTCOME_UNKNOWN',
        'This was interrupted and may have been saved. Check before you try again',
      );
    if (performance.now() > giveUpAt)
      throw conflict('IN_PROGRESS', 'This is still being saved. Try again shortly');
    await sleep(POLL_MS);
  }
  return undefined;
}

/** Runs `act` at most once for a key. The key is stored first, so no crash can make it run twice. */
export async function actOnce(
  { db, vault, log }: Context,
  key: KeyedRequest,
  anonymous: boolean,
  act: () => Promise<unknown>,
): Promise<unknown> {
  const sealed = await claimOrReplay(db, key, anonymous);
  if (sealed) return JSON.parse(vault.open(sealed));
  // The caller still gets the outcome if it cannot be stored.
  const warn = (error: unknown): void => void log.warn('storing a reply failed', describeError(error));
  const renewal = setInterval(
    () => void updateKey(db, key, LEASE_SECONDS).catch(warn),
    (LEASE_SECONDS / 3) * SECOND,
  );
  try {
    const data = await act();
    await updateKey(db, key, 0, vault.seal(JSON.stringify(data))).catch(warn);
    return data;
  } catch (error) {
    // A refusal was rolled back, so the key is free again. Any other error may have come after the commit.
    const refused = error instanceof Failure || isLockConflict(error);
    await (refused ? releaseKey(db, key) : updateKey(db, key, 0)).catch(warn);
    throw error;
  } finally {
    clearInterval(renewal);
  }
}
