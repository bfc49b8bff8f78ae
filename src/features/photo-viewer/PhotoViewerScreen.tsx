import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { Header, IconButton, Row, Screen, ThemeProvider, useTheme } from '../../ui';
import { NotFoundScreen } from '../common';
import { EnlargedPhoto } from './EnlargedPhoto';
import { GalleryPhoto, type Size } from './GalleryPhoto';
import { viewerParametersSchema } from './viewerParametersSchema';

/** Shows the 6-point print of an A4 sheet at about 15 points. */
const MAX_SCALE = 4;
const ZOOM_FACTOR = 2;
/** Only the visible photo and its neighbours are decoded. */
const MOUNTED_PHOTO_COUNT = 3;
const PHOTO_GAP = 16;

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
  // A render resets the gallery's own zoom, so the scale of a pinch or a double tap is not kept in state.
  const [buttonScale, setButtonScale] = useState(1);
  const total = photoUris.length;
  const hasSeveralPhotos = total > 1;
  const label = t('illness.photoViewer.photo', { number: index + 1, total });

  function showPhoto(nextIndex: number): void {
    gallery.current?.setIndex(nextIndex);
    setIndex(nextIndex);
    setButtonScale(1);
    AccessibilityInfo.announceForAccessibility(
      t('illness.photoViewer.photo', { number: nextIndex + 1, total }),
    );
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
              label={t('illness.photoViewer.previous')}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
          )}
          <Row gap={12}>
            <IconButton
              icon={ZoomOut}
              label={t('illness.photoViewer.zoomOut')}
              disabled={buttonScale === 1}
              onPress={() => setButtonScale(buttonScale / ZOOM_FACTOR)}
            />
            <IconButton
              icon={ZoomIn}
              label={t('illness.photoViewer.zoomIn')}
              disabled={buttonScale === MAX_SCALE}
              onPress={() => setButtonScale(buttonScale * ZOOM_FACTOR)}
            />
          </Row>
          {hasSeveralPhotos && (
            <IconButton
              icon={ChevronRight}
              label={t('illness.photoViewer.next')}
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
            <Gallery
              ref={gallery}
              data={photoUris}
              initialIndex={index}
              renderItem={(photoUri) => <GalleryPhoto photoUri={photoUri} bounds={bounds} />}
              windowSize={MOUNTED_PHOTO_COUNT}
              maxScale={MAX_SCALE}
              gap={PHOTO_GAP}
              tapOnEdgeToItem={false}
              onIndexChange={setIndex}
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
