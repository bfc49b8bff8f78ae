import { Platform } from 'react-native';

import { describeDatabaseContract } from '../../../test/contracts/database';
import { nativeModules } from '../../../test/nativeModules';
import { openStatements } from '../../../test/nativeModules/sqlite';
import { createNodeFileSystem } from '../../../test/services/nodeFileSystem';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { createDatabaseDriver } from './database';

function createDriver(dataDirectory = `${createTemporaryDirectory()}/data`) {
  return createDatabaseDriver(createNodeFileSystem(dataDirectory, createTemporaryDirectory()));
}

describeDatabaseContract(createDriver);

it('excludes the data directory from iOS backups', async () => {
  const dataDirectory = createTemporaryDirectory();
  await (await createDriver(dataDirectory).open('test.db')).close();
  const expectedCalls = Platform.select({ ios: [[dataDirectory]], android: [] });
  expect(nativeModules.BackupExclusion.excludeFromBackup.mock.calls).toEqual(expectedCalls);
});

describe('statement cache', () => {
  let connection;

  beforeEach(async () => {
    connection = await createDriver().open('test.db');
  });

  afterEach(() => connection.close());

  it('prepares a repeated statement once', async () => {
    await connection.query('SELECT ?', [1]);
    expect(await connection.query('SELECT ?', [2])).toEqual([[2]]);
    expect(openStatements.size).toBe(1);
  });

  it('holds at most 64 statements', async () => {
    for (let value = 0; value < 100; value++) await connection.query(`SELECT ${value}`);
    expect(openStatements.size).toBe(64);
  });

  it('keeps a statement that is in frequent use', async () => {
    await connection.query('SELECT ?', [0]);
    const [frequentStatement] = openStatements;
    for (let value = 0; value < 100; value++) {
      await connection.query(`SELECT ${value}`);
      await connection.query('SELECT ?', [value]);
    }
    expect(openStatements.has(frequentStatement)).toBe(true);
  });
});
