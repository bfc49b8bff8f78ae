import type { DatabaseConnection, DatabaseDriver } from '../../src/platform/database';

export function describeDatabaseContract(createDriver: () => DatabaseDriver | Promise<DatabaseDriver>) {
  describe('DatabaseDriver contract', () => {
    let driver: DatabaseDriver;
    let connection: DatabaseConnection;

    beforeEach(async () => {
      driver = await createDriver();
      connection = await driver.open('test.db');
      await connection.execute(
        "CREATE TABLE pets (name TEXT UNIQUE); INSERT INTO pets VALUES ('Ada'), ('Bo')",
      );
    });

    afterEach(() => connection.close());

    it('returns rows as arrays, also for columns that share a name', async () => {
      const rows = await connection.query('SELECT name, lower(name) AS name FROM pets ORDER BY rowid');
      expect(rows).toEqual([
        ['Ada', 'ada'],
        ['Bo', 'bo'],
      ]);
    });

    it('returns no rows for a query without a match', async () => {
      expect(await connection.query('SELECT name FROM pets WHERE name = ?', ['Cy'])).toEqual([]);
    });

    it('binds text, numbers and null', async () => {
      const values = ['豆豆 🐾', 1_781_000_000_000, 4.25, null];
      expect(await connection.query('SELECT ?, ?, ?, ?', values)).toEqual([values]);
    });

    it('runs a statement again after it failed', async () => {
      const sql = 'INSERT INTO pets VALUES (?) RETURNING name';
      await expect(connection.query(sql, ['Ada'])).rejects.toThrow(/UNIQUE/);
      expect(await connection.query(sql, ['Cy'])).toEqual([['Cy']]);
    });

    it('keeps data across connections', async () => {
      await connection.close();
      connection = await driver.open('test.db');
      expect(await connection.query('SELECT count(*) FROM pets')).toEqual([[2]]);
    });

    it('opens a removed database empty', async () => {
      await connection.close();
      await driver.remove('test.db');
      connection = await driver.open('test.db');
      expect(await connection.query('SELECT name FROM sqlite_master')).toEqual([]);
    });

    it('accepts the removal of a missing database', async () => {
      await expect(driver.remove('missing.db')).resolves.toBeUndefined();
    });
  });
}
