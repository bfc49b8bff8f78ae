import type { ImageResizer, PhotoPicker, PickedPhoto } from '../../src/platform/photos';
import type { PreviewOptions } from '../previewOptions';
import type { BlobStore } from './blobStore';
import { chooseFiles } from './chooseFiles';

export function createPhotoPicker(blobs: BlobStore, { deny }: Pick<PreviewOptions, 'deny'>): PhotoPicker {
  async function storePhoto(file: File): Promise<PickedPhoto> {
    return { path: await blobs.writeTemporaryFile(file, 'jpg'), takenOn: null, coordinates: null };
  }

  return {
    async pickPhotos(source, maxCount) {
      if (source === 'camera' && deny.includes('camera')) return { status: 'denied' };
      const files = await chooseFiles({ accept: 'image/*', multiple: source === 'library' && maxCount > 1 });
      if (files.length === 0) return { status: 'cancelled' };
      return { status: 'picked', photos: await Promise.all(files.slice(0, maxCount).map(storePhoto)) };
    },
    takePendingPhotos: async () => [],
  };
}

export function createImageResizer(blobs: BlobStore): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdge, quality }) {
      const bitmap = await createImageBitmap(blobs.readFile(sourcePath));
      const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { path: await blobs.writeTemporaryFile(jpeg, 'jpg'), width, height };
    },
  };
}
