import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { SharingService } from '../sharing';
import { toUri } from './fileUri';

/** From Android 11, adding an image to the library needs no permission. */
const ANDROID_11_API_LEVEL = 30;

async function requestAddOnlyAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

export const sharingService: SharingService = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(toUri);
    // On Android, `urls` sends a multiple-item intent even for one file, and fewer apps accept those.
    const files = urls.length === 1 ? { url: urls[0] } : { urls };
    const { success } = await Share.open({ ...files, type: mimeType, failOnCancel: false });
    if (success) return 'shared';
    // Android only passes on the receiving activity's result code, which most apps leave at `RESULT_CANCELED`.
    return Platform.OS === 'android' ? 'unknown' : 'cancelled';
  },
  async saveImagesToLibrary(paths) {
    if (!(await requestAddOnlyAccess())) return 'denied';
    for (const path of paths) await Asset.create(toUri(path));
    return 'saved';
  },
};
