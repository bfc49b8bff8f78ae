import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, startAppWithPet } from '../../../test/app';
import { createImageFile } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';
import { PICKED_FILE_NAME } from '../../platform/fileSystem';

function writeCacheFile({ fileSystem }, relativePath) {
  const path = join(fileSystem.cacheDirectory, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, 'image bytes');
  return path;
}

async function pickPhotos(services, paths) {
  const photos = paths.map((path) => ({ path, takenOn: null, coordinates: null }));
  services.photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', photos });
  await startAppWithPet({ services, url: '/diary-entries/edit' });
  await pressControl('Library');
}

test('the picker’s copy is deleted once the photo is stored', async () => {
  const services = createTestServices();
  const path = writeCacheFile(services, 'ImagePicker/photo.jpg');
  await pickPhotos(services, [path]);
  await screen.findByRole('button', { name: 'Open photo 1 of 1' });
  await waitFor(() => expect(existsSync(path)).toBe(false));
});

test('the picker’s copy of an unreadable photo is deleted', async () => {
  const services = createTestServices();
  jest.spyOn(services.imageResizer, 'resizeImage').mockRejectedValue(new Error('Cannot decode.'));
  const path = writeCacheFile(services, 'ImagePicker/photo.jpg');
  await pickPhotos(services, [path]);
  await waitFor(() => expect(existsSync(path)).toBe(false));
});

test('the picker’s copy of a tenth photo is deleted', async () => {
  const services = createTestServices();
  const paths = Array.from({ length: 10 }, (_, index) =>
    writeCacheFile(services, `ImagePicker/${index}.jpg`),
  );
  await pickPhotos(services, paths);
  await waitFor(() => expect(paths.filter(existsSync)).toEqual([]));
});

test('a picked photo outside the cache is kept', async () => {
  const services = createTestServices();
  const [originalPath, copyPath] = [createImageFile(), writeCacheFile(services, 'ImagePicker/photo.jpg')];
  await pickPhotos(services, [originalPath, copyPath]);
  await waitFor(() => expect(existsSync(copyPath)).toBe(false));
  expect(existsSync(originalPath)).toBe(true);
});

test('shared images are deleted at the next launch', async () => {
  const services = createTestServices();
  const path = writeCacheFile(services, 'shared-images/Mochi-2025-01.png');
  await startAppWithPet({ services });
  await waitFor(() => expect(existsSync(path)).toBe(false));
});

test('the copy of a picked backup is deleted at the next launch', async () => {
  const services = createTestServices();
  const path = writeCacheFile(services, PICKED_FILE_NAME);
  await startAppWithPet({ services });
  await waitFor(() => expect(existsSync(path)).toBe(false));
});
