import { toBlob } from 'html-to-image';

import type { DocumentService, PdfPrinter, SharingService, ViewCapture } from '../../src/platform/sharing';
import type { PreviewOptions } from '../previewOptions';
import { type BlobStore, CACHE_DIRECTORY, getFileName } from './blobStore';
import { chooseFiles } from './chooseFiles';
import type { FaultInjector } from './faults';

const CAPTURE_PIXEL_RATIO = 3;
/** Chromium drops downloads beyond ten per second. */
const DOWNLOAD_INTERVAL_MS = 120;

async function downloadFiles(blobs: BlobStore, paths: string[]): Promise<void> {
  for (const path of paths) {
    const href = URL.createObjectURL(blobs.readFile(path));
    Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  }
}

export function createSharingService(
  blobs: BlobStore,
  { deny }: Pick<PreviewOptions, 'deny'>,
): SharingService {
  return {
    async shareFiles(paths) {
      const unshareablePath = paths.find((path) => !path.startsWith(`${CACHE_DIRECTORY}/`));
      if (unshareablePath) throw new Error(`${unshareablePath} is outside the cache directory.`);
      await downloadFiles(blobs, paths);
      return 'shared';
    },
    async saveImagesToLibrary(paths) {
      if (deny.includes('library')) return 'denied';
      await downloadFiles(blobs, paths);
      return 'saved';
    },
  };
}

export function createDocumentService(blobs: BlobStore): DocumentService {
  return {
    async pickFile() {
      const [file] = await chooseFiles({ accept: '', multiple: false });
      return file ? blobs.writeTemporaryFile(file, 'bin') : null;
    },
    async saveToDirectory(path) {
      await downloadFiles(blobs, [path]);
      return 'saved';
    },
  };
}

export function createViewCapture(blobs: BlobStore, faults: FaultInjector): ViewCapture {
  return {
    getPixelRatio: () => CAPTURE_PIXEL_RATIO,
    async captureView({ current: element }) {
      faults.throwIfActive('viewCapture');
      if (!(element instanceof HTMLElement)) throw new Error('The view to capture is not mounted.');
      const png = await toBlob(element, {
        pixelRatio: CAPTURE_PIXEL_RATIO,
        // A native capture ignores where the view is positioned, such as off screen.
        style: { position: 'relative', inset: '0', margin: '0', transform: 'none' },
      });
      if (!png) throw new Error('The view to capture has no area.');
      return blobs.writeTemporaryFile(png, 'png');
    },
  };
}

/** A page cannot produce a PDF file, so the file holds the HTML, which a test prints in Chromium. */
export function createPdfPrinter(blobs: BlobStore, faults: FaultInjector): PdfPrinter {
  return {
    async printToFile(html) {
      await faults.waitUntilCleared('printHang');
      faults.throwIfActive('printError');
      return blobs.writeTemporaryFile(new Blob([html]), 'pdf');
    },
  };
}
