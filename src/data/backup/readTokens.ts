import type { FileSystem } from '../../platform/fileSystem';
import { InvalidBackupError } from './errors';
import { JsonSplitter, type Token } from './jsonSplitter';
import type { Task } from './task';

const READ_BYTES = 1024 * 1024;
/** Small enough that validating and storing one chunk's records fits in a time slice. */
const CHUNK_BYTES = 64 * 1024;

export interface BackupSource {
  fileSystem: FileSystem;
  path: string;
  task: Task;
}

/** Streams the file through a `JsonSplitter`. `onChunk` receives the number of bytes read so far. */
export async function readTokens(
  { fileSystem, path, task }: BackupSource,
  onToken: (token: Token) => Promise<void> | void,
  onChunk?: (byteCount: number) => void,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = new JsonSplitter();

  /** Without `bytes`, checks that no incomplete character remains. */
  function decodeChunk(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new InvalidBackupError({ code: 'notUtf8' });
    }
  }

  const reader = await fileSystem.openReader(path);
  try {
    let byteCount = 0;
    for (let bytes = await reader.read(READ_BYTES); bytes.length > 0; bytes = await reader.read(READ_BYTES)) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        await task.yieldControl();
        const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
        for (const token of splitter.push(decodeChunk(chunk))) await onToken(token);
        byteCount += chunk.length;
        onChunk?.(byteCount);
      }
    }
    splitter.finish();
    decodeChunk();
  } finally {
    await reader.close();
  }
}
