import { createStore, delMany, entries, set, type UseStore } from 'idb-keyval';

import type { FaultInjector } from './faults';

export const DATA_DIRECTORY = '/data';
export const CACHE_DIRECTORY = '/cache';

/** Null marks a directory. */
type Entry = Blob | null;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** A tree of files in IndexedDB. Its index is in memory, so that a display URI is available synchronously. */
export class BlobStore {
  private readonly objectUrls = new WeakMap<Blob, string>();

  private constructor(
    private readonly store: UseStore,
    private readonly index: Map<string, Entry>,
    private readonly faults: FaultInjector,
  ) {}

  static async open(storageName: string, faults: FaultInjector): Promise<BlobStore> {
    const store = createStore(`files-${storageName}`, 'files');
    const index = new Map(await entries<string, Entry>(store));
    return new BlobStore(store, index.set(DATA_DIRECTORY, null).set(CACHE_DIRECTORY, null), faults);
  }

  findFile(path: string): Blob | null {
    return this.index.get(path) ?? null;
  }

  readFile(path: string): Blob {
    const blob = this.findFile(path);
    if (!blob) throw new Error(`No file exists at ${path}.`);
    return blob;
  }

  /** A missing file yields a URL that fails to load as an image. */
  getObjectUrl(path: string): string {
    const blob = this.findFile(path);
    if (!blob) return 'data:,';
    const url = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, url);
    return url;
  }

  listDirectory(path: string): string[] {
    return [...this.index.keys()].filter((entryPath) => getParentPath(entryPath) === path).map(getFileName);
  }

  async writeFile(path: string, blob: Blob): Promise<void> {
    if (!this.index.has(getParentPath(path))) throw new Error(`The parent directory of ${path} is missing.`);
    this.faults.throwOnceIfDiskFull();
    await this.writeEntry(path, blob);
  }

  /** Returns the path of the new file in the cache directory. */
  async writeTemporaryFile(blob: Blob, extension: string): Promise<string> {
    const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
    await this.writeFile(path, blob);
    return path;
  }

  async createDirectory(path: string): Promise<void> {
    if (path === '' || this.index.has(path)) return;
    await this.createDirectory(getParentPath(path));
    await this.writeEntry(path, null);
  }

  async remove(path: string): Promise<void> {
    const paths = [...this.index.keys()].filter((entryPath) => `${entryPath}/`.startsWith(`${path}/`));
    await delMany(paths, this.store);
    paths.forEach((entryPath) => this.index.delete(entryPath));
  }

  private async writeEntry(path: string, entry: Entry): Promise<void> {
    await set(path, entry, this.store);
    this.index.set(path, entry);
  }
}
