import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';

import type { FileSystem } from '../../src/platform/fileSystem';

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
    async getMd5(path) {
      const hash = createHash('md5');
      for await (const chunk of createReadStream(path, { highWaterMark: 1 << 20 })) hash.update(chunk);
      return hash.digest('hex');
    },
    createDirectory: async (path) => void (await mkdir(path, { recursive: true })),
    listDirectory: async (path) => (existsSync(path) ? readdir(path) : []),
    remove: (path) => rm(path, { recursive: true, force: true }),
    moveFile: rename,
    copyFile,
    readBase64: (path) => readFile(path, 'base64'),
    writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
    async openReader(path) {
      const handle = await open(path, 'r');
      return {
        async read(byteCount) {
          const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(byteCount));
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
