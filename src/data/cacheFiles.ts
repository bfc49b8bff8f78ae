import type { FileSystem } from '../platform/fileSystem';
import type { PickedPhoto } from '../platform/photos';

/** Holds the pages of the latest memoir or profile card export. */
export function getSharedImageDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/shared-images`;
}

/**
 * Deletes the picker's copies of `photos`, which still have their EXIF data. A path outside the cache directory may be
 * the owner's original, and is kept. Never rejects.
 */
export async function deletePickerCopies(fileSystem: FileSystem, photos: PickedPhoto[]): Promise<void> {
  const copies = photos.filter(({ path }) => path.startsWith(`${fileSystem.cacheDirectory}/`));
  await Promise.allSettled(copies.map(({ path }) => fileSystem.remove(path)));
}
