import type { CalendarDate } from '../domain/dates';
import type { Coordinates } from './location';

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  path: string;
  /** From the photo's EXIF data, where it has any. */
  takenOn: CalendarDate | null;
  coordinates: Coordinates | null;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** `maxCount` is at least 1. The camera returns one photo. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the photos that were picked just before Android killed the app's activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
}

export interface ResizeOptions {
  /** Maximum length of the long edge in pixels. A smaller image keeps its size. */
  maxEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

interface ResizedImage {
  /** A temporary file that the caller moves or deletes. */
  path: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Encodes the image at `sourcePath` as an upright JPEG without metadata. Rejects an unreadable image. */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ResizedImage>;
}
