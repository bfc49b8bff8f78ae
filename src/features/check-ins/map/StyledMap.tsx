import type { MultiPolygon } from 'geojson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLandOutlines } from '../../../data/geography';
import type { MapViewProps } from '../../../platform/map';
import { usePlatform } from '../../../platform/PlatformContext';
import { Text, useTheme } from '../../../ui';
import { useSettings } from '../../common';
import { useLanguage } from '../useLanguage';
import { MAP_COLORS } from './mapColors';
import { getMapStyle } from './mapStyle';

const TRANSITION_DURATION_MS = 450;
/** Pins and street tiles still show when the land outlines cannot be read. */
const NO_LAND: MultiPolygon = { type: 'MultiPolygon', coordinates: [] };

interface StyledMapProps extends Omit<MapViewProps, 'mapStyle' | 'transitionDurationMs'> {
  /** Lifts the attribution above a panel that covers the bottom of the map. */
  bottomInset?: number;
}

/** Fills its parent with the app's map, in the current theme and language, and credits the tiles. */
export function StyledMap({ bottomInset = 0, ...mapProps }: StyledMapProps): ReactElement {
  const { t } = useTranslation();
  const { device, MapView } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const { onlineTilesEnabled } = useSettings();
  const isOffline = device.useIsOffline();
  const language = useLanguage();
  const landQuery = useLandOutlines();
  const land = landQuery.isError ? NO_LAND : landQuery.data?.fine;
  const isAnimated = !useReducedMotion() && mapProps.isInteractive;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[colorScheme].land }]}>
      {land && (
        <MapView
          {...mapProps}
          mapStyle={getMapStyle({ colorScheme, language, onlineTilesEnabled, isOffline }, land)}
          transitionDurationMs={isAnimated ? TRANSITION_DURATION_MS : 0}
        />
      )}
      {onlineTilesEnabled && (
        <View
          style={[styles.attribution, { bottom: bottomInset + 6, backgroundColor: `${colors.surface}D9` }]}
        >
          <Text color="textMuted" style={styles.attributionText}>
            {t('checkIns.map.attribution')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    left: 16,
    paddingHorizontal: 6,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 9, lineHeight: 15 },
});
