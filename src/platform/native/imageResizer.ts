import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from '../photos';
import { toPath, toUri } from './fileUri';

export const imageResizer: ImageResizer = {
  async resizeImage(sourcePath, { maxEdge, quality }) {
    // The bounds apply while decoding, so the full-size bitmap is never in memory. They never upscale.
    const context = ImageManipulator.manipulate(toUri(sourcePath), { maxWidth: maxEdge, maxHeight: maxEdge });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { path: toPath(uri), width, height };
    } finally {
      image?.release();
      context.release();
    }
  },
};
