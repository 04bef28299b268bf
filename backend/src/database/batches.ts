import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 500;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** A long loop that lets other work in, since offers and sockets share this thread. */
export async function forEachYielding<Item>(items: Item[], work: (item: Item) => void): Promise<void> {
  for (const [index, batch] of inBatches(items).entries()) {
    if (index) await setImmediate();
    for (const item of batch) work(item);
  }
}
