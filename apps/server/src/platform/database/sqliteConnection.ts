import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

interface Statement {
  compiled: Sqlite.Statement;
  /** Absent if it gives no rows. */
  columns?: string[];
}

/** Before Node 22, better-sqlite3 takes half as long again over rows that it has to name itself. */
function named<Row>(columns: string[], values: unknown[]): Row {
  const row: Record<string, unknown> = {};
  columns.forEach((column, n) => (row[column] = values[n]));
  return row as Row;
}

/** One connection, which keeps its statements: preparing costs more than running most of ours. */
export class SqliteConnection {
  readonly #database: Sqlite.Database;
  readonly #statements = new LRUCache<string, Statement>({
    max: 500,
    memoMethod: (sql) => {
      const compiled = this.#database.prepare(sql);
      if (!compiled.reader) return { compiled };
      return { compiled: compiled.raw(), columns: compiled.columns().map(({ name }) => name) };
    },
  });

  constructor(file: string, pragmas: string[]) {
    this.#database = new Sqlite(file);
    for (const pragma of pragmas) this.configure(pragma);
  }

  configure(pragma: string): void {
    this.#database.pragma(pragma);
  }

  get inTransaction(): boolean {
    return this.#database.inTransaction;
  }

  onlyReads(sql: string): boolean {
    return this.#statements.memo(sql).compiled.readonly;
  }

  run<Row>(sql: string, parameters: readonly unknown[] = []): QueryResult<Row> {
    const { compiled, columns } = this.#statements.memo(sql);
    // It changes what `select *` gives.
    if (sql.startsWith('alter ')) this.#statements.clear();
    if (!columns) return { rows: [], numAffectedRows: BigInt(compiled.run(parameters).changes) };
    return { rows: compiled.all(parameters).map((values) => named(columns, values as unknown[])) };
  }

  close(): void {
    this.#database.close();
  }
}
