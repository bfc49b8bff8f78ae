import { useEffect } from 'react';

import { deleteStaleBackupFiles } from '../../data/backup/cleanup';
import { getSharedImageDirectory } from '../../data/cacheFiles';
import { useStore } from '../../data/hooks';
import { deleteUnreferencedPhotos } from '../../data/photoCleanup';
import { deleteReportFile } from '../../data/reportFiles';
import { checkAllBadges } from '../../data/write';
import { PICKED_FILE_NAME } from '../../platform/fileSystem';
import { usePlatform } from '../../platform/PlatformContext';
import { useCurrentDate } from '../common';

/** Leaves the database to the first screen's queries. */
const CLEANUP_DELAY_MS = 5_000;

/** These tasks run again at the next opportunity, so a failure needs no message. */
function ignoreFailure(): void {}

/** Work that no screen owns. */
export function BackgroundTasks(): null {
  const store = useStore();
  const { device } = usePlatform();
  const today = useCurrentDate();

  useEffect(() => {
    const checkBadges = (): void => void checkAllBadges(store).catch(ignoreFailure);
    checkBadges();
    return device.subscribeToForeground(checkBadges);
  }, [store, device, today]);

  useEffect(() => {
    const timer = setTimeout(() => {
      void deleteStaleBackupFiles(store);
      deleteUnreferencedPhotos(store).catch(ignoreFailure);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store]);

  useEffect(() => {
    // This is not delayed, so it cannot delete a report, an image or a picked backup of this launch.
    const { fileSystem } = store.services;
    deleteReportFile(fileSystem).catch(ignoreFailure);
    fileSystem.remove(getSharedImageDirectory(fileSystem)).catch(ignoreFailure);
    fileSystem.remove(`${fileSystem.cacheDirectory}/${PICKED_FILE_NAME}`).catch(ignoreFailure);
  }, [store]);

  return null;
}
