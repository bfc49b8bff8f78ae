import { useEffect, useRef, useState } from 'react';

import { BackupCancelledError, type BackupProblem, InvalidBackupError } from '../../data/backup/errors';
import { type ImportSummary, type StagedImport, stageImport } from '../../data/backup/importBackup';
import { type DataCounts, dataCountsQuery } from '../../data/backup/summary';
import type { TaskOptions } from '../../data/backup/task';
import { getStorageErrorCode, type StorageErrorCode } from '../../data/errors';
import { useStore } from '../../data/hooks';
import { checkAllBadges } from '../../data/write';
import { usePlatform } from '../../platform/PlatformContext';
import { useToast } from '../../ui';

type ImportState =
  | { status: 'idle' }
  | { status: 'checking' | 'replacing'; fraction: number }
  | { status: 'confirming'; stagedImport: StagedImport; currentCounts: DataCounts }
  | { status: 'done'; summary: ImportSummary }
  | { status: 'refused'; problem: BackupProblem }
  | { status: 'failed'; errorCode: StorageErrorCode };

interface ImportFlow {
  state: ImportState;
  chooseFile(): Promise<void>;
  confirmImport(stagedImport: StagedImport): Promise<void>;
  cancelTask(): void;
}

function getFailureState(error: unknown): ImportState {
  if (error instanceof BackupCancelledError) return { status: 'idle' };
  if (error instanceof InvalidBackupError) return { status: 'refused', problem: error.problem };
  return { status: 'failed', errorCode: getStorageErrorCode(error) };
}

/** The steps of an import. Unmounting cancels the running step and discards a staged file. */
export function useImport(): ImportFlow {
  const store = useStore();
  const { device, documents, haptics, mapTileCache } = usePlatform();
  const { dismissToast } = useToast();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  const isRunningRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Runs one step at a time, so a second tap has no effect. */
  async function runStep(
    status: 'checking' | 'replacing',
    step: (options: Required<TaskOptions>) => Promise<ImportState>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number): void => setState({ status, fraction });
    const nextState = await device.keepAwakeDuring(() => step({ signal, onProgress })).catch(getFailureState);
    if (nextState.status === 'refused' || nextState.status === 'failed') haptics.playFeedback('error');
    isRunningRef.current = false;
    setState(nextState);
  }

  function chooseFile(): Promise<void> {
    return runStep('checking', async (options) => {
      // The picker may first download or copy a large file, so progress shows from the start.
      options.onProgress(0);
      const path = await documents.pickFile();
      if (path === null) return { status: 'idle' };
      const currentCounts = await store.database.read((session) => dataCountsQuery.run(session, null));
      const stagedImport = await stageImport(store, path, options);
      if (options.signal.aborted) {
        await stagedImport.discard();
        return { status: 'idle' };
      }
      options.signal.addEventListener('abort', () => void stagedImport.discard());
      return { status: 'confirming', stagedImport, currentCounts };
    });
  }

  function confirmImport(stagedImport: StagedImport): Promise<void> {
    return runStep('replacing', async (options) => {
      // A pending Undo refers to the data that is about to be replaced.
      dismissToast();
      options.onProgress(0);
      await stagedImport.commit(options);
      // The import has succeeded. Badges are checked again on the next foreground.
      await Promise.allSettled([checkAllBadges(store), mapTileCache.clearTiles()]);
      haptics.playFeedback('success');
      return { status: 'done', summary: stagedImport.summary };
    });
  }

  return { state, chooseFile, confirmImport, cancelTask: () => controllerRef.current?.abort() };
}
