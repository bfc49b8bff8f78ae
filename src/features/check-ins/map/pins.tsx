import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckInPin } from '../../../data/repositories/checkIns';
import { Icon, RADII, Text, TOUCH_TARGET, useTheme } from '../../../ui';
import { StoredPhoto } from '../../common';
import { PLACE_TYPE_ICONS } from '../placeTypes';

const BORDER_WIDTH = 3;
/** Counts from here on have three digits or more, and need the larger disc. */
const LARGE_CLUSTER_COUNT = 100;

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

export function ClusterPin({ pinCount }: { pinCount: number }): ReactElement {
  return (
    <PinDisc size={pinCount < LARGE_CLUSTER_COUNT ? TOUCH_TARGET : 54}>
      <Text strong color="surface" maxScale={1}>
        {pinCount}
      </Text>
    </PinDisc>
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
  photo: {
    width: TOUCH_TARGET - 2 * BORDER_WIDTH,
    height: TOUCH_TARGET - 2 * BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
