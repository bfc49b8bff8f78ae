import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

import { SCREEN_MARGIN } from './tokens';

const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 };
// FlashList anchors the first visible row by default, which would hide a record added above it.
const NO_ANCHORING = { disabled: true };
/** Points beyond each end of the viewport in which rows are mounted. FlashList's default varies by platform. */
const DRAW_DISTANCE = 250;
// FlashList fills the first screen two rows at a time by default, with a render and a layout pass for each batch.
const FIRST_SCREEN_BATCH = { initialDrawBatchSize: 6 };

/**
 * Drops a layout event that arrives after its cell was removed or recycled. FlashList 2.3 throws "not enough layouts"
 * for such an event when the list has shrunk. Remove this once its `validateItemSize` checks the index.
 */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const mountedIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndex.current === index) onLayout?.(event);
  }

  return <View onLayout={handleLayout} {...props} />;
}

/**
 * Returns a copy of a list that has just shrunk, and `items` itself in the following render. FlashList 2.3 can keep a
 * removed row's cell as a duplicate of its neighbour until the next change of `data`. Remove this once it deletes that cell.
 */
function useRepeatedRemoval<Item>(items: readonly Item[]): readonly Item[] {
  const previousCount = useDeferredValue(items.length);
  return items.length < previousCount ? [...items] : items;
}

/** A virtualized list with the screen margins. */
export function List<Item>({
  data,
  ...props
}: FlashListProps<Item> & { data: readonly Item[] }): ReactElement {
  const items = useRepeatedRemoval(data);
  return (
    <FlashList
      data={items}
      CellRendererComponent={ListCell}
      contentContainerStyle={CONTENT_STYLE}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      onEndReachedThreshold={1}
      overrideProps={FIRST_SCREEN_BATCH}
      {...props}
    />
  );
}
