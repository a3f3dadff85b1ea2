import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';

import type { Db } from './database';

const PLACEHOLDER = '\0';
const placeholders = new Proxy({}, { get: (_target, name: string) => PLACEHOLDER + name });

/**
 * A query that is built once, for hot paths: building one costs more than running it.
 * `build` gets placeholders, so it may only pass its arguments on as values.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const compiledFor = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
  return async (db, args) => {
    const { adapter } = db.getExecutor();
    const compiled = compiledFor.get(adapter) ?? build(db, placeholders as Args).compile();
    compiledFor.set(adapter, compiled);
    const parameters = compiled.parameters.map(value =>
      typeof value === 'string' && value.startsWith(PLACEHOLDER)
        ? args[value.slice(1) as keyof Args]
        : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
