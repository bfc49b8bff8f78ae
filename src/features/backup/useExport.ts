import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportBackup, type ExportedBackup } from '../../data/backup/exportBackup';
import { getStorageErrorCode, type StorageErrorCode } from '../../data/errors';
import { useStore } from '../../data/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { useShowDialog, useToast } from '../../ui';
import { useWrite } from '../common';
import type { ExportDestination } from './exportRoute';

const MIME_TYPE = 'application/json';

type ExportState =
  | { status: 'running'; fraction: number }
  | { status: 'ready'; backup: ExportedBackup }
  | { status: 'failed'; errorCode: StorageErrorCode };

export interface Delivery {
  isDelivered: boolean;
  /** The destination whose share sheet or copy is in progress. */
  pendingDestination: ExportDestination | null;
  deliverBackup(backup: ExportedBackup, destination: ExportDestination): Promise<void>;
}

/** Hands a backup to the share sheet or a directory. Only a completed one counts as an export. */
export function useDelivery(): Delivery {
  const { t } = useTranslation();
  const { device, documents, haptics, sharing } = usePlatform();
  const { showToast } = useToast();
  const showDialog = useShowDialog();
  const write = useWrite();
  const [isDelivered, setIsDelivered] = useState(false);
  const [pendingDestination, setPendingDestination] = useState<ExportDestination | null>(null);

  async function confirmDelivery(): Promise<boolean> {
    const choice = await showDialog({
      title: t('backup.export.confirmTitle'),
      message: t('backup.export.confirmMessage'),
      choices: [{ value: 'delivered', label: t('backup.export.confirmDelivered') }],
      cancelLabel: t('backup.export.confirmNotYet'),
    });
    return choice === 'delivered';
  }

  async function deliverBackup(
    { path, exportedAt }: ExportedBackup,
    destination: ExportDestination,
  ): Promise<void> {
    setPendingDestination(destination);
    try {
      const result = await device.keepAwakeDuring<string>(() =>
        destination === 'directory' && documents.saveToDirectory
          ? documents.saveToDirectory(path, MIME_TYPE)
          : sharing.shareFiles([path], MIME_TYPE),
      );
      if (result === 'cancelled' || (result === 'unknown' && !(await confirmDelivery()))) return;
      haptics.playFeedback('success');
      setIsDelivered(true);
      await write((writer) => writer.updateDeviceState({ lastExportedAt: exportedAt }));
    } catch {
      showToast({ type: 'error', message: t('backup.export.deliveryFailed') });
    } finally {
      setPendingDestination(null);
    }
  }

  return { isDelivered, pendingDestination, deliverBackup };
}

/** Writes a backup when the component mounts, and cancels it when the component unmounts. */
export function useExport(includePhotos: boolean, onReady: (backup: ExportedBackup) => void): ExportState {
  const store = useStore();
  const { device } = usePlatform();
  const [state, setState] = useState<ExportState>({ status: 'running', fraction: 0 });
  const notifyReady = useEffectEvent(onReady);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => setState({ status: 'running', fraction });
    device
      .keepAwakeDuring(() => exportBackup(store, { includePhotos, signal, onProgress }))
      .then(
        (backup) => {
          if (signal.aborted) return;
          setState({ status: 'ready', backup });
          notifyReady(backup);
        },
        (error: unknown) => {
          if (!signal.aborted) setState({ status: 'failed', errorCode: getStorageErrorCode(error) });
        },
      );
    return () => controller.abort();
  }, [store, device, includePhotos]);

  return state;
}
