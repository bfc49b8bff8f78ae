import { type ComponentProps, type ReactElement, useId, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useStore } from '../../../data/hooks';
import { SceneIllustration } from '../../../ui';
import { StoredPhoto } from '../photos/StoredPhoto';
import { useReportPhotoStatus } from './Artboard';

interface ArtPhotoProps extends ComponentProps<typeof SceneIllustration> {
  photoUri: string | null;
  size?: 'thumbnail' | 'full';
}

/** Covers its parent with the photo, or with the illustration when there is no photo or its file is absent. */
export function ArtPhoto({ photoUri, size = 'full', ...illustrationProps }: ArtPhotoProps): ReactElement {
  const photoId = useId();
  const { photos, services } = useStore();
  const reportStatus = useReportPhotoStatus();
  const illustration = <SceneIllustration {...illustrationProps} />;

  useLayoutEffect(
    () => reportStatus(photoId, photoUri === null ? 'loaded' : 'loading'),
    [reportStatus, photoId, photoUri],
  );

  if (photoUri === null) return illustration;

  /** A backup without photos leaves files absent for good, so only a file that exists counts as a failed load. */
  const handleMissing = (): void => {
    services.fileSystem.getSize(photos.getPhotoPath(photoUri)).then(
      (byteCount) => reportStatus(photoId, byteCount === null ? 'loaded' : 'failed'),
      () => reportStatus(photoId, 'failed'),
    );
  };

  return (
    <StoredPhoto
      photoUri={photoUri}
      size={size}
      fallback={illustration}
      style={StyleSheet.absoluteFill}
      onLoad={() => reportStatus(photoId, 'loaded')}
      onMissing={handleMissing}
    />
  );
}
