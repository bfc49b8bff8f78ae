import { createId } from '../../domain/ids';
import type { FileSystem } from '../../platform/fileSystem';
import { getPhotoFileName } from '../photoStore';
import type { Store } from '../store';
import { PHOTO_DIRECTORY_PREFIX } from './cleanup';
import { type BackupLocation, InvalidBackupError } from './errors';
import type { BackupPhoto } from './format';
import type { Task } from './task';

const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/;

/** Decodes `photo` to `path` and refuses it unless the written bytes have its MD5 digest. */
export async function writeVerifiedPhoto(
  fileSystem: FileSystem,
  path: string,
  { base64, md5 }: BackupPhoto,
  location: BackupLocation,
): Promise<void> {
  try {
    await fileSystem.writeBase64(path, base64);
  } catch (error) {
    const isMalformed = base64.length % 4 !== 0 || NON_BASE64_CHARACTER.test(base64);
    throw isMalformed ? new InvalidBackupError({ code: 'wrongChecksum', location }) : error;
  }
  if ((await fileSystem.getMd5(path)) !== md5.toLowerCase()) {
    throw new InvalidBackupError({ code: 'wrongChecksum', location });
  }
}

/** The photos of a file that is being imported, in a new directory beside the current one. */
export class StagedPhotos {
  private readonly newDirectoryName: string;
  private readonly fileUris = new Set<string>();
  private readonly lowerCaseUris = new Set<string>();

  constructor(private readonly store: Store) {
    this.newDirectoryName = `${PHOTO_DIRECTORY_PREFIX}-${createId(store.services.clock.getNow())}`;
  }

  /** A file without photos keeps the current directory, which spares copying every photo on the phone. */
  get directoryName(): string {
    return this.fileUris.size > 0 ? this.newDirectoryName : this.store.photos.directoryName;
  }

  private get newDirectory(): string {
    return `${this.store.services.fileSystem.dataDirectory}/${this.newDirectoryName}`;
  }

  async addPhoto(photo: BackupPhoto, location: BackupLocation): Promise<void> {
    const { fileSystem } = this.store.services;
    if (this.fileUris.has(photo.uri)) throw new InvalidBackupError({ code: 'duplicatePhoto', location });
    if (this.fileUris.size === 0) await fileSystem.createDirectory(this.newDirectory);
    this.fileUris.add(photo.uri);
    await writeVerifiedPhoto(fileSystem, await this.reservePath(photo.uri, location), photo, location);
  }

  /** Keeps those of `referencedUris` that the file lacks and the phone has, and counts each origin. */
  async keepExistingPhotos(
    referencedUris: Set<string>,
    task: Task,
  ): Promise<{ keptCount: number; missingCount: number }> {
    const { photos, services } = this.store;
    const absentUris = [...referencedUris].filter((photoUri) => !this.fileUris.has(photoUri));
    const storedUris = new Set(await photos.listStoredUris());
    const keptUris = absentUris.filter((photoUri) => storedUris.has(photoUri));
    photos.retainPhotos(keptUris);

    if (this.fileUris.size > 0) {
      for (const [index, photoUri] of absentUris.entries()) {
        await task.yieldControl();
        const path = await this.reservePath(photoUri, { key: 'photos', id: photoUri });
        if (storedUris.has(photoUri)) await services.fileSystem.copyFile(photos.getPhotoPath(photoUri), path);
        task.reportProgress(index / absentUris.length);
      }
    }
    return { keptCount: keptUris.length, missingCount: absentUris.length - keptUris.length };
  }

  /** On a case-insensitive file system, two URIs that differ only in case would share one file. */
  private async reservePath(photoUri: string, location: BackupLocation): Promise<string> {
    const path = `${this.newDirectory}/${getPhotoFileName(photoUri)}`;
    const lowerCaseUri = photoUri.toLowerCase();
    if (
      this.lowerCaseUris.has(lowerCaseUri) &&
      (await this.store.services.fileSystem.getSize(path)) !== null
    ) {
      throw new InvalidBackupError({ code: 'photoNameConflict', location });
    }
    this.lowerCaseUris.add(lowerCaseUri);
    return path;
  }
}
