import { describeImageResizerContract } from '../../../test/contracts/images';
import { nativeModules } from '../../../test/nativeModules';
import { createImageContext } from '../../../test/nativeModules/imageManipulator';
import { createFileSystem } from './fileSystem';
import { imageResizer } from './imageResizer';

const { ExpoImageManipulator: manipulator } = nativeModules;

describeImageResizerContract(async () => {
  const files = createFileSystem();
  await files.remove(files.cacheDirectory);
  await files.createDirectory(files.cacheDirectory);
  manipulator.manipulate.mockImplementation(createImageContext);
  return { service: imageResizer, files };
});

describe('calls to the native module', () => {
  const image = { saveAsync: jest.fn(), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  const resizeImage = () => imageResizer.resizeImage('/cache/a b.heic', { maxEdge: 2048, quality: 0.8 });

  beforeEach(() => {
    manipulator.manipulate.mockReturnValue(context);
    image.saveAsync.mockResolvedValue({
      uri: 'file:///cache/out.jpg',
      width: 2048,
      height: 1536,
      base64: null,
    });
  });

  it('bounds the image while decoding it', async () => {
    await resizeImage();
    expect(manipulator.manipulate).toHaveBeenCalledWith('file:///cache/a%20b.heic', {
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  it('saves a JPEG at the requested quality', async () => {
    await resizeImage();
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('returns the saved file as a path', async () => {
    expect(await resizeImage()).toEqual({ path: '/cache/out.jpg', width: 2048, height: 1536 });
  });

  it('releases the bitmap when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(resizeImage()).rejects.toThrow('No space left');
    expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([1, 1]);
  });
});
