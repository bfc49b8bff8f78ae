import type { ComponentType } from 'react';

import type { AssetService } from './assets';
import type { DatabaseDriver } from './database';
import type { Clock, DeviceService, Haptics } from './device';
import type { FileSystem } from './fileSystem';
import type { LocationService } from './location';
import type { MapTileCache, MapViewProps } from './map';
import type { NotificationService } from './notifications';
import type { ImageResizer, PhotoPicker } from './photos';
import type { DatePickerProps, TimePickerProps } from './pickers';
import type { DocumentService, PdfPrinter, SharingService, ViewCapture } from './sharing';

/** The services that the data layer needs. They also exist in Node, for scripts and benchmarks. */
export interface StorageServices {
  databaseDriver: DatabaseDriver;
  fileSystem: FileSystem;
  imageResizer: ImageResizer;
  clock: Clock;
}

/** Every device capability that the app uses. An entry point builds them and passes them in. */
export interface PlatformServices extends StorageServices {
  assets: AssetService;
  device: DeviceService;
  haptics: Haptics;
  photoPicker: PhotoPicker;
  notifications: NotificationService;
  location: LocationService;
  sharing: SharingService;
  documents: DocumentService;
  viewCapture: ViewCapture;
  pdfPrinter: PdfPrinter;
  mapTileCache: MapTileCache;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
