import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '../photos';
import { hasErrorCode } from './errorCode';
import { parseExifCoordinates, parseExifDate } from './exif';
import { toPath } from './fileUri';

/** Quality 1 avoids a lossy pass before the photo store's own. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };

function toPickedPhoto({ uri, exif }: ImagePickerAsset): PickedPhoto {
  return {
    path: toPath(uri),
    takenOn: parseExifDate(exif ?? {}),
    coordinates: parseExifCoordinates(exif ?? {}),
  };
}

function toPickResult(result: ImagePickerResult): PhotoPickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', photos: result.assets.map(toPickedPhoto) };
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Up to Android 9, launching the camera also asks for storage access.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
    throw error;
  }
}

/** The system's library picker runs outside the app and needs no permission. */
async function pickFromLibrary(maxCount: number): Promise<PhotoPickResult> {
  const selection = {
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: maxCount > 1,
  };
  return toPickResult(await launchImageLibraryAsync({ ...PICKER_OPTIONS, ...selection }));
}

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) => (source === 'camera' ? takePhoto() : pickFromLibrary(maxCount)),
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(toPickedPhoto) : [];
  },
};
