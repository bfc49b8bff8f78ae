import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';

import type { FileSystem } from '../../src/platform/fileSystem';

/**
 * A phone frees the bytes of a native operation when it ends, but Node keeps a buffer until it is collected.
 * Reusing buffers keeps that garbage out of the benchmark's memory figure.
 */
const spareBuffers: Buffer[] = [];

async function borrowBuffer<Result>(
  byteCount: number,
  task: (buffer: Buffer) => Promise<Result>,
): Promise<Result> {
  const spareBuffer = spareBuffers.pop();
  const buffer =
    spareBuffer && spareBuffer.length >= byteCount ? spareBuffer : Buffer.allocUnsafeSlow(byteCount);
  return task(buffer).finally(() => spareBuffers.push(buffer));
}

async function readFileBytes(path: string, convert: (bytes: Buffer) => string): Promise<string> {
  const handle = await open(path, 'r');
  try {
    return await borrowBuffer((await handle.stat()).size, async (buffer) => {
      const { bytesRead } = await handle.read(buffer);
      return convert(buffer.subarray(0, bytesRead));
    });
  } finally {
    await handle.close();
  }
}

export function createNodeFileSystem(dataDirectory: string, cacheDirectory: string): FileSystem {
  return {
    dataDirectory,
    cacheDirectory,
    getDisplayUri: (path) => `file://${path}`,
    getSize: async (path) => (existsSync(path) ? (await stat(path)).size : null),
    async getFreeSpace() {
      const { bavail, bsize } = await statfs(dataDirectory);
      return bavail * bsize;
    },
    getMd5: (path) => readFileBytes(path, (bytes) => createHash('md5').update(bytes).digest('hex')),
    createDirectory: async (path) => void (await mkdir(path, { recursive: true })),
    listDirectory: async (path) => (existsSync(path) ? readdir(path) : []),
    remove: (path) => rm(path, { recursive: true, force: true }),
    moveFile: rename,
    copyFile,
    readBase64: (path) => readFileBytes(path, (bytes) => bytes.toString('base64')),
    writeBase64: (path, base64) =>
      borrowBuffer(base64.length, (buffer) =>
        writeFile(path, buffer.subarray(0, buffer.write(base64, 'base64'))),
      ),
    async openReader(path) {
      const handle = await open(path, 'r');
      let buffer = Buffer.alloc(0);
      return {
        async read(byteCount) {
          if (buffer.length !== byteCount) buffer = Buffer.allocUnsafeSlow(byteCount);
          const { bytesRead } = await handle.read(buffer);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = await open(path, 'w');
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
  };
}
