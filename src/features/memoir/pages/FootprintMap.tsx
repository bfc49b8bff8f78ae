import Compass from 'lucide-react-native/icons/compass';
import { type ReactElement, useMemo } from 'react';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';

import { useLandOutlines } from '../../../data/geography';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { LIGHT_COLORS } from '../../../ui';
import { ArtBox, ArtIcon, ArtText, useArtScale } from '../../common';
import { computeMapGeometry, LABEL_FONT_SIZE, LABEL_HEIGHT } from './mapGeometry';
import { CONTENT_WIDTH } from './PageFrame';

const COLORS = { water: '#BBD9E5', land: '#F6F1E1', coast: '#9DC3D4' };
/** A route through more pins than this would cover the map. */
const MAX_ROUTE_PIN_COUNT = 12;
const RIPPLE_RADII = [22, 44, 70];

interface FootprintMapProps {
  places: { name: string; coordinates: Coordinates }[];
  height: number;
}

export function FootprintMap({ places, height }: FootprintMapProps): ReactElement | null {
  const scale = useArtScale();
  const land = useLandOutlines().data;
  const geometry = useMemo(
    () => land && computeMapGeometry(land, places, CONTENT_WIDTH, height),
    [land, places, height],
  );
  if (geometry === undefined) return null;

  const { landPath, gridPath, pins } = geometry;
  const haloRadii = pins.length === 1 ? RIPPLE_RADII : [10];
  return (
    <ArtBox style={{ height, borderRadius: 18, overflow: 'hidden' }}>
      <Svg width={CONTENT_WIDTH * scale} height={height * scale} viewBox={`0 0 ${CONTENT_WIDTH} ${height}`}>
        <Rect width={CONTENT_WIDTH} height={height} fill={COLORS.water} />
        <Path
          d={landPath}
          fill={COLORS.land}
          stroke={COLORS.coast}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
        <Path d={gridPath} fill="none" stroke={LIGHT_COLORS.map} strokeOpacity={0.12} strokeWidth={0.6} />
        {pins.length <= MAX_ROUTE_PIN_COUNT && (
          <Polyline
            points={pins.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={LIGHT_COLORS.diary}
            strokeWidth={1.4}
            strokeDasharray={[1, 4]}
            strokeLinecap="round"
          />
        )}
        {pins.map(({ x, y }, index) => (
          <G key={index}>
            {haloRadii.map((radius) => (
              <Circle key={radius} cx={x} cy={y} r={radius} fill={LIGHT_COLORS.diary} fillOpacity={0.09} />
            ))}
            <Circle
              cx={x}
              cy={y}
              r={4.5}
              fill={LIGHT_COLORS.diary}
              stroke={LIGHT_COLORS.surface}
              strokeWidth={1.8}
            />
          </G>
        ))}
      </Svg>
      <ArtBox style={{ position: 'absolute', right: 10, bottom: 10, opacity: 0.5 }}>
        <ArtIcon icon={Compass} color="map" size={20} />
      </ArtBox>
      {pins.map(
        ({ name, label }, index) =>
          label && (
            <ArtBox
              key={index}
              style={{
                position: 'absolute',
                left: label.x,
                top: label.y,
                width: label.width,
                borderRadius: 8,
                backgroundColor: LIGHT_COLORS.surface,
              }}
            >
              <ArtText
                font="strong"
                size={LABEL_FONT_SIZE}
                align="center"
                style={{ lineHeight: LABEL_HEIGHT }}
              >
                {name}
              </ArtText>
            </ArtBox>
          ),
      )}
    </ArtBox>
  );
}
