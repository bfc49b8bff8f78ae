import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/platform/map';

/**
 * Renders the markers as buttons. A test reads the other props from the `map` element, and simulates a
 * gesture with `fireEvent(map, 'longPress', coordinates)` or `fireEvent(map, 'cameraChange', camera)`.
 */
export function MapView({ markers, ...mapProps }: MapViewProps): ReactElement {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
