import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSharedImageDirectory } from '../../../data/cacheFiles';
import { getStorageErrorCode } from '../../../data/errors';
import { createFileName } from '../../../domain/fileNames';
import { usePlatform } from '../../../platform/PlatformContext';
import { useToast } from '../../../ui';
import { usePageCapture } from './usePageCapture';

export type ImageDestination = 'share' | 'library';

export type ImageExportState =
  | { status: 'idle' }
  | { status: 'rendering'; completedCount: number; pageCount: number }
  | {
      status: 'failed';
      destination: ImageDestination;
      problem: 'photoFailed' | 'captureFailed' | 'diskFull' | 'libraryDenied';
    };

export interface ImageExport {
  stage: ReactElement | null;
  state: ImageExportState;
  startExport(destination: ImageDestination): void;
  cancelExport(): void;
}

interface ImageExportOptions {
  pages: ReactElement[];
  fileNameParts: string[];
  /** Not called after a cancelled share. */
  onExported?(): void;
}

/** Renders `pages` to PNG files, then shares them in one sheet or adds them to the photo library. */
export function useImageExport({ pages, fileNameParts, onExported }: ImageExportOptions): ImageExport {
  const { t } = useTranslation();
  const { fileSystem, sharing } = usePlatform();
  const { showToast } = useToast();
  const { stage, capturePage } = usePageCapture();
  const [state, setState] = useState<ImageExportState>({ status: 'idle' });
  const runningExport = useRef<AbortController | null>(null);

  useEffect(() => () => runningExport.current?.abort(), []);

  /** Returns null when a page does not load or `signal` is aborted. */
  async function renderFiles(signal: AbortSignal): Promise<string[] | null> {
    const directory = getSharedImageDirectory(fileSystem);
    await fileSystem.remove(directory);
    await fileSystem.createDirectory(directory);
    const paths: string[] = [];
    for (const page of pages) {
      const capturePath = await capturePage(page);
      if (capturePath === null) return null;
      if (signal.aborted) {
        await fileSystem.remove(capturePath);
        return null;
      }
      const pageNumber = pages.length > 1 ? String(paths.length + 1).padStart(2, '0') : '';
      const path = `${directory}/${createFileName([...fileNameParts, pageNumber], 'png')}`;
      await fileSystem.moveFile(capturePath, path);
      if (signal.aborted) return null;
      paths.push(path);
      setState({ status: 'rendering', completedCount: paths.length, pageCount: pages.length });
    }
    return paths;
  }

  async function runExport(destination: ImageDestination, signal: AbortSignal): Promise<ImageExportState> {
    const paths = await renderFiles(signal);
    if (paths === null) return { status: 'failed', destination, problem: 'photoFailed' };
    const result = await (destination === 'share'
      ? sharing.shareFiles(paths, 'image/png')
      : sharing.saveImagesToLibrary(paths));
    if (result === 'denied') return { status: 'failed', destination, problem: 'libraryDenied' };
    if (result === 'saved') showToast({ message: t('common.images.saved') });
    if (result !== 'cancelled') onExported?.();
    return { status: 'idle' };
  }

  async function startExport(destination: ImageDestination): Promise<void> {
    if (runningExport.current !== null) return;
    const controller = new AbortController();
    runningExport.current = controller;
    setState({ status: 'rendering', completedCount: 0, pageCount: pages.length });
    const finalState = await runExport(destination, controller.signal).catch(
      (error: unknown): ImageExportState => ({
        status: 'failed',
        destination,
        problem: getStorageErrorCode(error) === 'diskFull' ? 'diskFull' : 'captureFailed',
      }),
    );
    if (controller.signal.aborted) return;
    runningExport.current = null;
    setState(finalState);
  }

  function cancelExport(): void {
    runningExport.current?.abort();
    runningExport.current = null;
    setState({ status: 'idle' });
  }

  return { stage, state, startExport, cancelExport };
}
