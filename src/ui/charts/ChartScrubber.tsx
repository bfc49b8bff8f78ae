import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/** A drag that first moves this far vertically scrolls the screen instead. */
const DIRECTION_THRESHOLD = 8;

/** Covers its parent and reports the horizontal position of a tap or a sideways drag. */
export function ChartScrubber({ onScrub }: { onScrub(x: number): void }): ReactElement {
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: DIRECTION_THRESHOLD,
    onActivate: ({ x }) => onScrub(x),
  });
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onUpdate: ({ x }) => onScrub(x),
  });
  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
