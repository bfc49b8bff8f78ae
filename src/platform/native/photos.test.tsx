import { describePhotoPickerContract } from '../../../test/contracts/photoPicker';
import { nativeModules } from '../../../test/nativeModules';
import { imageResizer } from './imageResizer';
import { photoPicker } from './photoPicker';

const { ExponentImagePicker: picker, ExpoImageManipulator: manipulator } = nativeModules;
const ASSET = { uri: 'file:///cache/ImagePicker/1.jpg', exif: null };

function createResult(photoCount) {
  return photoCount === 0
    ? { canceled: true, assets: null }
    : { canceled: false, assets: Array(photoCount).fill(ASSET) };
}

async function createPicker({ chosenCount, isCameraRefused = false }) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: !isCameraRefused });
  picker.launchCameraAsync.mockResolvedValue(createResult(chosenCount));
  picker.launchImageLibraryAsync.mockImplementation(async ({ allowsMultipleSelection, selectionLimit }) =>
    createResult(Math.min(chosenCount, allowsMultipleSelection ? selectionLimit || Infinity : 1)),
  );
  picker.getPendingResultAsync.mockResolvedValue(null);
  return photoPicker;
}

describePhotoPickerContract(createPicker);

describe('photoPicker', () => {
  it('reports the refused storage permission of an old Android camera', async () => {
    await createPicker({ chosenCount: 1 });
    picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
  });

  it('returns the photo picked before the activity was killed, with its date and position', async () => {
    const exif = { DateTimeOriginal: '2026:06:14 09:00:00', GPSLatitude: 30.25, GPSLongitude: 120.14 };
    picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, exif }] });
    expect(await photoPicker.takePendingPhotos()).toEqual([
      { path: '/cache/ImagePicker/1.jpg', takenOn: '2026-06-14', coordinates: { lat: 30.25, lng: 120.14 } },
    ]);
  });

  it('has no pending photos after a failed pick', async () => {
    picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });
    expect(await photoPicker.takePendingPhotos()).toEqual([]);
  });
});

describe('imageResizer', () => {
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
    expect(await resizeImage()).toEqual({ path: '/cache/out.jpg', width: 2048, height: 1536 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases the bitmap when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(resizeImage()).rejects.toThrow('No space left');
    expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([1, 1]);
  });
});
