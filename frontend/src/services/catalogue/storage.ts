import type { Bucket } from '@rel/domain/api/catalogue';
import type { Reply } from '@rel/domain/api/contract';
import { BUCKET_COUNT } from '@rel/domain/rules/catalogue';
import type { Project } from '@rel/domain/schemas/project';
import { accountStorage } from '../accountStorage';
import { CACHE_NAME } from '../queryClient';

/** Change it when a card changes shape, so that an update drops the old ones. */
const VERSION = 1;
const SUMMARY = `${CACHE_NAME}:catalogue`;

/** The phone's copy of its city's projects. */
export interface Catalogue extends Pick<Reply<'GET /catalogue'>, 'total' | 'saved' | 'cost_rates'> {
  /** By index. An empty one is absent. */
  buckets: (Bucket | undefined)[];
  /** When the server was last asked, by the phone's clock. */
  checkedAt: number;
}

type Unit = Project['configurations'][number];

interface PackedBucket extends Omit<Bucket, 'cards'> {
  fields: (keyof Unit)[];
  cards: (Omit<Project, 'configurations'> & { configurations: unknown[][] })[];
}

/** Android holds 6 MB in all. Field names are half of a long price list, so a bucket stores them once. */
function pack({ cards, ...bucket }: Bucket): PackedBucket {
  const fields = Object.keys(cards[0]?.configurations[0] ?? {}) as (keyof Unit)[];
  const toRow = (unit: Unit): unknown[] => fields.map((field) => unit[field]);
  return {
    ...bucket,
    fields,
    cards: cards.map((card) => ({ ...card, configurations: card.configurations.map(toRow) })),
  };
}

function unpack({ index, digest, fields, cards }: PackedBucket): Bucket {
  const toUnit = (row: unknown[]): Unit =>
    Object.fromEntries(fields.map((field, at) => [field, row[at]])) as Unit;
  return {
    index,
    digest,
    cards: cards.map((card) => ({ ...card, configurations: card.configurations.map(toUnit) })),
  };
}

/** What is missing, damaged or of another version counts as absent, and is fetched again. */
async function readRow<Stored, Value>(
  agentId: string,
  name: string,
  read: (stored: Stored) => Value,
): Promise<Value | undefined> {
  try {
    const [version, stored] = JSON.parse((await accountStorage(agentId).getItem(name)) ?? '[]') as [
      number,
      Stored,
    ];
    return version === VERSION ? read(stored) : undefined;
  } catch {
    return undefined;
  }
}

/** A row that cannot be replaced is removed, since it may hold a project that has been revoked. */
async function writeRow(agentId: string, name: string, value: object | undefined): Promise<void> {
  const storage = accountStorage(agentId);
  const remove = (): Promise<void> => storage.removeItem(name).catch(() => undefined);
  await (value ? storage.setItem(name, JSON.stringify([VERSION, value])).catch(remove) : remove());
}

export async function readCatalogue(agentId: string): Promise<Catalogue | undefined> {
  const summary = await readRow(agentId, SUMMARY, (stored: Omit<Catalogue, 'buckets'>) => ({
    ...stored,
    saved: [...stored.saved],
  }));
  if (!summary) return undefined;
  const rows = Array.from({ length: BUCKET_COUNT }, (_, index) =>
    readRow(agentId, `${SUMMARY}:${index}`, unpack),
  );
  return { ...summary, buckets: await Promise.all(rows) };
}

/** Each bucket is a row, since Android reads at most 2 MB in one. Only those that differ from `before` are written. */
export async function writeCatalogue(
  agentId: string,
  { buckets, ...summary }: Catalogue,
  before?: Catalogue,
): Promise<void> {
  const writes: Promise<void>[] = [];
  for (let index = 0; index < BUCKET_COUNT; index++) {
    const bucket = buckets[index];
    if (!before || bucket !== before.buckets[index])
      writes.push(writeRow(agentId, `${SUMMARY}:${index}`, bucket && pack(bucket)));
  }
  // Storage works in order, so a crash leaves no summary that is newer than its buckets.
  await Promise.all([...writes, writeRow(agentId, SUMMARY, summary)]);
}
