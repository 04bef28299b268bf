import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { Failure } from '@rel/domain/failure';
import { Semaphore } from 'async-mutex';
import { PACKAGE_ROOT } from '../config/folders';
import type { FileReaders, ReaderMessage } from '../fileReader';

const READER = path.join(PACKAGE_ROOT, 'dist/server/fileReader.js');
const LIMITS = { memoryMb: 768, seconds: 60 };
const slots = new Semaphore(2);

function overLimit(name: keyof FileReaders, limit: string): Failure {
  const advice =
    name === 'picture' ? 'Save it smaller' : 'Split it, or delete stray cells far from the table';
  return new Failure(413, 'TOO_LARGE', `The file needs more than ${limit} to read. ${advice}`);
}

/** Runs a reader in a child process, so that no file can stall the service or use up its memory. */
export function readIsolated<Name extends keyof FileReaders>(
  name: Name,
  args: Parameters<FileReaders[Name]>,
  { memoryMb, seconds } = LIMITS,
): Promise<ReturnType<FileReaders[Name]>> {
  return slots.runExclusive(async () => {
    const child = fork(READER, {
      // Makes V8 collect garbage before the limit is reached.
      execArgv: [`--max-old-space-size=${Math.round(memoryMb * 0.75)}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      timeout: seconds * 1000,
      killSignal: 'SIGKILL',
    });
    const lists: Record<string, unknown[]> = {};
    let last: ReaderMessage | undefined;
    child.on('message', (message: ReaderMessage) => {
      if ('items' in message) (lists[message.key] ??= []).push(...message.items);
      else last = message;
    });
    // A failed send means that the child has ended, which is handled below.
    child.on('spawn', () => child.send({ name, args, memoryMb }, () => undefined));
    const [[, signal], errors] = await Promise.all([
      once(child, 'close'),
      child.stderr && text(child.stderr),
    ]);
    if (last && 'result' in last) return { ...last.result, ...lists } as ReturnType<FileReaders[Name]>;
    if (last && 'failure' in last) throw new Failure(...last.failure);
    if (child.killed) throw overLimit(name, `${seconds} seconds`);
    if (signal === 'SIGKILL' || /out of memory|invalid (size|array length)/i.test(errors ?? ''))
      throw overLimit(name, `${memoryMb} MB of memory`);
    throw new Error(`The ${name} reader failed: ${signal ?? ''} ${errors}`);
  });
}
