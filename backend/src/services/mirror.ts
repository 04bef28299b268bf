import { Mutex } from 'async-mutex';
import type { Changes } from '../models/changes';
import type { Db } from '../models/tables';
import { forEachInTurn } from './batches';

interface MirrorPlan<Row, Copy> {
  readChanges(db: Db, since: string | null): Promise<Changes<Row>>;
  empty(): Copy;
  apply(copy: Copy, row: Row): void;
  /** A worn copy is dropped and read afresh. */
  isWorn?(copy: Copy): boolean;
}

type ReadMirror<Copy> = <Result>(db: Db, reader: (copy: Copy) => Result) => Promise<Result>;

/** A copy of a table in this process's memory. Before each read it takes in what any process has committed. */
export function mirror<Row, Copy>(plan: MirrorPlan<Row, Copy>): ReadMirror<Copy> {
  const mirrors = new WeakMap<Db, { copy: Copy; snapshot: string | null; turn: Mutex }>();
  return (db, reader) => {
    const held = mirrors.get(db) ?? { copy: plan.empty(), snapshot: null, turn: new Mutex() };
    mirrors.set(db, held);
    return held.turn.runExclusive(async () => {
      if (plan.isWorn?.(held.copy)) Object.assign(held, { copy: plan.empty(), snapshot: null });
      const { snapshot, rows } = await plan.readChanges(db, held.snapshot);
      await forEachInTurn(rows, (row) => plan.apply(held.copy, row));
      held.snapshot = snapshot;
      return reader(held.copy);
    });
  };
}
