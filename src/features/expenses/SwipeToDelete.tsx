import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Row, Text, useTheme } from '../../ui';

/** A row released after a shorter swipe returns to its position. */
const DELETE_DISTANCE = 110;
/** A drag that first moves this far vertically scrolls the list instead. */
const DIRECTION_THRESHOLD = 12;
/** The row completes the finger's own movement, so it does not jump under reduced motion. */
const RELEASE_TIMING = { duration: 160, reduceMotion: ReduceMotion.Never };

interface SwipeToDeleteProps {
  /** Resolves to false when the delete fails, which returns the row to its position. */
  onDelete(): Promise<boolean>;
  /** The row should ignore a press while `isSwiped()`, because that press is the end of the swipe. */
  children(isSwiped: () => boolean): ReactNode;
}

/** Deletes on a swipe to the left. In a `List`, key it by record: a recycled cell must not inherit the offset. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // Hidden at rest, because it would show as a red fringe on the rounded corners.
  const backdropStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  async function deleteRow(): Promise<void> {
    if (!(await onDelete())) offset.set(withTiming(0, RELEASE_TIMING));
  }

  const pan = usePanGesture({
    activeOffsetX: -DIRECTION_THRESHOLD,
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const shouldDelete = !canceled && translationX < -DELETE_DISTANCE;
      offset.set(withTiming(shouldDelete ? -windowWidth : 0, RELEASE_TIMING));
      if (shouldDelete) scheduleOnRN(deleteRow);
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.danger }, backdropStyle]}
        >
          <Row fill gap={8} justify="flex-end" style={{ paddingRight: 20 }}>
            <Icon icon={Trash} color="background" />
            <Text strong color="background" maxScale={1.3}>
              {t('common.delete')}
            </Text>
          </Row>
        </Animated.View>
        <Animated.View style={[{ backgroundColor: colors.surface }, rowStyle]}>
          {children(() => offset.get() < 0)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
