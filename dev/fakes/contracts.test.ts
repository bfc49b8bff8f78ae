import 'fake-indexeddb/auto';

import { describeFileSystemContract } from '../../test/contracts/fileSystem';
import { describeLocationContract } from '../../test/contracts/location';
import { describeNotificationContract } from '../../test/contracts/notifications';
import { describePhotoPickerContract } from '../../test/contracts/photoPicker';
import {
  describeDocumentContract,
  describePdfPrinterContract,
  describeSaveToDirectoryContract,
  describeSharingContract,
} from '../../test/contracts/sharing';
import { stubGlobal } from '../../test/stubGlobal';
import { BlobStore } from './blobStore';
import { chooseFiles } from './chooseFiles';
import { FaultInjector } from './faults';
import { createFileSystem } from './fileSystem';
import { createLocationService } from './location';
import { createNotifications } from './notifications';
import { createPhotoPicker } from './photos';
import { createDocumentService, createPdfPrinter, createSharingService } from './sharing';

jest.mock('./chooseFiles');

async function openFiles(storageName = crypto.randomUUID(), faults = new FaultInjector()) {
  const blobs = await BlobStore.open(storageName, faults);
  return { blobs, files: createFileSystem(blobs) };
}

function recordDownloads() {
  const downloadedNames = [];
  stubGlobal('document', {
    createElement: () => ({
      click() {
        downloadedNames.push(this.download);
      },
    }),
  });
  return downloadedNames;
}

describeFileSystemContract(async () => {
  stubGlobal('navigator', { storage: { estimate: async () => ({ quota: 1_000_000, usage: 1_000 }) } });
  return (await openFiles()).files;
});

describeNotificationContract(({ isRefused, launchResponse }) => {
  const items = new Map();
  stubGlobal('localStorage', {
    getItem: (key) => items.get(key),
    setItem: (key, value) => items.set(key, value),
  });
  const options = { storage: 'default', deny: isRefused ? ['notifications'] : [] };
  const simulateResponse = (response) => ({ ...response, deliveredAt: response.deliveredAt.getTime() });
  if (launchResponse)
    createNotifications(options).controls.setLaunchResponse(simulateResponse(launchResponse));
  const { service, controls } = createNotifications(options);
  return {
    service,
    emitResponse: (response) => controls.deliverNotificationResponse(simulateResponse(response)),
  };
});

describeLocationContract(({ isRefused, position }) => {
  const getCurrentPosition = (onPosition, onError) =>
    position ? onPosition({ coords: position }) : onError({ code: 2, PERMISSION_DENIED: 1 });
  stubGlobal('navigator', { geolocation: { getCurrentPosition } });
  return createLocationService({ deny: isRefused ? ['location'] : [] });
});

describePhotoPickerContract(async ({ chosenCount, isCameraRefused }) => {
  jest.mocked(chooseFiles).mockResolvedValue(Array(chosenCount).fill(new Blob(['photo'])));
  return createPhotoPicker((await openFiles()).blobs, { deny: isCameraRefused ? ['camera'] : [] });
});

describeSharingContract(async ({ isRefused }) => {
  const downloadedNames = recordDownloads();
  const { blobs, files } = await openFiles();
  const service = createSharingService(blobs, { deny: isRefused ? ['library'] : [] });
  return { service, files, listExportedNames: () => downloadedNames };
});

describeDocumentContract(async (chosenText) => {
  jest.mocked(chooseFiles).mockResolvedValue(chosenText === null ? [] : [new Blob([chosenText])]);
  const { blobs, files } = await openFiles();
  return { service: createDocumentService(blobs), files };
});

describeSaveToDirectoryContract(async () => {
  const downloadedNames = recordDownloads();
  const { blobs, files } = await openFiles();
  return { service: createDocumentService(blobs), files, listExportedNames: () => downloadedNames };
});

describePdfPrinterContract(async () => {
  const { blobs, files } = await openFiles();
  return { service: createPdfPrinter(blobs, new FaultInjector()), files };
});

it('keeps files across a reload', async () => {
  await (await openFiles('reloaded')).files.writeBase64('/data/photo.jpg', 'AQID');
  expect(await (await openFiles('reloaded')).files.readBase64('/data/photo.jpg')).toBe('AQID');
});

it('fails only the next write with a full disk', async () => {
  const { files } = await openFiles('full', new FaultInjector(['diskFull']));
  await expect(files.writeBase64('/data/photo.jpg', 'AQID')).rejects.toThrow('disk is full');
  await expect(files.writeBase64('/data/photo.jpg', 'AQID')).resolves.toBeUndefined();
});
