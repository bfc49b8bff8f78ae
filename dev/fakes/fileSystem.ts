import SparkMD5 from 'spark-md5';

import type { FileReader, FileSystem, FileWriter } from '../../src/platform/fileSystem';
import { type BlobStore, CACHE_DIRECTORY, DATA_DIRECTORY } from './blobStore';

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(base64: string): Blob {
  return new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]);
}

function createReader(blob: Blob): FileReader {
  let offset = 0;
  return {
    async read(byteCount) {
      const chunk = blob.slice(offset, offset + byteCount);
      offset += chunk.size;
      return new Uint8Array(await chunk.arrayBuffer());
    },
    close: async () => undefined,
  };
}

async function createWriter(blobs: BlobStore, path: string): Promise<FileWriter> {
  const chunks: Blob[] = [];
  await blobs.writeFile(path, new Blob());
  return {
    write: async (bytes) => void chunks.push(new Blob([bytes.slice()])),
    close: () => blobs.writeFile(path, new Blob(chunks)),
  };
}

export function createFileSystem(blobs: BlobStore): FileSystem {
  /** Copies the bytes, because IndexedDB releases a stored blob's data when its entry is deleted. */
  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    const source = blobs.readFile(sourcePath);
    await blobs.writeFile(destinationPath, new Blob([await source.arrayBuffer()], { type: source.type }));
  }

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getDisplayUri: (path) => blobs.getObjectUrl(path),
    getSize: async (path) => blobs.findFile(path)?.size ?? null,
    async getFreeSpace() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getMd5: async (path) => SparkMD5.ArrayBuffer.hash(await blobs.readFile(path).arrayBuffer()),
    createDirectory: (path) => blobs.createDirectory(path),
    listDirectory: async (path) => blobs.listDirectory(path),
    remove: (path) => blobs.remove(path),
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await blobs.remove(sourcePath);
    },
    copyFile,
    readBase64: async (path) => encodeBase64(blobs.readFile(path)),
    writeBase64: async (path, base64) => blobs.writeFile(path, decodeBase64(base64)),
    openReader: async (path) => createReader(blobs.readFile(path)),
    openWriter: (path) => createWriter(blobs, path),
  };
}
