import type { CompiledQuery } from 'kysely';
import type { Db } from './tables';

/**
 * For a statement on a busy path, since building one costs about as much as running it. `build` runs
 * once, on stand-ins, so it may pass each value on but never look at it.
 */
export function compiledOnce<Values extends Record<string, unknown>, Row>(
  build: (db: Db, values: Values) => { compile(db: Db): CompiledQuery<Row> },
): (db: Db, values: Values) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    compiled ??= build(db, new Proxy(values, { get: (_values, name) => Symbol(String(name)) })).compile(db);
    const parameters = compiled.parameters.map((given) =>
      typeof given === 'symbol' ? values[given.description as string] : given,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
