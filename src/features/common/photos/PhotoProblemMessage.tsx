import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTO_COUNT } from '../../../domain/schemas';
import { usePlatform } from '../../../platform/PlatformContext';
import { Banner, FieldError } from '../../../ui';
import type { PhotoProblem } from './usePhotoImport';

export function PhotoProblemMessage({ problem }: { problem: PhotoProblem }): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  if (problem === 'cameraDenied' || problem === 'libraryDenied') {
    return (
      <Banner
        tone="warning"
        icon={CameraOff}
        message={t(`common.photos.${problem}`)}
        actions={[{ label: t('common.openSettings'), onPress: device.openSystemSettings }]}
      />
    );
  }
  return (
    <FieldError
      message={
        problem === 'tooManyPhotos'
          ? t('validation.tooManyPhotos', { limit: MAX_PHOTO_COUNT })
          : t(`common.errors.${problem}`)
      }
    />
  );
}
