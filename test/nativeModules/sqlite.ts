import { DatabaseSync } from 'node:sqlite';

export const openStatements = new Set<NativeStatement>();

/** Like the native class, returns the first row from `runAsync` and repeats a run's error from `finalizeAsync`. */
class NativeStatement {
  statement;
  remainingRows = [];
  lastError = null;

  async runAsync(_database, parameters) {
    try {
      const [firstRowValues = [], ...remainingRows] = this.statement.all(...Object.values(parameters));
      this.remainingRows = remainingRows;
      return { lastInsertRowId: 0, changes: 0, firstRowValues };
    } catch (error) {
      this.lastError = error;
      throw error;
    }
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {
    openStatements.delete(this);
    this.statement = null;
    if (this.lastError) throw this.lastError;
  }
}

class NativeDatabase {
  database;

  constructor(private readonly path: string) {}

  async initAsync() {
    this.database = new DatabaseSync(this.path, { returnArrays: true });
  }

  async execAsync(script) {
    this.database.exec(script);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.database.prepare(sql);
    openStatements.add(nativeStatement);
  }

  async closeAsync() {
    this.database.close();
  }
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => undefined,
};
