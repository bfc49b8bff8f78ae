import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useStore } from '../../../data/hooks';
import { Column, Icon, useTheme } from '../../../ui';
import { useDeviceState } from '../contexts';

interface StoredPhotoProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  photoUri: string;
  /** Lists use the thumbnail. */
  size?: 'thumbnail' | 'full';
  /** Gives the photo its dimensions. */
  style: StyleProp<ViewStyle>;
  /** Replaces the placeholder for a missing file. */
  fallback?: ReactNode;
  /** Receives the decoded image's size in pixels. */
  onLoad?(size: { width: number; height: number }): void;
  onMissing?(): void;
}

function PhotoFile({
  photoUri,
  size = 'thumbnail',
  style,
  fallback,
  onLoad,
  onMissing,
  ...imageProps
}: StoredPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { photos, services } = useStore();
  const [status, setStatus] = useState<'stored' | 'regenerating' | 'regenerated' | 'missing'>('stored');
  const path = size === 'full' ? photos.getPhotoPath(photoUri) : photos.getThumbnailPath(photoUri);

  function markMissing(): void {
    setStatus('missing');
    onMissing?.();
  }

  function handleError(): void {
    if (size === 'full' || status === 'regenerated') return markMissing();
    setStatus('regenerating');
    photos.ensureThumbnail(photoUri).then(() => setStatus('regenerated'), markMissing);
  }

  return (
    <View style={[{ overflow: 'hidden', backgroundColor: colors.neutralTint }, style]}>
      {(status === 'stored' || status === 'regenerated') && (
        // A disk cache would keep a copy of the photo after its record is deleted.
        <Image
          source={{ uri: services.fileSystem.getDisplayUri(path) }}
          accessible={false}
          accessibilityLabel=""
          cachePolicy="memory"
          onLoad={(event) => onLoad?.(event.source)}
          onError={handleError}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
      {status === 'missing' &&
        (fallback ?? (
          <Column
            fill
            align="center"
            justify="center"
            accessible
            role="img"
            aria-label={t('common.photos.missing')}
          >
            <Icon icon={ImageOff} color="textMuted" />
          </Column>
        ))}
    </View>
  );
}

/** Shows a stored photo. A missing thumbnail is regenerated, and a missing photo gets a placeholder. */
export function StoredPhoto(props: StoredPhotoProps): ReactElement {
  const { photoDirectoryName } = useDeviceState();
  // The key resets the load state when a list recycles the row or an import replaces the files.
  return <PhotoFile key={`${photoDirectoryName}/${props.photoUri}`} {...props} />;
}
