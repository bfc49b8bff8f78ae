import { Mutex } from 'async-mutex';

import { createId } from '../domain/ids';
import type { ResizeOptions } from '../platform/photos';
import type { StorageServices } from '../platform/services';
import { getStorageErrorCode, StorageError } from './errors';

const PHOTO_URI_PREFIX = 'photos/';
const THUMBNAIL_DIRECTORY_NAME = 'thumbnails';
const PHOTO_OPTIONS: ResizeOptions = { maxEdge: 2048, quality: 0.8 };
const THUMBNAIL_OPTIONS: ResizeOptions = { maxEdge: 640, quality: 0.7 };

export function getPhotoFileName(photoUri: string): string {
  return photoUri.slice(PHOTO_URI_PREFIX.length);
}

/** Immutable photo files and their thumbnails, addressed by `photos/<name>.jpg` URIs. */
export class PhotoStore {
  /** Held by an export, an import and the clean-up, which must not overlap. */
  readonly maintenanceMutex = new Mutex();
  /** One image is decoded at a time, which bounds memory use. */
  private readonly resizeMutex = new Mutex();
  private readonly retainedUris = new Set<string>();

  /** An import assigns `directoryName` after committing the same name to the device state. */
  constructor(
    private readonly services: StorageServices,
    public directoryName: string,
  ) {}

  get directory(): string {
    return `${this.services.fileSystem.dataDirectory}/${this.directoryName}`;
  }

  private get thumbnailDirectory(): string {
    return `${this.directory}/${THUMBNAIL_DIRECTORY_NAME}`;
  }

  getPhotoPath(photoUri: string): string {
    return `${this.directory}/${getPhotoFileName(photoUri)}`;
  }

  getThumbnailPath(photoUri: string): string {
    return `${this.thumbnailDirectory}/${getPhotoFileName(photoUri)}`;
  }

  /** Protects photos that only an open form or a pending Undo refers to, until the process ends. */
  retainPhotos(photoUris: string[]): void {
    photoUris.forEach((photoUri) => this.retainedUris.add(photoUri));
  }

  /** Stores a resized copy and a thumbnail of the image at `sourcePath`, and returns the new photo's URI. */
  async addPhoto(sourcePath: string): Promise<string> {
    const photoUri = `${PHOTO_URI_PREFIX}${createId(this.services.clock.getNow())}.jpg`;
    this.retainPhotos([photoUri]);
    await this.resizeMutex.runExclusive(async () => {
      await this.writeResized(sourcePath, this.getPhotoPath(photoUri), PHOTO_OPTIONS);
      await this.writeResized(
        this.getPhotoPath(photoUri),
        this.getThumbnailPath(photoUri),
        THUMBNAIL_OPTIONS,
      );
    });
    return photoUri;
  }

  /** Regenerates a missing thumbnail, as after an import. Rejects when the photo itself is missing. */
  async ensureThumbnail(photoUri: string): Promise<string> {
    const thumbnailPath = this.getThumbnailPath(photoUri);
    await this.resizeMutex.runExclusive(async () => {
      if ((await this.services.fileSystem.getSize(thumbnailPath)) !== null) return;
      await this.writeResized(this.getPhotoPath(photoUri), thumbnailPath, THUMBNAIL_OPTIONS);
    });
    return thumbnailPath;
  }

  async listStoredUris(): Promise<string[]> {
    const fileNames = await this.services.fileSystem.listDirectory(this.directory);
    return fileNames
      .filter((fileName) => fileName !== THUMBNAIL_DIRECTORY_NAME)
      .map((fileName) => `${PHOTO_URI_PREFIX}${fileName}`);
  }

  async removeUnlessRetained(photoUri: string): Promise<void> {
    if (this.retainedUris.has(photoUri)) return;
    await this.services.fileSystem.remove(this.getThumbnailPath(photoUri));
    await this.services.fileSystem.remove(this.getPhotoPath(photoUri));
  }

  private async writeResized(
    sourcePath: string,
    destinationPath: string,
    options: ResizeOptions,
  ): Promise<void> {
    const { fileSystem, imageResizer } = this.services;
    await fileSystem.createDirectory(this.thumbnailDirectory);
    const resized = await imageResizer.resizeImage(sourcePath, options).catch((cause: unknown) => {
      if (getStorageErrorCode(cause) === 'diskFull') throw cause;
      throw new StorageError('unreadableImage', `Cannot decode the image at ${sourcePath}.`, { cause });
    });
    await fileSystem.moveFile(resized.path, destinationPath);
  }
}
