import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Failure } from '@rel/domain/failure';

// The child process that reads one uploaded file. `readIsolated` starts it.

/** Loaded on demand, so that a sheet does not wait for sharp. Each gives an object of plain data. */
const READERS = {
  bankReply: async () => (await import('./services/billing/replyRows')).readBankReply,
  enquiries: async () => (await import('./services/buyers/enquiryRows')).readEnquiries,
  picture: async () => (await import('./uploads/picture')).readPicture,
  projectSheet: async () => (await import('./services/projects/sheetRows')).readProjectSheet,
  register: async () => (await import('./services/projects/registerRows')).readRegister,
};
export type FileReaders = { [Name in keyof typeof READERS]: Awaited<ReturnType<(typeof READERS)[Name]>> };
export type ReaderMessage =
  { key: string; items: unknown[] } | { result: object } | { failure: ConstructorParameters<typeof Failure> };

const ITEMS_PER_MESSAGE = 500;

// Node can limit only its heap, which leaves out Buffers and sharp. This has a thread of its own, since reading blocks.
const WATCHDOG = `const { parent, bytes } = require('node:worker_threads').workerData;
setInterval(() => {
  if (process.memoryUsage.rss() > bytes || process.ppid !== parent) process.kill(process.pid, 'SIGKILL');
}, 5);`;

const send = (message: ReaderMessage): Promise<unknown> =>
  new Promise((sent) => process.send?.(message, sent));

const [{ name, args, memoryMb }] = await once(process, 'message');
const workerData = { parent: process.ppid, bytes: memoryMb * 2 ** 20 };
const watchdog = new Worker(WATCHDOG, { eval: true, workerData });
const [read] = await Promise.all([READERS[name as keyof FileReaders](), once(watchdog, 'online')]);
try {
  const result: object = await Reflect.apply(read, undefined, args);
  // One large message would block the service while it is decoded.
  for (const [key, list] of Object.entries(result))
    while (Array.isArray(list) && list.length) await send({ key, items: list.splice(0, ITEMS_PER_MESSAGE) });
  await send({ result });
} catch (error) {
  if (!(error instanceof Failure)) throw error;
  await send({ failure: [error.status, error.code, error.message, error.details] });
}
process.exit();
