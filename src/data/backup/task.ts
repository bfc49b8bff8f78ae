import type { FileSystem } from '../../platform/fileSystem';
import { StorageError } from '../errors';
import { BackupCancelledError } from './errors';

const TIME_SLICE_MILLISECONDS = 30;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1, each time it grows by a percent. */
  onProgress?(fraction: number): void;
}

/** Gives a long operation cancellation, progress reports and turns of the event loop. */
export class Task {
  private sliceStartTime = Date.now();
  private reportedPercent = 0;
  private phase = { start: 0, end: 1 };

  constructor(private readonly options: TaskOptions) {}

  /** Maps the fractions of later `reportProgress` calls to the range from `start` to `end`. */
  startPhase(start: number, end: number): void {
    this.phase = { start, end };
  }

  reportProgress(fraction: number): void {
    const { start, end } = this.phase;
    const percent = Math.floor(100 * (start + (end - start) * Math.min(fraction, 1)));
    if (percent <= this.reportedPercent) return;
    this.reportedPercent = percent;
    this.options.onProgress?.(percent / 100);
  }

  /** Yields to the event loop once per time slice. Rejects when the task is cancelled. */
  async yieldControl(): Promise<void> {
    if (Math.abs(Date.now() - this.sliceStartTime) > TIME_SLICE_MILLISECONDS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.sliceStartTime = Date.now();
    }
    if (this.options.signal?.aborted) throw new BackupCancelledError();
  }
}

export async function requireFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeSpace();
  if (freeBytes < requiredBytes) {
    throw new StorageError('diskFull', `${requiredBytes} bytes are required, but ${freeBytes} are free.`);
  }
}
