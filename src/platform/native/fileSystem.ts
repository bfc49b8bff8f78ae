import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '../fileSystem';
import { toPath, toUri } from './fileUri';

function getFile(path: string): File {
  return new File(toUri(path));
}

function getDirectory(path: string): Directory {
  return new Directory(toUri(path));
}

/** `overwrite` deletes the destination first, so a missing source must be rejected before that. */
function getExistingFile(path: string): File {
  const file = getFile(path);
  if (!file.exists) throw new Error(`No file exists at ${path}.`);
  return file;
}

export function createFileSystem(): FileSystem {
  return {
    dataDirectory: `${toPath(Paths.document.uri)}/data`,
    cacheDirectory: toPath(Paths.cache.uri),
    getDisplayUri: toUri,
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    getFreeSpace: async () => Paths.availableDiskSpace,
    getMd5: async (path) => getFile(path).digest('MD5'),
    createDirectory: async (path) => getDirectory(path).create({ intermediates: true, idempotent: true }),
    // `Directory.list` blocks the JavaScript thread while it creates a native object for each of thousands of photos.
    listDirectory: async (path) => (getDirectory(path).exists ? readDirectoryAsync(toUri(path)) : []),
    async remove(path) {
      // `exists` is false for an entry of the other type.
      [getFile(path), getDirectory(path)].find(({ exists }) => exists)?.delete();
    },
    moveFile: async (sourcePath, destinationPath) =>
      getExistingFile(sourcePath).move(getFile(destinationPath), { overwrite: true }),
    copyFile: async (sourcePath, destinationPath) =>
      getExistingFile(sourcePath).copy(getFile(destinationPath), { overwrite: true }),
    readBase64: async (path) => getFile(path).base64(),
    writeBase64: async (path, base64) => getFile(path).write(base64, { encoding: 'base64' }),
    async openReader(path) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      return { read: (byteCount) => handle.readBytes(byteCount), close: async () => handle.close() };
    },
    async openWriter(path) {
      const file = getFile(path);
      // iOS cannot open a missing file, and its `create` ignores failures such as a full disk.
      await file.write('');
      const handle = file.open(FileMode.WriteOnly);
      return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },
  };
}
