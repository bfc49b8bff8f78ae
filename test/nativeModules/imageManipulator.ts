import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

async function decodeImage(uri, { maxWidth = undefined, maxHeight = undefined }) {
  const { data, info } = await sharp(Buffer.from(await new File(uri).bytes()))
    .autoOrient()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });

  async function saveAsync({ format = 'jpeg', compress = 1 } = {}) {
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    const bytes = await sharp(data)
      .toFormat(format, { quality: compress * 100 })
      .toBuffer();
    await file.write(bytes.toString('base64'), { encoding: 'base64' });
    return { uri: file.uri, width: info.width, height: info.height, base64: null };
  }

  return { saveAsync, release: jest.fn() };
}

/** Like the native `manipulate`, turns the image upright and bounds it while decoding. A saved bitmap has no metadata. */
export function createImageContext(uri, loadOptions = {}) {
  return { renderAsync: () => decodeImage(uri, loadOptions), release: jest.fn() };
}
