import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { describePdfPrinterContract, describeSharingContract } from '../../../test/contracts/sharing';
import { nativeModules } from '../../../test/nativeModules';
import { createFileSystem } from './fileSystem';
import { pdfPrinter } from './pdfPrinter';
import { sharingService } from './sharing';
import { viewCapture } from './viewCapture';

const { RNShare, RNViewShot, ExpoMediaLibraryNext: mediaLibrary, ExpoPrint } = nativeModules;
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

describePdfPrinterContract(async () => {
  const pdf = new File(Paths.cache, 'report.pdf');
  await pdf.write('%PDF');
  ExpoPrint.printToFileAsync.mockResolvedValue({ uri: pdf.uri, numberOfPages: 1 });
  return { service: pdfPrinter, files };
});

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

it('prints on A4 paper', async () => {
  ExpoPrint.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/report.pdf' });
  await pdfPrinter.printToFile('<p>Mochi</p>');
  expect(ExpoPrint.printToFileAsync.mock.calls).toMatchObject([
    [{ html: '<p>Mochi</p>', width: 595, height: 842 }],
  ]);
});

it('moves a captured view into the cache directory', async () => {
  const temporaryFile = new File('file:///tmp/ReactNative/capture.png');
  temporaryFile.create({ intermediates: true });
  RNViewShot.captureRef.mockResolvedValue(
    Platform.select({ ios: '/tmp/ReactNative/capture.png', android: temporaryFile.uri }),
  );
  const viewTag = 7;
  expect(await viewCapture.captureView({ current: viewTag })).toBe(`${files.cacheDirectory}/capture.png`);
});
