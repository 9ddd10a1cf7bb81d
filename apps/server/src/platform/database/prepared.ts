import type { Compilable, CompiledQuery, QueryResult } from 'kysely';

import type { Database } from './schema';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once, for the few that every request or upload runs: building one costs
 * more than running it. `build` gets stand-ins for the values, so it may only pass them on, and
 * every call must give the same names.
 */
export function prepared<Values extends object, Result>(
  build: (db: Database, values: Values) => Compilable<Result>
): (db: Database, values: Values) => Promise<QueryResult<Result>> {
  const byDialect = new WeakMap<object, CompiledQuery<Result>>();
  return (db, values) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) {
      const slots = Object.fromEntries(Object.keys(values).map((name) => [name, new Slot(name)]));
      query = build(db, slots as Values).compile();
      byDialect.set(adapter, query);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter
    );
    return db.executeQuery({ ...query, parameters });
  };
}
