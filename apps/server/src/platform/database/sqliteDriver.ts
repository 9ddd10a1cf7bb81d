import { Mutex } from 'async-mutex';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import { open, type FileHandle } from 'node:fs/promises';

import { SqliteConnection } from './sqliteConnection';

// A savepoint's journal, or a large sort, would otherwise spill into a file outside the data folder.
const IN_MEMORY = 'temp_store = MEMORY';
const WRITER_PRAGMAS = [
  'journal_mode = WAL',
  // All that FULL adds is a sync of the log at each commit, which the driver does itself.
  'synchronous = NORMAL',
  // On macOS a plain fsync stops at the drive's cache. Node's goes past it, and so must SQLite's.
  'checkpoint_fullfsync = ON',
  'wal_autocheckpoint = 0',
  'foreign_keys = ON',
  // Erased credentials and destroyed keys must not linger in free pages.
  'secure_delete = ON',
  IN_MEMORY,
];
const CHECKPOINT_PAGES = 1000;
/** The one write that SQLite refuses inside a transaction. */
export const EMPTY_LOG = 'pragma wal_checkpoint(truncate)';

/**
 * SQLite with each commit synced off the main thread. Until that sync ends, the commit is not
 * answered, no other write begins, and reads go to a second connection that is held at the state
 * before it. So nobody learns of anything that a power cut could take back.
 */
export class SqliteDriver implements Driver {
  readonly #writer: SqliteConnection;
  readonly #reader: SqliteConnection;
  readonly #turn = new Mutex();
  #writing: DatabaseConnection | undefined;
  #log: FileHandle | undefined;
  #failedSync: Error | undefined;

  constructor(private readonly file: string) {
    this.#writer = new SqliteConnection(file, WRITER_PRAGMAS);
    this.#reader = new SqliteConnection(file, [IN_MEMORY]);
  }

  async init(): Promise<void> {
    // The first read makes the log, in which a killed server may have left a commit unsynced.
    this.#writer.run('pragma schema_version');
    this.#log = await open(`${this.file}-wal`, 'r+');
    await this.#log.datasync();
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const connection: DatabaseConnection = {
      executeQuery: (query) => this.#execute(connection, query),
      streamQuery() {
        throw new Error('Read a page at a time');
      },
    };
    return connection;
  }

  async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await this.#turn.acquire();
    this.#writing = connection;
    this.#writer.run('begin');
  }

  async commitTransaction(): Promise<void> {
    this.#reader.run('begin');
    try {
      this.#reader.run('pragma schema_version');
      this.#writer.run('commit');
      await this.#syncLog();
    } finally {
      this.#reader.run('rollback');
    }
    this.#checkpointIfDue();
    this.#endTurn();
  }

  /** Kysely calls this after a commit that failed, too. */
  async rollbackTransaction(): Promise<void> {
    // On a full disk SQLite rolls back by itself, and a second rollback's error would hide the cause.
    if (this.#writer.inTransaction) this.#writer.run('rollback');
    this.#endTurn();
  }

  async releaseConnection(): Promise<void> {}

  async destroy(): Promise<void> {
    await this.#turn.runExclusive(async () => {
      await this.#log?.close();
      this.#reader.close();
      this.#writer.close();
    });
  }

  async #execute<Row>(
    connection: DatabaseConnection,
    query: CompiledQuery
  ): Promise<QueryResult<Row>> {
    const { sql, parameters } = query;
    if (this.#failedSync) throw this.#failedSync;
    if (this.#writing === connection) {
      if (!this.#writer.inTransaction) throw new Error('SQLite has undone this transaction');
      return this.#writer.run(sql, parameters);
    }
    if (sql === EMPTY_LOG) return this.#turn.runExclusive(() => this.#emptyLog());
    // Each commit empties the reader's cache, so the writer serves reads whenever it is free.
    if (this.#writer.onlyReads(sql))
      return (this.#writing ? this.#reader : this.#writer).run(sql, parameters);
    await this.beginTransaction(connection);
    try {
      const result = await this.#execute<Row>(connection, query);
      await this.commitTransaction();
      return result;
    } catch (error) {
      await this.rollbackTransaction();
      throw error;
    }
  }

  /** It gives way to a backup that is reading: SQLite would wait for it on the main thread. */
  #emptyLog<Row>(): QueryResult<Row> {
    const [before] = this.#writer.run<{ timeout: number }>('pragma busy_timeout').rows;
    this.#writer.configure('busy_timeout = 0');
    try {
      return this.#writer.run(EMPTY_LOG);
    } finally {
      this.#writer.configure(`busy_timeout = ${before!.timeout}`);
    }
  }

  /** After a failure the system may drop the pages and report the next sync as good. */
  async #syncLog(): Promise<void> {
    await this.#log!.datasync().catch((cause: unknown) => {
      this.#failedSync = new Error('The disk failed. Check it, then restart the server.', {
        cause,
      });
      throw this.#failedSync;
    });
  }

  /** SQLite's own checkpoint would run within the commit, where the reader holds it back. */
  #checkpointIfDue(): void {
    const [state] = this.#writer.run<{ log: number }>('pragma wal_checkpoint(noop)').rows;
    if (state!.log < CHECKPOINT_PAGES) return;
    try {
      this.#writer.run('pragma wal_checkpoint(passive)');
    } catch {
      // As on a full disk. The commit is safe in the log, and the next one tries again.
    }
  }

  #endTurn(): void {
    this.#writing = undefined;
    this.#turn.release();
  }
}
