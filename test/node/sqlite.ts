// Stands in for expo-sqlite's native half. The library's JavaScript and the SQL are real.
import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';

export const sqliteHost = {
  /** Where a database opened by a bare name is kept. */
  directory: '.',
  connections: new Set<DatabaseSync>(),
  /** Surrounds every statement: tests fail or hold one here, and the benchmark times it. */
  around: (_source: string, execute: () => unknown): unknown => execute(),
};

/** As on a device, only the message of SQLite's error reaches JavaScript. */
function natively<Result>(call: () => Result): Result {
  try {
    return call();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

class NativeStatement {
  prepared: StatementSync | undefined;
  private rows: unknown[] = [];

  private get statement() {
    if (!this.prepared) throw new Error('Access to closed resource');
    return this.prepared;
  }

  async runAsync(_database: unknown, params: Record<string, SQLInputValue>) {
    const { statement } = this;
    const execute = () => natively(() => statement.all(...Object.values(params)));
    this.rows = (await sqliteHost.around(statement.sourceSQL, execute)) as unknown[];
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows[0] ?? [] };
  }
  getAllAsync = async () => this.rows.slice(1);
  stepAsync = async () => null;
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => void (this.prepared = undefined);
}

class NativeDatabase {
  private connection!: DatabaseSync;
  constructor(private readonly path: string) {}

  async initAsync() {
    // Node turns foreign keys on by default; SQLite on a phone does not.
    this.connection = new DatabaseSync(this.path, { enableForeignKeyConstraints: false });
    // As expo-sqlite is compiled.
    this.connection.exec('pragma temp_store = memory');
    sqliteHost.connections.add(this.connection);
  }
  async execAsync(source: string) {
    await sqliteHost.around(source, () => natively(() => this.connection.exec(source)));
  }
  async prepareAsync(target: NativeStatement, source: string) {
    target.prepared = natively(() => this.connection.prepare(source));
    target.prepared.setReturnArrays(true);
  }
  async closeAsync() {
    sqliteHost.connections.delete(this.connection);
    this.connection.close();
  }
}

export function closeConnections() {
  sqliteHost.connections.forEach((connection) => connection.close());
  sqliteHost.connections.clear();
}

export default {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return sqliteHost.directory;
  },
  ensureDatabasePathExistsAsync: async () => undefined,
};
