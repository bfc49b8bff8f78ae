import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import {
  createBackupPhoto,
  editExample,
  EXAMPLE_TEXT,
  findProblem,
  importText,
  openExampleStore,
} from '../../../test/backup/backupFiles';
import { createTestStorageServices, openTestStore } from '../../../test/store';

const EXAMPLE = JSON.parse(EXAMPLE_TEXT);
const BEACH_URI = 'photos/beach-1.jpg';

const withoutPhotos = editExample((backup) => delete backup.photos);
const withOtherPhoto = editExample((backup) => {
  backup.pets[0].avatarUri = 'photos/other.jpg';
  backup.photos = [createBackupPhoto('photos/other.jpg', 'other')];
});
const withCaseVariants = editExample((backup) => {
  backup.diaryEntries[0].photoUris = ['photos/a.jpg', 'photos/A.jpg'];
  backup.photos.push(createBackupPhoto('photos/a.jpg', 'lower'), createBackupPhoto('photos/A.jpg', 'upper'));
});

function readPhoto(store, photoUri) {
  return readFileSync(store.photos.getPhotoPath(photoUri));
}

test.each([
  ['has no photos key', withoutPhotos],
  ['lacks that URI', withOtherPhoto],
])('a referenced photo on this phone is kept when the file %s', async (_name, text) => {
  const store = await openExampleStore();
  expect(await importText(store, text)).toMatchObject({ keptPhotoCount: 1, missingPhotoCount: 0 });
  expect(readPhoto(store, BEACH_URI).toString('base64')).toBe(EXAMPLE.photos[0].base64);
});

test('a photo that neither the file nor this phone has is counted as missing', async () => {
  const summary = await importText(await openTestStore(), withoutPhotos);
  expect(summary).toMatchObject({ photoCount: 0, keptPhotoCount: 0, missingPhotoCount: 1 });
});

test("the file's photo replaces a different one with the same URI", async () => {
  const store = await openExampleStore();
  await importText(
    store,
    editExample((backup) => (backup.photos = [createBackupPhoto(BEACH_URI, 'new')])),
  );
  expect(readPhoto(store, BEACH_URI).toString()).toBe('new');
});

test('photos of the replaced records are deleted when the file has no photos', async () => {
  const store = await openExampleStore();
  await importText(store, withoutPhotos.replaceAll('beach-1', 'beach-2'));
  expect(await store.photos.listStoredUris()).toEqual([]);
});

test('URIs that differ only in case are refused on a case-insensitive file system', async () => {
  const services = createTestStorageServices();
  for (const method of ['writeBase64', 'getSize', 'getMd5']) {
    const original = services.fileSystem[method];
    services.fileSystem[method] = (path, ...rest) =>
      original(join(dirname(path), basename(path).toLowerCase()), ...rest);
  }
  expect(await findProblem(await openTestStore(services), withCaseVariants)).toEqual({
    code: 'photoNameConflict',
    location: { key: 'photos', index: 2, id: 'photos/A.jpg' },
  });
});

// Other systems have a case-insensitive temporary directory by default.
(process.platform === 'linux' ? test : test.skip)(
  'URIs that differ only in case keep their own bytes',
  async () => {
    const store = await openTestStore();
    await importText(store, withCaseVariants);
    expect(['a', 'A'].map((name) => readPhoto(store, `photos/${name}.jpg`).toString())).toEqual([
      'lower',
      'upper',
    ]);
  },
);
