import type { PlatformServices } from '../services';
import { assetService } from './assets';
import { clock } from './clock';
import { createDatabaseDriver } from './database';
import { device } from './device';
import { documentService } from './documents';
import { createFileSystem } from './fileSystem';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { locationService } from './location';
import { mapTileCache, MapView } from './map';
import { createNotificationService } from './notifications';
import { pdfPrinter } from './pdfPrinter';
import { photoPicker } from './photoPicker';
import { DatePicker, TimePicker } from './pickers';
import { sharingService } from './sharing';
import { viewCapture } from './viewCapture';

export function createNativeServices(): PlatformServices {
  const fileSystem = createFileSystem();
  return {
    databaseDriver: createDatabaseDriver(fileSystem),
    fileSystem,
    imageResizer,
    clock,
    assets: assetService,
    device,
    haptics,
    photoPicker,
    notifications: createNotificationService(),
    location: locationService,
    sharing: sharingService,
    documents: documentService,
    viewCapture,
    pdfPrinter,
    mapTileCache,
    MapView,
    DatePicker,
    TimePicker,
  };
}
