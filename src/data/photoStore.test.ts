import { existsSync, readFileSync, rmSync } from 'node:fs';

import { addPhoto, createImageFile, openTestStore } from '../../test/store';
import { photoUriSchema } from '../domain/schemas';
import { getStorageErrorCode } from './errors';

let store;
let resizeSpy;

beforeEach(async () => {
  store = await openTestStore();
  resizeSpy = jest.spyOn(store.services.imageResizer, 'resizeImage');
});

test('a photo is resized to 2,048 px at quality 0.8', async () => {
  const sourcePath = createImageFile();
  await store.photos.addPhoto(sourcePath);
  expect(resizeSpy).toHaveBeenCalledWith(sourcePath, { maxEdge: 2048, quality: 0.8 });
});

test('a photo is stored under a relative URI that a backup accepts', async () => {
  const photoUri = await addPhoto(store, 'bytes');
  expect(photoUriSchema.safeParse(photoUri).success).toBe(true);
  expect(readFileSync(store.photos.getPhotoPath(photoUri), 'utf8')).toBe('bytes');
});

test('photos that are added in the same millisecond keep their own files', async () => {
  const photoUris = await Promise.all([addPhoto(store, 'first'), addPhoto(store, 'second')]);
  const contents = photoUris.map((photoUri) => readFileSync(store.photos.getPhotoPath(photoUri), 'utf8'));
  expect(contents).toEqual(['first', 'second']);
});

test('thumbnails are not listed as photos', async () => {
  const photoUri = await addPhoto(store);
  expect(await store.photos.listStoredUris()).toEqual([photoUri]);
});

test('a missing thumbnail is regenerated', async () => {
  const photoUri = await addPhoto(store);
  rmSync(store.photos.getThumbnailPath(photoUri));
  expect(existsSync(await store.photos.ensureThumbnail(photoUri))).toBe(true);
});

test('an existing thumbnail is not resized again', async () => {
  const photoUri = await addPhoto(store);
  resizeSpy.mockClear();
  await store.photos.ensureThumbnail(photoUri);
  expect(resizeSpy).not.toHaveBeenCalled();
});

test('the thumbnail of a missing photo is rejected', async () => {
  await expect(store.photos.ensureThumbnail('photos/gone.jpg')).rejects.toMatchObject({
    code: 'unreadableImage',
  });
});

test.each([
  ['Cannot decode', 'unreadableImage'],
  ['ENOSPC: no space left on device', 'diskFull'],
])('the resize error "%s" is reported as %s', async (message, expectedCode) => {
  resizeSpy.mockRejectedValue(new Error(message));
  expect(await addPhoto(store).catch(getStorageErrorCode)).toBe(expectedCode);
});
