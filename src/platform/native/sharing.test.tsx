import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { describeSharingContract } from '../../../test/contracts/sharing';
import { nativeModules } from '../../../test/nativeModules';
import { createFileSystem } from './fileSystem';
import { sharingService } from './sharing';

const { RNShare, ExpoMediaLibraryNext: mediaLibrary } = nativeModules;
const files = createFileSystem();

async function createSharingSubject({ isRefused = false, androidApiLevel = 29 }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidApiLevel);
  RNShare.open.mockResolvedValue({ success: true });
  mediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: !isRefused });
  mediaLibrary.Asset.create.mockResolvedValue({ id: 'asset' });

  function listExportedNames() {
    const sharedUris = RNShare.open.mock.calls.flatMap(([{ url, urls }]) => urls ?? [url]);
    const savedUris = mediaLibrary.Asset.create.mock.calls.map(([uri]) => uri);
    return [...sharedUris, ...savedUris].map((uri) => new File(uri).name);
  }

  return { service: sharingService, files, listExportedNames };
}

describeSharingContract(createSharingSubject);

it('trusts a reported cancellation on iOS only', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await sharingService.shareFiles(['/cache/page.png'], 'image/png')).toBe(
    Platform.select({ ios: 'cancelled', android: 'unknown' }),
  );
});

it('asks for add-only access on iOS, and for nothing on Android 11', async () => {
  await createSharingSubject({ androidApiLevel: 30 });
  await sharingService.saveImagesToLibrary(['/cache/page.png']);
  expect(mediaLibrary.requestPermissionsAsync.mock.calls).toEqual(
    Platform.select({ ios: [[true]], android: [] }),
  );
});
