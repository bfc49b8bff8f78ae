import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportParsedBackup, importFile, queryRows, readAllData } from '../../../test/backup/backupFiles';
import { createTestStorageServices, openTestStore } from '../../../test/store';
import { settingsSchema } from '../../domain/schemas';
import { ENTITIES, ENTITY_KINDS, getSchema, listRecordFields } from '../entities';
import migrationScripts from '../migrations/scripts.json';
import { findDraft } from '../repositories/drafts';
import { isEntityKind, SCHEMA_VERSION } from './format';

const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures');
const VERSION_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('version'));
const LATEST_VERSION_NAME = `version${migrationScripts.length}`;

function getBackupPath(versionName) {
  return join(FIXTURE_DIRECTORY, versionName, 'backup.json');
}

function parseBackup(versionName) {
  return JSON.parse(readFileSync(getBackupPath(versionName), 'utf8'));
}

/** Omits the values that a later export changes. */
function readFrozenBackup(versionName) {
  const { exportedAt, schemaVersion, ...contents } = parseBackup(versionName);
  delete contents.settings.schemaVersion;
  return contents;
}

function openFrozenDatabase(versionName) {
  const services = createTestStorageServices();
  cpSync(join(FIXTURE_DIRECTORY, versionName, 'data'), services.fileSystem.dataDirectory, {
    recursive: true,
  });
  return openTestStore(services);
}

async function importFrozenBackup(versionName) {
  const store = await openTestStore();
  await importFile(store, getBackupPath(versionName));
  return store;
}

describe.each(VERSION_NAMES)('%s', (versionName) => {
  test('its database opens with every record, setting and photo', async () => {
    const store = await openFrozenDatabase(versionName);
    expect(await exportParsedBackup(store)).toMatchObject(readFrozenBackup(versionName));
  });

  test('its database keeps its draft', async () => {
    const store = await openFrozenDatabase(versionName);
    expect(await store.database.read((session) => findDraft(session, 'draft'))).toMatchObject({
      formValues: { title: 'Unsaved' },
    });
  });

  test('its database migrates to the schema of a new one', async () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    expect(await queryRows(await openFrozenDatabase(versionName), sql)).toEqual(
      await queryRows(await openTestStore(), sql),
    );
  });

  test('its backup imports with every record, setting and photo', async () => {
    const store = await importFrozenBackup(versionName);
    expect(await exportParsedBackup(store)).toMatchObject(readFrozenBackup(versionName));
  });

  test('its database and its backup give the same derived columns', async () => {
    const migratedData = await readAllData(await openFrozenDatabase(versionName));
    expect(migratedData).toEqual(await readAllData(await importFrozenBackup(versionName)));
  });
});

test('the latest frozen backup has the current schema version', () => {
  expect(parseBackup(LATEST_VERSION_NAME).schemaVersion).toBe(SCHEMA_VERSION);
});

// A release accepts any file of its own schema version, and would drop the parts that it does not know.
describe.each(VERSION_NAMES.filter((name) => parseBackup(name).schemaVersion === SCHEMA_VERSION))(
  '%s, which has the current schema version,',
  (versionName) => {
    const backup = readFrozenBackup(versionName);

    test('has every collection', () => {
      expect(new Set(Object.keys(backup).filter(isEntityKind))).toEqual(new Set(ENTITY_KINDS));
    });

    test('has every setting', () => {
      expect(new Set(Object.keys(backup.settings))).toEqual(new Set(Object.keys(settingsSchema.shape)));
    });

    test.each(ENTITY_KINDS)('has a value for every field of %s', (kind) => {
      expect(new Set(backup[kind].flatMap(Object.keys))).toEqual(new Set(listRecordFields(kind)));
    });
  },
);

describe.each(ENTITY_KINDS)('the latest frozen %s', (kind) => {
  const records = readFrozenBackup(LATEST_VERSION_NAME)[kind];

  // The clean-up deletes, and an export omits, the photos of any other field.
  test('refer to photos only in the registered photo field', () => {
    const photoFields = listRecordFields(kind).filter((field) =>
      JSON.stringify(records.map((record) => record[field])).includes('"photos/'),
    );
    expect(photoFields).toEqual([ENTITIES[kind].photoField].filter(Boolean));
  });

  test('parse the same whether an optional field is absent or null', () => {
    for (const field of listRecordFields(kind)) {
      const [absent, withNull] = [undefined, null].map(
        (value) => getSchema(kind).safeParse({ ...records[0], [field]: value }).data,
      );
      expect({ field, record: withNull }).toEqual({ field, record: absent });
    }
  });
});
