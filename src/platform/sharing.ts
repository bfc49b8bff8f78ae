import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

/** Android reports `unknown` both for a dismissed share sheet and for a receiving app that returns no result. */
type ShareResult = 'shared' | 'cancelled' | 'unknown';

export interface SharingService {
  /** Opens one share sheet for all `paths`, which must be in the cache directory. */
  shareFiles(paths: string[], mimeType: string): Promise<ShareResult>;
  /** Adds the images to the photo library, asking for add-only access. */
  saveImagesToLibrary(paths: string[]): Promise<'saved' | 'denied'>;
}

export interface DocumentService {
  /** Lets the owner choose a file of any type. Returns a path that `FileSystem` can read, or null on cancellation. */
  pickFile(): Promise<string | null>;
  /** Copies the file to a directory that the owner chooses. Null on iOS, whose share sheet offers the same. */
  saveToDirectory: ((path: string, mimeType: string) => Promise<'saved' | 'cancelled'>) | null;
}

export interface ViewCapture {
  /** Device pixels per point in a capture. A view laid out at `pixels / getPixelRatio()` points captures at `pixels`. */
  getPixelRatio(): number;
  /** Renders a mounted, non-collapsable view to a temporary PNG file and returns its path. */
  captureView(view: RefObject<ComponentRef<typeof View> | null>): Promise<string>;
}

export interface PdfPrinter {
  /** Prints self-contained `html` on A4 pages to a temporary PDF file and returns its path. */
  printToFile(html: string): Promise<string>;
}
