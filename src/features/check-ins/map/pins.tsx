import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckInPin } from '../../../data/repositories/checkIns';
import { Icon, RADII, Text, TOUCH_TARGET, useTheme } from '../../../ui';
import { StoredPhoto } from '../../common';
import { PLACE_TYPE_ICONS } from '../placeTypes';

const BORDER_WIDTH = 3;
/** Counts from here on have three digits or more, and need the larger disc. */
const LARGE_CLUSTER_COUNT = 100;
const LARGE_CLUSTER_SIZE = 54;

function PinDisc({ size = TOUCH_TARGET, children }: { size?: number; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.map, borderColor: colors.surface },
      ]}
    >
      {children}
    </View>
  );
}

/** Shows the check-in's first photo, or the icon of its place type. */
export function PlacePin({ placeType, photoUri }: Pick<CheckInPin, 'placeType' | 'photoUri'>): ReactElement {
  const icon = <Icon icon={PLACE_TYPE_ICONS[placeType]} color="surface" />;
  const { colors } = useTheme();
  return (
    <PinDisc>
      {photoUri === null ? (
        icon
      ) : (
        <StoredPhoto
          photoUri={photoUri}
          fallback={icon}
          style={[styles.photo, { backgroundColor: colors.map }]}
        />
      )}
    </PinDisc>
  );
}

/** Shows the count alone, or as a badge on one of the cluster's photos. */
export function ClusterPin({
  pinCount,
  photoUri,
}: {
  pinCount: number;
  photoUri?: string | null;
}): ReactElement {
  const { colors } = useTheme();
  if (!photoUri) {
    return (
      <PinDisc size={pinCount < LARGE_CLUSTER_COUNT ? TOUCH_TARGET : LARGE_CLUSTER_SIZE}>
        <Text strong color="surface" maxScale={1}>
          {pinCount}
        </Text>
      </PinDisc>
    );
  }
  return (
    <View style={styles.photoCluster}>
      <PlacePin placeType="other" photoUri={photoUri} />
      <View style={[styles.countBadge, { backgroundColor: colors.map, borderColor: colors.surface }]}>
        <Text variant="caption" strong color="surface" maxScale={1}>
          {pinCount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTH,
    boxShadow: '0 2px 6px rgba(20, 30, 40, 0.35)',
  },
  // The padding keeps the badge inside the marker's bounds, where it receives touches.
  photoCluster: { padding: 7 },
  countBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.round,
    borderWidth: 2,
  },
  photo: {
    width: TOUCH_TARGET - 2 * BORDER_WIDTH,
    height: TOUCH_TARGET - 2 * BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
