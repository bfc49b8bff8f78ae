import sharp from 'sharp';

import type { FileSystem } from '../../src/platform/fileSystem';
import type { ImageResizer } from '../../src/platform/photos';

type Files = Pick<FileSystem, 'cacheDirectory' | 'readBase64' | 'writeBase64' | 'getSize'>;

interface ViewCaptureSubject {
  files: Files;
  getPixelRatio(): Promise<number>;
  /** Mounts a view with `style` and captures it. Null captures the ref of an unmounted view. */
  captureView(style: { width: number; height: number; backgroundColor: string } | null): Promise<string>;
}

const RESIZE_OPTIONS = { maxEdge: 100, quality: 0.8 };
/** The EXIF orientation of a photo that was taken with the phone upright. */
const ROTATED_90_DEGREES = 6;

/** Noise makes the size of a JPEG depend on its quality. */
function createImage(width: number, height: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } });
}

async function readImage(files: Files, path: string) {
  return sharp(Buffer.from(await files.readBase64(path), 'base64'));
}

export function describeImageResizerContract(
  createSubject: () => Promise<{ service: ImageResizer; files: Files }>,
) {
  describe('ImageResizer contract', () => {
    let service: ImageResizer;
    let files: Files;
    let sourcePath: string;

    beforeEach(async () => {
      ({ service, files } = await createSubject());
      sourcePath = `${files.cacheDirectory}/豆豆 #1.image`;
    });

    async function resizeImage(image: sharp.Sharp, options = RESIZE_OPTIONS) {
      await files.writeBase64(sourcePath, (await image.toBuffer()).toString('base64'));
      return service.resizeImage(sourcePath, options);
    }

    async function getResizedMetadata(image: sharp.Sharp) {
      const { path } = await resizeImage(image);
      return (await readImage(files, path)).metadata();
    }

    for (const [width, height, expected] of [
      [400, 200, { width: 100, height: 50 }],
      [200, 400, { width: 50, height: 100 }],
      [80, 60, { width: 80, height: 60 }],
    ] as const) {
      it(`resizes ${width} × ${height} pixels to ${expected.width} × ${expected.height}`, async () => {
        expect(await getResizedMetadata(createImage(width, height).jpeg())).toMatchObject(expected);
      });
    }

    it('reports the size of the result', async () => {
      expect(await resizeImage(createImage(400, 200).jpeg())).toMatchObject({ width: 100, height: 50 });
    });

    it('encodes a PNG as a JPEG', async () => {
      expect((await getResizedMetadata(createImage(80, 60).png())).format).toBe('jpeg');
    });

    it('applies the EXIF orientation to the pixels', async () => {
      const image = createImage(400, 200).jpeg().withMetadata({ orientation: ROTATED_90_DEGREES });
      expect(await getResizedMetadata(image)).toMatchObject({ width: 50, height: 100 });
    });

    it('drops the EXIF position', async () => {
      const image = createImage(80, 60)
        .jpeg()
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 0/1' } });
      expect((await getResizedMetadata(image)).exif).toBeUndefined();
    });

    it('writes a smaller file at a lower quality', async () => {
      const image = createImage(80, 60).png();
      const lowQuality = await resizeImage(image, { maxEdge: 100, quality: 0.2 });
      const highQuality = await resizeImage(image, { maxEdge: 100, quality: 0.9 });
      expect(await files.getSize(lowQuality.path)).toBeLessThan(await files.getSize(highQuality.path));
    });

    it('leaves the source unchanged', async () => {
      await resizeImage(createImage(400, 200).png());
      expect(await (await readImage(files, sourcePath)).metadata()).toMatchObject({
        format: 'png',
        width: 400,
      });
    });

    it('rejects a file that is not an image', async () => {
      await files.writeBase64(sourcePath, 'AQID');
      await expect(service.resizeImage(sourcePath, RESIZE_OPTIONS)).rejects.toThrow();
    });

    it('rejects a missing file', async () => {
      await expect(service.resizeImage(sourcePath, RESIZE_OPTIONS)).rejects.toThrow();
    });
  });
}

export function describeViewCaptureContract(createSubject: () => Promise<ViewCaptureSubject>) {
  describe('ViewCapture contract', () => {
    const style = { width: 60, height: 80, backgroundColor: '#17594F' };
    let subject: ViewCaptureSubject;

    beforeEach(async () => {
      subject = await createSubject();
    });

    it('returns a file in the cache directory', async () => {
      expect(await subject.captureView(style)).toMatch(
        new RegExp(`^${subject.files.cacheDirectory}/[^/]+\\.png$`),
      );
    });

    it('writes a PNG of the view’s size times the pixel ratio', async () => {
      const image = await readImage(subject.files, await subject.captureView(style));
      const pixelRatio = await subject.getPixelRatio();
      expect(await image.metadata()).toMatchObject({
        format: 'png',
        width: 60 * pixelRatio,
        height: 80 * pixelRatio,
      });
    });

    it('keeps the content of an earlier capture', async () => {
      const path = await subject.captureView(style);
      await subject.captureView({ ...style, backgroundColor: '#FFFFFF' });
      const pixels = await (await readImage(subject.files, path)).raw().toBuffer();
      expect(pixels.toString('hex', 0, 3)).toBe('17594f');
    });

    it('rejects a view that is not mounted', async () => {
      await expect(subject.captureView(null)).rejects.toThrow();
    });
  });
}
