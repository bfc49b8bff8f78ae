import type { PlatformServices } from '../../src/platform/services';
import type { PreviewControls } from '../previewControls';
import type { PreviewOptions } from '../previewOptions';
import { assetService } from './assets';
import { BlobStore } from './blobStore';
import { createDatabaseDriver } from './database';
import { clock, createDeviceService, haptics } from './device';
import { addDatabaseFaults, addSharingFaults, FaultInjector } from './faults';
import { createFileSystem } from './fileSystem';
import { createLocationService } from './location';
import { mapTileCache, MapView } from './map';
import { createNotifications } from './notifications';
import { createImageResizer, createPhotoPicker } from './photos';
import { DatePicker, TimePicker } from './pickers';
import { createDocumentService, createPdfPrinter, createSharingService, createViewCapture } from './sharing';

export async function createPreviewServices(
  options: PreviewOptions,
): Promise<{ services: PlatformServices; controls: PreviewControls }> {
  const faults = new FaultInjector(options.faults);
  const blobs = await BlobStore.open(options.storage, faults);
  const notifications = createNotifications(options);

  return {
    services: {
      databaseDriver: addDatabaseFaults(createDatabaseDriver(options.storage), faults),
      fileSystem: createFileSystem(blobs),
      imageResizer: createImageResizer(blobs),
      clock,
      assets: assetService,
      device: createDeviceService(options),
      haptics,
      photoPicker: createPhotoPicker(blobs, options),
      notifications: notifications.service,
      location: createLocationService(options),
      sharing: addSharingFaults(createSharingService(blobs, options), faults),
      documents: createDocumentService(blobs),
      viewCapture: createViewCapture(blobs, faults),
      pdfPrinter: createPdfPrinter(blobs, faults),
      mapTileCache,
      MapView,
      DatePicker,
      TimePicker,
    },
    controls: {
      injectFault: (fault) => faults.injectFault(fault),
      clearFault: (fault) => faults.clearFault(fault),
      ...notifications.controls,
    },
  };
}
