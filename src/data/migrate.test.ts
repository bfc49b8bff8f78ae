import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { openExampleStore, queryRows, readAllData } from '../../test/backup/backupFiles';
import { createTestStorageServices, openTestStore } from '../../test/store';
import { migrateDatabase } from './migrate';
import scripts from './migrations/scripts.json';
import { DATABASE_NAME } from './store';
import * as tables from './tables';

/** Returns the example records, with the database closed. */
async function createClosedDatabase() {
  const store = await openExampleStore();
  const data = await readAllData(store);
  await store.database.close();
  return { services: store.services, data };
}

async function withConnection(services, task) {
  const connection = await services.databaseDriver.open(DATABASE_NAME);
  try {
    return await task(connection);
  } finally {
    await connection.close();
  }
}

function applyNextMigration(services, script) {
  return withConnection(services, (connection) => migrateDatabase(connection, [...scripts, script]));
}

function queryDatabase(services, sql) {
  return withConnection(services, (connection) => connection.query(sql));
}

test.each([
  [
    'fails halfway',
    'DELETE FROM expenses; CREATE TABLE tags (id text); SELECT * FROM missing',
    'no such table',
  ],
  ['orphans records', 'CREATE TABLE tags (id text); DELETE FROM pets', 'foreign key violations'],
])('a migration that %s leaves the previous version intact', async (_name, script, expectedMessage) => {
  const { services, data } = await createClosedDatabase();
  await expect(applyNextMigration(services, script)).rejects.toThrow(expectedMessage);
  expect(await queryDatabase(services, 'PRAGMA user_version')).toEqual([[scripts.length]]);
  expect(await queryDatabase(services, "SELECT 1 FROM sqlite_schema WHERE name = 'tags'")).toEqual([]);
  expect(await readAllData(await openTestStore(services))).toEqual(data);
});

test('a migration commits with its version number and runs once', async () => {
  const { services } = await createClosedDatabase();
  await applyNextMigration(services, 'CREATE TABLE tags (id text)');
  await applyNextMigration(services, 'CREATE TABLE tags (id text)');
  expect(await queryDatabase(services, 'PRAGMA user_version')).toEqual([[scripts.length + 1]]);
});

test('a database from a newer version is refused and left untouched', async () => {
  const { services } = await createClosedDatabase();
  await applyNextMigration(services, 'CREATE TABLE tags (id text)');
  const path = join(services.fileSystem.dataDirectory, DATABASE_NAME);
  const bytesBefore = readFileSync(path);
  await expect(openTestStore(services)).rejects.toMatchObject({ code: 'newerDatabase' });
  expect(readFileSync(path).equals(bytesBefore)).toBe(true);
});

test('a migration that rebuilds pets keeps their children', async () => {
  const { services, data } = await createClosedDatabase();
  const [[petsSql]] = await queryDatabase(services, "SELECT sql FROM sqlite_schema WHERE name = 'pets'");
  // The statements that drizzle-kit generates for a changed column.
  await applyNextMigration(
    services,
    `PRAGMA foreign_keys=OFF; ${petsSql.replace('`pets`', '`__new_pets`')};
     INSERT INTO __new_pets SELECT * FROM pets; DROP TABLE pets; ALTER TABLE __new_pets RENAME TO pets;
     PRAGMA foreign_keys=ON;`,
  );
  await queryDatabase(services, `PRAGMA user_version = ${scripts.length}`);
  expect(await readAllData(await openTestStore(services))).toEqual(data);
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['fullfsync', 1],
  ['foreign_keys', 1],
])('an open store has PRAGMA %s = %s', async (pragma, expected) => {
  expect(await queryRows(await openTestStore(), `PRAGMA ${pragma}`)).toEqual([[expected]]);
});

describe('the migrated schema', () => {
  const configs = Object.values(tables).map((table) => getTableConfig(table));
  let services;

  beforeAll(async () => {
    services = createTestStorageServices();
    await withConnection(services, (connection) => migrateDatabase(connection));
  });

  async function expectRows(sql, expectedRows) {
    expect((await queryDatabase(services, sql)).sort()).toEqual(expectedRows.sort());
  }

  test('has the Drizzle tables', () =>
    expectRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
      configs.map(({ name }) => [name]),
    ));

  test.each(configs)('has the Drizzle columns of $name', ({ name, columns }) =>
    expectRows(
      `SELECT name, lower(type), "notnull", pk FROM pragma_table_info('${name}')`,
      columns.map((column) => [
        column.name,
        column.getSQLType(),
        Number(column.notNull),
        Number(column.primary),
      ]),
    ),
  );

  test.each(configs)('has the Drizzle indexes of $name', ({ name, indexes }) =>
    expectRows(
      `SELECT list.name, "unique", (SELECT group_concat(coalesce(name, '')) FROM pragma_index_info(list.name))
       FROM pragma_index_list('${name}') AS list WHERE origin = 'c'`,
      indexes.map(({ config }) => [
        config.name,
        Number(config.unique),
        config.columns.map((column) => column.name).join(),
      ]),
    ),
  );

  test.each(configs)('has the Drizzle foreign keys of $name', ({ name, foreignKeys }) =>
    expectRows(
      `SELECT "from", "table", lower(on_delete) FROM pragma_foreign_key_list('${name}')`,
      foreignKeys.map((key) => [
        key.reference().columns[0].name,
        getTableConfig(key.reference().foreignTable).name,
        key.onDelete,
      ]),
    ),
  );
});
