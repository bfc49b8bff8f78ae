import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  BOTTOM_PANEL_STYLE,
  Column,
  RADII,
  Row,
  SCREEN_MARGIN,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';

const TIMING = { duration: 220 };
/** A released drag settles where it would be after this long at its final velocity. */
const FLING_SECONDS = 0.15;
const DRAG_ACTIVATION_DISTANCE = 8;

export interface PanelLayout {
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

interface PanelProps extends PanelLayout {
  /** Without a title, the panel has no handle and cannot be dragged. */
  title?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The sheet at the bottom of the map. Dragging or tapping its title switches between two heights. */
export function Panel({
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onExpandedChange,
  title,
  trailing,
  children,
}: PanelProps): ReactElement {
  const { colors } = useTheme();
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(restingHeight);
  const animatedStyle = useAnimatedStyle(() => ({ height: height.get() }));
  useEffect(() => height.set(withTiming(restingHeight, TIMING)), [height, restingHeight]);

  const dragGesture = usePanGesture({
    activeOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ translationY }) => {
      height.set(clamp(restingHeight - translationY, collapsedHeight, expandedHeight));
    },
    onDeactivate: ({ velocityY }) => {
      const shouldExpand = height.get() - velocityY * FLING_SECONDS > (collapsedHeight + expandedHeight) / 2;
      height.set(withTiming(shouldExpand ? expandedHeight : collapsedHeight, TIMING));
      scheduleOnRN(onExpandedChange, shouldExpand);
    },
  });

  return (
    <Animated.View style={[styles.panel, { backgroundColor: colors.surface }, animatedStyle]}>
      {title !== undefined && (
        <GestureDetector gesture={dragGesture}>
          <Row collapsable={false} gap={8} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => onExpandedChange(!isExpanded)}
              style={styles.title}
            >
              <Text variant="heading" numberOfLines={1} maxScale={1.2}>
                {title}
              </Text>
            </Touchable>
            {trailing}
          </Row>
        </GestureDetector>
      )}
      <Column fill>{children}</Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { ...BOTTOM_PANEL_STYLE, boxShadow: '0 -4px 16px rgba(20, 30, 40, 0.1)' },
  header: { paddingHorizontal: SCREEN_MARGIN },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 5,
    borderRadius: RADII.round,
  },
  title: { flex: 1, height: 56, justifyContent: 'center', paddingTop: 14 },
});
