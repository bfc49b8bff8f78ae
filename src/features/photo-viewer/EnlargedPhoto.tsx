import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';

import { GalleryPhoto, type Size } from './GalleryPhoto';

interface EnlargedPhotoProps {
  photoUri: string;
  label: string;
  bounds: Size;
  scale: number;
}

/** The photo at `scale`, centred. The gallery cannot be zoomed from code, and assistive tools can pan scroll views. */
export function EnlargedPhoto({ photoUri, label, bounds, scale }: EnlargedPhotoProps): ReactElement {
  const verticalView = useRef<ScrollViewInstance>(null);
  const horizontalView = useRef<ScrollViewInstance>(null);
  return (
    <ScrollView
      ref={verticalView}
      tabIndex={0}
      contentContainerStyle={{ flexGrow: 1 }}
      onContentSizeChange={(_, height) =>
        verticalView.current?.scrollTo({ y: (height - bounds.height) / 2, animated: false })
      }
    >
      <ScrollView
        ref={horizontalView}
        horizontal
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
        onContentSizeChange={(width) =>
          horizontalView.current?.scrollTo({ x: (width - bounds.width) / 2, animated: false })
        }
      >
        <View accessible role="img" aria-label={label}>
          <GalleryPhoto
            photoUri={photoUri}
            bounds={{ width: bounds.width * scale, height: bounds.height * scale }}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}
