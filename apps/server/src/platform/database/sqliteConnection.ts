import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

/** One connection, which keeps its statements: preparing costs more than running most of ours. */
export class SqliteConnection {
  readonly #database: Sqlite.Database;
  readonly #statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (sql) => this.#database.prepare(sql),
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
    return this.#statements.memo(sql).readonly;
  }

  run<Row>(sql: string, parameters: readonly unknown[] = []): QueryResult<Row> {
    const statement = this.#statements.memo(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  close(): void {
    this.#database.close();
  }
}
