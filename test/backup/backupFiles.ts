import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { InvalidBackupError } from '../../src/data/backup/errors';
import { exportBackup } from '../../src/data/backup/exportBackup';
import { stageImport } from '../../src/data/backup/importBackup';
import { ENTITY_KINDS } from '../../src/data/entities';
import { listRecordPhotoUris } from '../../src/data/photoCleanup';
import type { Store } from '../../src/data/store';
import { openTestStore } from '../store';
import { createTemporaryDirectory } from '../temporaryDirectory';

export const EXAMPLE_PATH = join(__dirname, '../fixtures/backup-example.json');
export const EXAMPLE_TEXT = readFileSync(EXAMPLE_PATH, 'utf8');

/** Returns the example backup's text after `edit` has changed its parsed form. */
export function editExample(edit) {
  const backup = JSON.parse(EXAMPLE_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}

export function createBackupPhoto(uri: string, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return { uri, md5: createHash('md5').update(bytes).digest('hex'), base64: bytes.toString('base64') };
}

export function writeBackupFile(content: string | Uint8Array, fileName = 'backup.json') {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
}

export async function importFile(store: Store, path: string) {
  const stagedImport = await stageImport(store, path);
  await stagedImport.commit();
  return stagedImport.summary;
}

export function importText(store: Store, content: string | Uint8Array) {
  return importFile(store, writeBackupFile(content));
}

export async function openExampleStore(services?) {
  const store = await openTestStore(services);
  await importFile(store, EXAMPLE_PATH);
  return store;
}

/** Returns the cause for which `content` is refused, or null when it is valid. Changes no data. */
export async function findProblem(store: Store, content: string | Uint8Array) {
  try {
    await (await stageImport(store, writeBackupFile(content))).discard();
    return null;
  } catch (error) {
    if (error instanceof InvalidBackupError) return error.problem;
    throw error;
  }
}

export async function exportParsedBackup(store: Store, includePhotos = true) {
  const { path } = await exportBackup(store, { includePhotos });
  return JSON.parse(readFileSync(path, 'utf8'));
}

export function queryRows(store: Store, sql: string) {
  return store.database.read((session) => session.connection.query(sql));
}

/** Reads every column of every record and setting, and the bytes of every referenced photo (null when missing). */
export async function readAllData(store: Store) {
  const { fileSystem } = store.services;
  const tables = {};
  for (const table of [...ENTITY_KINDS, 'settings']) {
    tables[table] = await queryRows(store, `SELECT * FROM main.${table} ORDER BY 1`);
  }
  const photos = {};
  for (const photoUri of await store.database.read(listRecordPhotoUris)) {
    const path = store.photos.getPhotoPath(photoUri);
    photos[photoUri] = (await fileSystem.getSize(path)) === null ? null : await fileSystem.readBase64(path);
  }
  return { tables, photos };
}

/** Lists what the data and cache directories hold besides the database and the current photo directory. */
export function listTemporaryFiles({ services: { fileSystem }, photos }: Store) {
  const permanentNames = ['records.db', 'records.db-shm', 'records.db-wal', photos.directoryName];
  return [
    ...readdirSync(fileSystem.dataDirectory).filter((name) => !permanentNames.includes(name)),
    ...readdirSync(fileSystem.cacheDirectory),
  ];
}
