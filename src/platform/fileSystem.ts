/** A picked file that cannot be read in place is kept under this name in the cache directory until the next launch. */
export const PICKED_FILE_NAME = 'picked-document';

export interface FileReader {
  /** Returns up to `byteCount` bytes, and an empty array at the end of the file. The next call may reuse it. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** The caller may reuse `bytes` once the promise settles. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * A path is `dataDirectory` or `cacheDirectory` followed by `/`-separated names, or a value returned by another
 * service. Paths change between launches, so they are never stored. Writing requires an existing parent directory
 * and replaces an existing file.
 */
export interface FileSystem {
  /** Durable, and excluded from the operating system's backups. */
  readonly dataDirectory: string;
  /** The operating system may empty this directory. Shared files must be in it. */
  readonly cacheDirectory: string;
  /** Returns a URI that an image component can load. */
  getDisplayUri(path: string): string;
  /** Returns the size in bytes, or null when the file is missing. */
  getSize(path: string): Promise<number | null>;
  getFreeSpace(): Promise<number>;
  /** Returns the lower-case hexadecimal MD5 digest. */
  getMd5(path: string): Promise<string>;
  /** Creates the directory and its missing ancestors. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the files and directories in `path`, and none when it is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Invalid base64 may be skipped or rejected, depending on the platform. */
  writeBase64(path: string, base64: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
}
