import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Clock } from '../../src/platform/device';
import type { ImageResizer } from '../../src/platform/photos';
import type { StorageServices } from '../../src/platform/services';
import { createNodeDatabaseDriver } from './nodeDatabaseDriver';
import { createNodeFileSystem } from './nodeFileSystem';

const systemClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** Node has no image codec, so this copies the bytes and reports a square of the requested size. */
function createCopyingResizer(cacheDirectory: string): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdge }) {
      const path = join(cacheDirectory, `${randomUUID()}.jpg`);
      await copyFile(sourcePath, path);
      return { path, width: maxEdge, height: maxEdge };
    },
  };
}

/** Real SQLite and real files under `rootDirectory`. */
export function createNodeStorageServices(rootDirectory: string): StorageServices {
  const dataDirectory = join(rootDirectory, 'data');
  const cacheDirectory = join(rootDirectory, 'cache');
  mkdirSync(dataDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    databaseDriver: createNodeDatabaseDriver(dataDirectory),
    fileSystem: createNodeFileSystem(dataDirectory, cacheDirectory),
    imageResizer: createCopyingResizer(cacheDirectory),
    clock: systemClock,
  };
}
