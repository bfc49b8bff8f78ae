import { memo, type ReactElement, type Ref } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { GalleryPhoto, type Size } from './GalleryPhoto';

/** Shows the 6-point print of an A4 sheet at about 15 points. */
export const MAX_SCALE = 4;
/** Only the visible photo and its neighbours are decoded. */
const MOUNTED_PHOTO_COUNT = 3;
const PHOTO_GAP = 16;

interface PhotoGalleryProps {
  ref: Ref<GalleryRefType>;
  photoUris: string[];
  initialIndex: number;
  bounds: Size;
  onIndexChange(index: number): void;
  onZoomedChange(isZoomed: boolean): void;
}

/** Swipe, pinch and double tap. A render resets the zoom of `Gallery`, so every prop must be stable during one. */
export const PhotoGallery = memo(function PhotoGallery({
  ref,
  photoUris,
  initialIndex,
  bounds,
  onIndexChange,
  onZoomedChange,
}: PhotoGalleryProps): ReactElement {
  return (
    <Gallery
      ref={ref}
      data={photoUris}
      initialIndex={initialIndex}
      renderItem={(photoUri) => <GalleryPhoto photoUri={photoUri} bounds={bounds} />}
      windowSize={MOUNTED_PHOTO_COUNT}
      maxScale={MAX_SCALE}
      gap={PHOTO_GAP}
      tapOnEdgeToItem={false}
      onIndexChange={onIndexChange}
      onZoomBegin={() => onZoomedChange(true)}
      onZoomEnd={() => onZoomedChange(false)}
    />
  );
});
