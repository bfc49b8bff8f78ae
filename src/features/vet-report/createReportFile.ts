import { replaceReportFile } from '../../data/reportFiles';
import type { Store } from '../../data/store';
import { createFileName } from '../../domain/fileNames';
import type { PdfPrinter } from '../../platform/sharing';
import type { Report } from './document/report';
import { renderReport } from './document/renderReport';
import { encodeReportPhotos, listEventPhotos, type ProgressOptions } from './reportPhotos';

/** The share of the progress bar for the photos. Printing, which reports no progress, takes the rest. */
const PHOTO_PROGRESS_SHARE = 0.85;

/** Prints the report and returns the PDF's path. When `signal` aborts, it returns null and leaves no file. */
export async function createReportFile(
  store: Store,
  pdfPrinter: PdfPrinter,
  report: Omit<Report, 'photos'>,
  { signal, onProgress }: ProgressOptions,
): Promise<string | null> {
  const { fileSystem } = store.services;
  const { pet, events, formatter } = report;
  const { t, today } = formatter.options;
  const photos = await encodeReportPhotos(store, pet.avatarUri, listEventPhotos(events), {
    signal,
    onProgress: (fraction) => onProgress(fraction * PHOTO_PROGRESS_SHARE),
  });
  if (signal.aborted) return null;

  onProgress(PHOTO_PROGRESS_SHARE);
  const temporaryPath = await pdfPrinter.printToFile(renderReport({ ...report, photos }));
  try {
    if (signal.aborted) return null;
    const fileName = createFileName([pet.name, t('vetReport.title'), today], 'pdf');
    return await replaceReportFile(fileSystem, temporaryPath, fileName);
  } finally {
    await fileSystem.remove(temporaryPath);
  }
}
