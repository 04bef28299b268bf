import { Mutex } from 'async-mutex';
import { type Changes, type Db, forEachYielding } from '../../database';

interface MirrorPlan<Row, Copy, Read> {
  readChanges(db: Db, since: string | null): Promise<Read>;
  empty(): Copy;
  apply(copy: Copy, row: Row): void;
  /** A worn copy is dropped and read afresh. */
  needsRebuild?(copy: Copy): boolean;
}

type ReadMirror<Copy, Read> = <Result>(db: Db, reader: (copy: Copy, read: Read) => Result) => Promise<Result>;

/** A copy of a table in this process's memory. Before each read it takes in what any process has committed. */
export function mirror<Row, Copy, Read extends Changes<Row> = Changes<Row>>(
  plan: MirrorPlan<Row, Copy, Read>,
): ReadMirror<Copy, Read> {
  const mirrors = new WeakMap<Db, { copy: Copy; snapshot: string | null; turn: Mutex }>();
  return (db, reader) => {
    const held = mirrors.get(db) ?? { copy: plan.empty(), snapshot: null, turn: new Mutex() };
    mirrors.set(db, held);
    return held.turn.runExclusive(async () => {
      if (plan.needsRebuild?.(held.copy)) Object.assign(held, { copy: plan.empty(), snapshot: null });
      const read = await plan.readChanges(db, held.snapshot);
      await forEachYielding(read.rows, (row) => plan.apply(held.copy, row));
      held.snapshot = read.snapshot;
      return reader(held.copy, read);
    });
  };
}
