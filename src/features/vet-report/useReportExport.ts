import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStorageErrorCode } from '../../data/errors';
import { useStore } from '../../data/hooks';
import { deleteReportFile } from '../../data/reportFiles';
import type { ReportRecords } from '../../data/repositories/vetReport';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useToast } from '../../ui';
import { useCurrentPet } from '../common';
import { createReportFile } from './createReportFile';

type ExportState =
  | { status: 'idle' }
  | { status: 'creating'; fraction: number }
  | { status: 'failed'; isDiskFull: boolean }
  | { status: 'sharing' | 'shareCancelled' | 'shareFailed'; path: string };

export interface ReportExport {
  state: ExportState;
  /** Creates the PDF and opens the share sheet. */
  exportReport(records: ReportRecords): Promise<void>;
  /** Opens the share sheet again for the PDF at `path`. */
  shareReport(path: string): Promise<void>;
  cancelExport(): void;
}

/** The life of one report file. Unmounting cancels the work and deletes a file that was never shared. */
export function useReportExport(): ReportExport {
  const { t } = useTranslation();
  const store = useStore();
  const pet = useCurrentPet();
  const formatter = useFormatter();
  const { device, fileSystem, pdfPrinter, sharing } = usePlatform();
  const { showToast } = useToast();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const activeController = useRef<AbortController | null>(null);
  const hasUnsharedFile = useRef(false);

  useEffect(
    () => () => {
      activeController.current?.abort();
      // The next launch repeats a failed clean-up.
      if (hasUnsharedFile.current) deleteReportFile(fileSystem).catch(() => undefined);
    },
    [fileSystem],
  );

  async function shareReport(path: string): Promise<void> {
    setState({ status: 'sharing', path });
    hasUnsharedFile.current = false;
    const result = await sharing.shareFiles([path], 'application/pdf').catch(() => 'failed');
    hasUnsharedFile.current = result === 'cancelled' || result === 'failed';
    if (result === 'shared') showToast({ message: t('vetReport.shared') });
    if (result === 'shared' || result === 'unknown') setState({ status: 'idle' });
    else setState({ status: result === 'cancelled' ? 'shareCancelled' : 'shareFailed', path });
  }

  async function exportReport(records: ReportRecords): Promise<void> {
    // A second tap can arrive before the render that replaces the button, and supersedes the first.
    activeController.current?.abort();
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setState({ status: 'creating', fraction });
    };
    onProgress(0);
    try {
      const path = await device.keepAwakeDuring(() =>
        createReportFile(store, pdfPrinter, { ...records, pet, formatter }, { signal, onProgress }),
      );
      if (path !== null && !signal.aborted) await shareReport(path);
    } catch (error) {
      if (!signal.aborted)
        setState({ status: 'failed', isDiskFull: getStorageErrorCode(error) === 'diskFull' });
    }
  }

  function cancelExport(): void {
    activeController.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, exportReport, shareReport, cancelExport };
}
