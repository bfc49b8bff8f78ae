import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openStore, type Store } from '../src/data/store';
import { saveRecord } from '../src/data/write';
import { createNodeStorageServices } from './services/nodeStorageServices';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createTestClock } from './time';

export function createTestStorageServices(now?: string) {
  return { ...createNodeStorageServices(createTemporaryDirectory()), clock: createTestClock(now) };
}

export function openTestStore(services = createTestStorageServices()) {
  return openStore(services, 'USD');
}

export function addPet(store: Store, fields = {}) {
  const createdAt = store.services.clock.getNow().toISOString();
  return saveRecord(store, 'pets', { name: 'Mochi', species: 'dog', sex: 'female', createdAt, ...fields });
}

/** Writes a file that the Node image resizer accepts, and returns its path. */
export function createImageFile(content = 'image bytes') {
  const path = join(createTemporaryDirectory(), 'image.jpg');
  writeFileSync(path, content);
  return path;
}

export function addPhoto(store: Store, content?: string) {
  return store.photos.addPhoto(createImageFile(content));
}
