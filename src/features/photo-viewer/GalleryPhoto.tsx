import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Column, Icon, SCREEN_MARGIN, Text } from '../../ui';
import { StoredPhoto } from '../common';

export interface Size {
  width: number;
  height: number;
}

/** The photo at full resolution. Its view has the photo's shape, because the gallery limits panning to that view. */
export function GalleryPhoto({ photoUri, bounds }: { photoUri: string; bounds: Size }): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <StoredPhoto
      photoUri={photoUri}
      size="full"
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ width, height }) => setAspectRatio(width / height)}
      style={[
        aspectRatio === null ? bounds : fitContainer(aspectRatio, bounds),
        { backgroundColor: 'transparent' },
      ]}
      fallback={
        <Column fill gap={12} align="center" justify="center" style={{ padding: SCREEN_MARGIN }}>
          <Icon icon={ImageOff} color="textMuted" size={40} />
          <Text color="textMuted" align="center">
            {t('common.photos.missing')}
          </Text>
        </Column>
      }
    />
  );
}
