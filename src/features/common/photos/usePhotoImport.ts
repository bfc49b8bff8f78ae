import { useEffect, useEffectEvent, useState } from 'react';

import { deletePickerCopies } from '../../../data/cacheFiles';
import { getStorageErrorCode, type StorageErrorCode } from '../../../data/errors';
import { useStore } from '../../../data/hooks';
import type { PhotoSource, PickedPhoto } from '../../../platform/photos';
import { usePlatform } from '../../../platform/PlatformContext';
import { useSetFormBusy } from '../forms/FormBusyContext';

export type PhotoProblem = StorageErrorCode | `${PhotoSource}Denied` | 'tooManyPhotos';

interface PhotoImport {
  pickPhotos(source: PhotoSource): Promise<void>;
  isImporting: boolean;
  problem: PhotoProblem | null;
}

/** Picks up to `remainingCount` photos, stores them one at a time and passes each to `onAdded`. */
export function usePhotoImport(
  remainingCount: number,
  onAdded: (photoUri: string, photo: PickedPhoto) => void,
): PhotoImport {
  const { fileSystem, photoPicker } = usePlatform();
  const { photos } = useStore();
  const setFormBusy = useSetFormBusy();
  const [isImporting, setIsImporting] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function importPhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
    if (pickedPhotos.length === 0) return;
    setIsImporting(true);
    setFormBusy(true);
    // Older Android pickers ignore the selection limit.
    if (pickedPhotos.length > remainingCount) setProblem('tooManyPhotos');
    for (const photo of pickedPhotos.slice(0, remainingCount)) {
      try {
        onAdded(await photos.addPhoto(photo.path), photo);
      } catch (error) {
        setProblem(getStorageErrorCode(error));
      }
    }
    await deletePickerCopies(fileSystem, pickedPhotos);
    setIsImporting(false);
    setFormBusy(false);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (remainingCount <= 0) return setProblem('tooManyPhotos');
    setProblem(null);
    try {
      const result = await photoPicker.pickPhotos(source, remainingCount);
      if (result.status === 'denied') setProblem(`${source}Denied`);
      if (result.status === 'picked') await importPhotos(result.photos);
    } catch (error) {
      setProblem(getStorageErrorCode(error));
    }
  }

  const importPendingPhotos = useEffectEvent(importPhotos);
  useEffect(() => {
    photoPicker.takePendingPhotos().then(
      (pendingPhotos) => importPendingPhotos(pendingPhotos),
      (error: unknown) => setProblem(getStorageErrorCode(error)),
    );
  }, [photoPicker]);

  return { pickPhotos, isImporting, problem };
}
