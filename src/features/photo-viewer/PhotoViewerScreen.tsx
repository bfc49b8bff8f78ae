import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { Header, IconButton, Row, Screen, ThemeProvider, useTheme } from '../../ui';
import { NotFoundScreen } from '../common';
import { EnlargedPhoto } from './EnlargedPhoto';
import type { Size } from './GalleryPhoto';
import { MAX_SCALE, PhotoGallery } from './PhotoGallery';
import { viewerParametersSchema } from './viewerParametersSchema';

const ZOOM_FACTOR = 2;

function PhotoViewer({
  photoUris,
  initialIndex,
}: {
  photoUris: string[];
  initialIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const { width, height } = useWindowDimensions();
  const [bounds, setBounds] = useState<Size>({ width, height });
  const [buttonScale, setButtonScale] = useState(1);
  const [isGalleryZoomed, setIsGalleryZoomed] = useState(false);
  const total = photoUris.length;
  const hasSeveralPhotos = total > 1;
  const label = t('photoViewer.photo', { number: index + 1, total });

  function showPhoto(nextIndex: number): void {
    gallery.current?.setIndex(nextIndex);
    setIndex(nextIndex);
    setButtonScale(1);
    AccessibilityInfo.announceForAccessibility(t('photoViewer.photo', { number: nextIndex + 1, total }));
  }

  function zoomIn(): void {
    const currentScale = gallery.current?.getState().scale ?? buttonScale;
    setButtonScale(currentScale < ZOOM_FACTOR ? ZOOM_FACTOR : MAX_SCALE);
    setIsGalleryZoomed(false);
  }

  function zoomOut(): void {
    if (isGalleryZoomed) gallery.current?.reset(true);
    else setButtonScale(buttonScale / ZOOM_FACTOR);
  }

  return (
    <Screen
      scrolls={false}
      header={
        <Header
          navigation="close"
          title={hasSeveralPhotos ? t('common.photos.position', { number: index + 1, total }) : undefined}
        />
      }
      footer={
        <Row gap={12} justify={hasSeveralPhotos ? 'space-between' : 'center'}>
          {hasSeveralPhotos && (
            <IconButton
              icon={ChevronLeft}
              label={t('photoViewer.previous')}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
          )}
          <Row gap={12}>
            <IconButton
              icon={ZoomOut}
              label={t('photoViewer.zoomOut')}
              disabled={buttonScale === 1 && !isGalleryZoomed}
              onPress={zoomOut}
            />
            <IconButton
              icon={ZoomIn}
              label={t('photoViewer.zoomIn')}
              disabled={buttonScale === MAX_SCALE}
              onPress={zoomIn}
            />
          </Row>
          {hasSeveralPhotos && (
            <IconButton
              icon={ChevronRight}
              label={t('photoViewer.next')}
              disabled={index === total - 1}
              onPress={() => showPhoto(index + 1)}
            />
          )}
        </Row>
      }
    >
      <StatusBar style="light" />
      <View
        onLayout={({ nativeEvent: { layout } }) => setBounds({ width: layout.width, height: layout.height })}
        style={{ flex: 1, overflow: 'hidden' }}
      >
        {buttonScale > 1 ? (
          <EnlargedPhoto
            photoUri={photoUris[index] ?? ''}
            label={label}
            bounds={bounds}
            scale={buttonScale}
          />
        ) : (
          <View accessible role="img" aria-label={label} style={{ flex: 1 }}>
            <PhotoGallery
              ref={gallery}
              photoUris={photoUris}
              initialIndex={index}
              bounds={bounds}
              onIndexChange={setIndex}
              onZoomedChange={setIsGalleryZoomed}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

export function PhotoViewerScreen(): ReactElement {
  const { fontScale } = useTheme();
  const parameters = viewerParametersSchema.safeParse(useLocalSearchParams());
  if (!parameters.success) return <NotFoundScreen />;
  return (
    <ThemeProvider colorScheme="dark" fontScale={fontScale}>
      <PhotoViewer {...parameters.data} />
    </ThemeProvider>
  );
}
