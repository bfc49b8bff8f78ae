import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADII, Row, Touchable } from '../../../ui';
import { getPhotoViewerHref } from '../routes';
import { StoredPhoto } from './StoredPhoto';

/** Wrapping thumbnails, each of which opens the full-screen viewer. */
export function PhotoStrip({
  photoUris,
  size = 72,
  startIndex = 0,
}: {
  photoUris: string[];
  size?: number;
  /** Leaves out the photos before this index, which the screen shows larger. */
  startIndex?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (photoUris.length <= startIndex) return null;
  return (
    <Row wrap gap={8}>
      {photoUris.map(
        (photoUri, index) =>
          index >= startIndex && (
            <Touchable
              key={index}
              aria-label={t('common.photos.open', { number: index + 1, total: photoUris.length })}
              onPress={() => router.push(getPhotoViewerHref(photoUris, index))}
            >
              <StoredPhoto
                photoUri={photoUri}
                style={{ width: size, height: size, borderRadius: RADII.tile }}
              />
            </Touchable>
          ),
      )}
    </Row>
  );
}
