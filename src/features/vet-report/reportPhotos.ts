import { getStorageErrorCode } from '../../data/errors';
import type { IllnessEvent } from '../../data/repositories/illness';
import type { Store } from '../../data/store';
import type { ResizeOptions } from '../../platform/photos';

export const MAX_REPORT_PHOTO_COUNT = 24;
/** Base64 characters, or 9 MB of JPEG. No photo is added beyond it, which keeps the file small enough to email. */
export const MAX_TOTAL_PHOTO_LENGTH = 12_000_000;
/** About 190 dots per inch on a full A4 page. */
const LAB_PHOTO_OPTIONS: ResizeOptions = { maxEdge: 1600, quality: 0.7 };
const AVATAR_OPTIONS: ResizeOptions = { maxEdge: 320, quality: 0.8 };

export interface EventPhoto {
  photoUri: string;
  /** The newest event that holds the photo. */
  event: IllnessEvent;
}

export interface ReportPhotos {
  avatarDataUri: string | null;
  included: (EventPhoto & { dataUri: string })[];
  /** Photos beyond the count or size limit. */
  omittedCount: number;
  /** Photos whose file is absent or unreadable. */
  missingCount: number;
}

export interface ProgressOptions {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

export function getEventPhotoUris(event: IllnessEvent): string[] {
  if (event.kind === 'schedule') return [];
  return event.kind === 'case' ? event.illnessCase.photoUris : event.entry.photoUris;
}

/** Each distinct photo of `events`, in their order. */
export function listEventPhotos(events: IllnessEvent[]): EventPhoto[] {
  const photosByUri = new Map<string, EventPhoto>();
  for (const event of events) {
    for (const photoUri of getEventPhotoUris(event)) {
      if (!photosByUri.has(photoUri)) photosByUri.set(photoUri, { photoUri, event });
    }
  }
  return [...photosByUri.values()];
}

/** Returns a downscaled copy as a data URI, because the iOS printer cannot load files. Null when it is unreadable. */
async function encodePhoto(
  { photos, services }: Store,
  photoUri: string,
  options: ResizeOptions,
): Promise<string | null> {
  const { fileSystem, imageResizer } = services;
  const resized = await imageResizer
    .resizeImage(photos.getPhotoPath(photoUri), options)
    .catch((error: unknown) => {
      if (getStorageErrorCode(error) === 'diskFull') throw error;
      return null;
    });
  if (resized === null) return null;
  try {
    return `data:image/jpeg;base64,${await fileSystem.readBase64(resized.path)}`;
  } finally {
    await fileSystem.remove(resized.path);
  }
}

/** Encodes `candidates` one at a time, until a limit is reached or `signal` aborts. */
export async function encodeReportPhotos(
  store: Store,
  avatarUri: string | null,
  candidates: EventPhoto[],
  { signal, onProgress }: ProgressOptions,
): Promise<ReportPhotos> {
  const avatarDataUri = avatarUri === null ? null : await encodePhoto(store, avatarUri, AVATAR_OPTIONS);
  const included: ReportPhotos['included'] = [];
  let missingCount = 0;
  let totalLength = 0;

  for (const candidate of candidates) {
    if (signal.aborted || included.length === MAX_REPORT_PHOTO_COUNT) break;
    const dataUri = await encodePhoto(store, candidate.photoUri, LAB_PHOTO_OPTIONS);
    totalLength += dataUri?.length ?? 0;
    if (totalLength > MAX_TOTAL_PHOTO_LENGTH) break;
    if (dataUri === null) missingCount += 1;
    else included.push({ ...candidate, dataUri });
    onProgress(included.length / Math.min(candidates.length, MAX_REPORT_PHOTO_COUNT));
  }
  return {
    avatarDataUri,
    included,
    missingCount,
    omittedCount: candidates.length - included.length - missingCount,
  };
}
