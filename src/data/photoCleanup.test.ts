import { existsSync } from 'node:fs';

import { addPet, addPhoto, openTestStore } from '../../test/store';
import { deleteUnreferencedPhotos } from './photoCleanup';
import { saveDraft } from './repositories/drafts';
import { deleteRecord, saveRecord } from './write';

let store;
let pet;
let photoUri;

beforeEach(async () => {
  store = await openTestStore();
  pet = await addPet(store);
  photoUri = await addPhoto(store);
});

async function restartStore() {
  await store.database.close();
  store = await openTestStore(store.services);
}

async function listUrisAfterCleanup() {
  await deleteUnreferencedPhotos(store);
  return store.photos.listStoredUris();
}

function saveDiaryEntry() {
  return saveRecord(store, 'diaryEntries', {
    petId: pet.id,
    title: 'Snow',
    date: '2026-01-05',
    text: '',
    photoUris: [photoUri],
  });
}

test('an unreferenced photo and its thumbnail are deleted after a restart', async () => {
  await restartStore();
  expect(await listUrisAfterCleanup()).toEqual([]);
  expect(existsSync(store.photos.getThumbnailPath(photoUri))).toBe(false);
});

test('the photo of an open form is kept', async () => {
  expect(await listUrisAfterCleanup()).toEqual([photoUri]);
});

test.each([
  ['an avatar', () => saveRecord(store, 'pets', { ...pet, avatarUri: photoUri })],
  ['a diary entry', saveDiaryEntry],
  [
    'a memoir',
    () =>
      saveRecord(store, 'memoirs', {
        petId: pet.id,
        year: 2026,
        featuredPhotoUris: [photoUri],
        closingNote: '',
      }),
  ],
  ['a draft', () => saveDraft(store, { key: 'diary', petId: pet.id, formValues: {}, photoUris: [photoUri] })],
])('the photo of %s is kept after a restart', async (_name, saveReference) => {
  await saveReference();
  await restartStore();
  expect(await listUrisAfterCleanup()).toEqual([photoUri]);
});

test('the photo of a pending Undo is kept', async () => {
  const entry = await saveDiaryEntry();
  await restartStore();
  await deleteRecord(store, 'diaryEntries', entry.id);
  expect(await listUrisAfterCleanup()).toEqual([photoUri]);
});

test('a shared photo is kept when one of its records is deleted', async () => {
  await saveDiaryEntry();
  await deleteRecord(store, 'diaryEntries', (await saveDiaryEntry()).id);
  await restartStore();
  expect(await listUrisAfterCleanup()).toEqual([photoUri]);
});

test('nothing is deleted when the references cannot be read', async () => {
  await restartStore();
  jest.spyOn(store.database, 'read').mockRejectedValue(new Error('I/O error'));
  await expect(deleteUnreferencedPhotos(store)).rejects.toThrow('I/O error');
  expect(await store.photos.listStoredUris()).toEqual([photoUri]);
});

test('the clean-up waits for a running export or import', async () => {
  await restartStore();
  const listSpy = jest.spyOn(store.photos, 'listStoredUris');
  const releaseMutex = await store.photos.maintenanceMutex.acquire();
  const cleanup = deleteUnreferencedPhotos(store);
  await new Promise((resolve) => setImmediate(resolve));
  expect(listSpy).not.toHaveBeenCalled();
  releaseMutex();
  await cleanup;
  expect(await store.photos.listStoredUris()).toEqual([]);
});

test('a photo is kept when it moves between tables during the clean-up', async () => {
  await saveDiaryEntry();
  await restartStore();
  const { read } = store.database;
  jest.spyOn(store.database, 'read').mockImplementationOnce(async (task) => {
    const avatarUris = await read(task);
    // Plain SQL, because a delete through the write path would retain the photo for Undo.
    await read(({ connection }) =>
      connection.execute(`UPDATE pets SET avatarUri = '${photoUri}'; DELETE FROM diaryEntries`),
    );
    return avatarUris;
  });
  expect(await listUrisAfterCleanup()).toEqual([photoUri]);
});
