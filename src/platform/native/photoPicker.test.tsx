import { describePhotoPickerContract } from '../../../test/contracts/photoPicker';
import { nativeModules } from '../../../test/nativeModules';
import { photoPicker } from './photoPicker';

const { ExponentImagePicker: picker } = nativeModules;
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

it('reports the refused storage permission of an old Android camera', async () => {
  await createPicker({ chosenCount: 1 });
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

it('returns the date and position from the EXIF data', async () => {
  const exif = { DateTimeOriginal: '2026:06:14 09:00:00', GPSLatitude: 30.25, GPSLongitude: 120.14 };
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, exif }] });
  expect((await photoPicker.pickPhotos('library', 1)).photos).toEqual([
    { path: '/cache/ImagePicker/1.jpg', takenOn: '2026-06-14', coordinates: { lat: 30.25, lng: 120.14 } },
  ]);
});

it('returns the photo picked before the activity was killed', async () => {
  picker.getPendingResultAsync.mockResolvedValue(createResult(1));
  expect(await photoPicker.takePendingPhotos()).toEqual([
    { path: '/cache/ImagePicker/1.jpg', takenOn: null, coordinates: null },
  ]);
});

it('has no pending photos after a failed pick', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });
  expect(await photoPicker.takePendingPhotos()).toEqual([]);
});
